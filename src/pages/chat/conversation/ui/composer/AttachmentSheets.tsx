import ChartBar from 'lucide-react-native/icons/chart-bar';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chat } from '@/shared/api';
import { ActionSheet } from '@/shared/ui';

import type { ListKind } from '../../model/list-draft';
import { ListSheet } from './ListSheet';

interface AttachmentSheetsProps {
  chat: Chat;
  isMenuOpen: boolean;
  onCloseMenu(): void;
}

/** The menu of everything that is not text, and the sheets that it opens. */
export function AttachmentSheets({
  chat,
  isMenuOpen,
  onCloseMenu,
}: AttachmentSheetsProps): ReactNode {
  const { t } = useTranslation('chat');
  const [openKind, setOpenKind] = useState<ListKind>();
  const closeSheet = (): void => setOpenKind(undefined);

  return (
    <>
      <ActionSheet
        title={t('composer.attach')}
        isOpen={isMenuOpen}
        onClose={onCloseMenu}
        actions={[
          { label: t('kinds.poll'), icon: ChartBar, onPress: () => setOpenKind('poll') },
          {
            label: t('kinds.checklist'),
            icon: ListChecks,
            onPress: () => setOpenKind('checklist'),
          },
        ]}
      />
      <ListSheet chatId={chat.id} kind="poll" isOpen={openKind === 'poll'} onClose={closeSheet} />
      <ListSheet
        chatId={chat.id}
        kind="checklist"
        isOpen={openKind === 'checklist'}
        onClose={closeSheet}
      />
    </>
  );
}

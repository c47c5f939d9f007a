import ChartBar from 'lucide-react-native/icons/chart-bar';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMediaActions } from '@/features/chat-media';
import { ShareLocationSheet } from '@/features/share-location';
import type { Chat } from '@/shared/api';
import { ActionSheet } from '@/shared/ui';

import { submitMessage } from '../../model/chat-writes';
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
  const [openKind, setOpenKind] = useState<ListKind | 'location'>();
  const mediaActions = useMediaActions(chat);
  const closeSheet = (): void => setOpenKind(undefined);

  return (
    <>
      <ActionSheet
        title={t('composer.attach')}
        isOpen={isMenuOpen}
        onClose={onCloseMenu}
        actions={[
          ...mediaActions,
          { label: t('kinds.poll'), icon: ChartBar, onPress: () => setOpenKind('poll') },
          {
            label: t('kinds.checklist'),
            icon: ListChecks,
            onPress: () => setOpenKind('checklist'),
          },
          { label: t('kinds.location'), icon: MapPin, onPress: () => setOpenKind('location') },
        ]}
      />
      <ShareLocationSheet
        eventId={chat.eventId}
        isOpen={openKind === 'location'}
        onClose={closeSheet}
        onSend={(payload) => void submitMessage(chat.id, { kind: 'location', body: '', payload })}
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

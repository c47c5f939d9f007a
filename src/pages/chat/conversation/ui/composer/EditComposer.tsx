import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Message } from '@/shared/api';
import { useDiscardGuard } from '@/shared/navigation';
import { Banner, BottomBar } from '@/shared/ui';

import { submitChange } from '../../model/chat-writes';
import { ComposerInput } from './ComposerInput';

/** Replaces the composer while a message is edited. The chat's draft stays as it is. */
export function EditComposer({
  message,
  onClose,
}: {
  message: Message;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const [text, setText] = useState(message.body);
  const body = text.trim();
  useDiscardGuard(body !== message.body);

  async function saveEdit(): Promise<void> {
    if (body === message.body || (await submitChange(message, { type: 'edit', body }))) onClose();
  }

  return (
    <BottomBar>
      <Banner
        tone="primary"
        icon={Pencil}
        message={t('composer.editing')}
        action={{ label: t('common:actions.cancel'), onPress: onClose }}
      />
      <ComposerInput
        autoFocus
        text={text}
        onChangeText={setText}
        submitAction={{
          icon: Check,
          label: t('common:actions.save'),
          onPress: () => void saveEdit(),
        }}
      />
    </BottomBar>
  );
}

import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useModerationActions } from '@/features/moderate-message';
import { useGetEvent, type Chat, type Message } from '@/shared/api';
import { getDevice } from '@/shared/device';
import type { PageProps } from '@/shared/navigation';
import { confirmAction, showToast, type SheetAction } from '@/shared/ui';

import { usePersonLookup } from './chat-context';
import { submitChange } from './chat-writes';
import { confirmDiscardMessage } from './discard-message';
import { formatClipboardText } from './list-draft';
import type { MessageRow } from './message-rows';

/** The actions of a message's menu. */
export function useMessageActions(
  chat: Chat,
  row: MessageRow,
  onEdit: (message: Message) => void,
): SheetAction[] {
  const { t } = useTranslation('chat');
  const navigation = useNavigation<PageProps<'Chat'>['navigation']>();
  const { data: event } = useGetEvent(chat.eventId);
  const getPerson = usePersonLookup();
  const listModerationActions = useModerationActions();
  const { message, entry, isOwn } = row;
  const clipboardText = formatClipboardText(message);
  const canDelete = isOwn || event?.permissions.includes('moderateContent') === true;

  async function copyText(): Promise<void> {
    await getDevice().clipboard.writeText(clipboardText);
    showToast(t('menu.copied'), { tone: 'success' });
  }

  async function confirmDelete(): Promise<void> {
    if (entry) return confirmDiscardMessage(entry);
    const isConfirmed = await confirmAction({
      title: t('menu.deleteTitle'),
      message: t('menu.deleteMessage'),
      confirmLabel: t('menu.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await submitChange(message, { type: 'delete' });
  }

  const actions: (SheetAction | false)[] = [
    !chat.parentChatId &&
      !entry && {
        label: t('menu.sideChat'),
        icon: MessagesSquare,
        onPress: () => navigation.push('Chat', { chatId: message.id }),
      },
    clipboardText !== '' && { label: t('menu.copy'), icon: Copy, onPress: () => void copyText() },
    isOwn &&
      message.kind === 'text' &&
      entry?.status !== 'rejected' && {
        label: t('message.edit'),
        icon: Pencil,
        onPress: () => onEdit(message),
      },
    canDelete && {
      label: t('menu.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => void confirmDelete(),
    },
  ];
  if (!isOwn) {
    const { id: messageId, senderId } = message;
    actions.push(
      ...listModerationActions({
        messageId,
        senderId,
        senderName: getPerson(senderId).displayName,
      }),
    );
  }
  return actions.filter((action) => action !== false);
}

import { useTranslation } from 'react-i18next';

import { describeMessage, describeSystemMessage } from '@/entities/message';
import { useMediaEntries } from '@/features/chat-media';
import { useBlockedUserIds } from '@/features/moderate-message';
import { buildPendingMessage, useDraft, useMessageEntries } from '@/features/send-message';
import type { Chat, Message } from '@/shared/api';
import { formatListTimestamp } from '@/shared/lib/dates';
import type { OutboxStatus } from '@/shared/outbox';
import { useCurrentUserId } from '@/shared/session';

interface ChatSummary {
  title: string;
  /** The draft, or else the last unsent message, or else the last message. */
  previewText: string;
  timestamp: string | undefined;
  unsentStatuses: OutboxStatus[];
}

export function useChatSummary({ id, title, parentMessage, preview }: Chat): ChatSummary {
  const { t } = useTranslation('chat');
  const userId = useCurrentUserId();
  const blockedUserIds = useBlockedUserIds();
  const draft = useDraft(id).replace(/\s+/g, ' ').trim();
  const entries = [...useMediaEntries(id), ...useMessageEntries(id)];
  const lastEntry = entries.at(-1);
  const lastMessage = lastEntry ? buildPendingMessage(lastEntry, userId) : preview?.message;

  function getMessageText(message: Message): string {
    return blockedUserIds.has(message.senderId) ? t('message.blocked') : describeMessage(message);
  }

  function getPreviewText(): string {
    if (draft) return t('list.draft', { text: draft });
    if (!lastMessage) return t('list.noMessages');

    const name = preview && lastMessage.senderId !== userId ? preview.senderName : t('you');
    if (lastMessage.kind !== 'system')
      return t('list.preview', { name, text: getMessageText(lastMessage) });
    return describeSystemMessage(lastMessage, (personId) =>
      personId === lastMessage.senderId ? name : (preview?.subjectName ?? t('unknownPerson')),
    );
  }

  return {
    title: parentMessage ? getMessageText(parentMessage) : title,
    previewText: getPreviewText(),
    timestamp: lastMessage && formatListTimestamp(lastMessage.sentAt),
    unsentStatuses: entries.map((entry) => entry.status),
  };
}

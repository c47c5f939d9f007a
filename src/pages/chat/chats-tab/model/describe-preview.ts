import { describeSystemMessage } from '@/entities/message';
import type { MessageEntry } from '@/features/send-message';
import type { ChatPreview } from '@/shared/api';
import { i18n } from '@/shared/i18n';

interface PreviewSources {
  draft: string;
  lastEntry: MessageEntry | undefined;
  preview: ChatPreview | null;
}

function describeLastMessage(
  { message, senderName, subjectName }: ChatPreview,
  userId: string,
): string {
  const name = message.senderId === userId ? i18n.t('chat:you') : senderName;
  if (message.kind === 'system') {
    return describeSystemMessage(message, (personId) =>
      personId === message.senderId ? name : (subjectName ?? i18n.t('chat:unknownPerson')),
    );
  }
  const text = message.deletedAt ? i18n.t('chat:message.deleted') : message.body;
  return i18n.t('chat:list.preview', { name, text });
}

/** Describes the chat's draft, or else its last unsent message, or else its last message. */
export function describePreview(
  { draft, lastEntry, preview }: PreviewSources,
  userId: string,
): string {
  if (draft.trim()) return i18n.t('chat:list.draft', { text: draft });
  if (lastEntry) {
    return i18n.t('chat:list.preview', {
      name: i18n.t('chat:you'),
      text: lastEntry.payload.input.body,
    });
  }
  return preview ? describeLastMessage(preview, userId) : i18n.t('chat:list.noMessages');
}

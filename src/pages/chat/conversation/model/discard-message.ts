import {
  changeMessageOperation,
  withdrawMessageOperation,
  type MessageEntry,
} from '@/features/send-message';
import { i18n } from '@/shared/i18n';
import { outbox } from '@/shared/outbox';
import { confirmAction } from '@/shared/ui';

/** Removes an unsent message from the outbox, together with the changes that are queued for it. */
export async function discardMessage(entry: MessageEntry): Promise<void> {
  const { chatId, input } = entry.payload;
  const changeEntries = outbox
    .listEntries(changeMessageOperation)
    .filter(({ payload }) => payload.messageId === input.id);
  await outbox.discardEntries([entry, ...changeEntries].map(({ id }) => id));
  if (entry.status !== 'rejected')
    await outbox.enqueue(withdrawMessageOperation, { chatId, messageId: input.id });
}

export async function confirmDiscardMessage(entry: MessageEntry): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('chat:message.discardTitle'),
    message: i18n.t('chat:message.discardMessage'),
    confirmLabel: i18n.t('chat:message.discardConfirm'),
    isDestructive: true,
  });
  if (isConfirmed) await discardMessage(entry);
}

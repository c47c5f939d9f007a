import { receiveMessage } from '@/entities/message';
import { deleteMessage, hasErrorCode } from '@/shared/api';
import type { OutboxOperation } from '@/shared/outbox';

import { getChatQueue } from './chat-queue';

/** Deletes a discarded message, in case it has reached the server. */
export const withdrawMessageOperation: OutboxOperation<{ chatId: string; messageId: string }> = {
  kind: 'message.withdraw',
  getQueue: getChatQueue,
  isSilent: true,
  async send({ messageId }, signal) {
    try {
      receiveMessage(await deleteMessage(messageId, { signal }));
    } catch (error) {
      if (!hasErrorCode(error, 'message_not_found')) throw error;
    }
  },
};

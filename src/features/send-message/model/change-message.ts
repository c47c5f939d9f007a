import { receiveMessage } from '@/entities/message';
import {
  deleteMessage,
  editMessage,
  setChecklistTick,
  setReaction,
  setVote,
  type Message,
} from '@/shared/api';
import { outbox, type OutboxEntry, type OutboxOperation } from '@/shared/outbox';

import { getChatQueue, useChatEntries } from './chat-queue';
import type { MessageChange } from './message-change';

interface OutgoingChange {
  chatId: string;
  messageId: string;
  change: MessageChange;
}

export type ChangeEntry = OutboxEntry<OutgoingChange>;

function requestChange(
  { messageId, change }: OutgoingChange,
  signal: AbortSignal,
): Promise<Message> {
  switch (change.type) {
    case 'vote':
      return setVote(messageId, { optionIds: change.optionIds }, { signal });
    case 'tick':
      return setChecklistTick(messageId, change.itemId, { isDone: change.isDone }, { signal });
    case 'react':
      return setReaction(messageId, { type: change.reactionType }, { signal });
    case 'edit':
      return editMessage(messageId, { body: change.body }, { signal });
    case 'delete':
      return deleteMessage(messageId, { signal });
  }
}

export const changeMessageOperation: OutboxOperation<OutgoingChange> = {
  kind: 'message.change',
  getQueue: getChatQueue,
  async send(outgoingChange, signal) {
    receiveMessage(await requestChange(outgoingChange, signal));
  },
};

/** Resolves when the change is stored in the outbox. */
export function changeMessage({ id, chatId }: Message, change: MessageChange): Promise<void> {
  return outbox.enqueue(changeMessageOperation, { chatId, messageId: id, change });
}

export function useChangeEntries(chatId: string): ChangeEntry[] {
  return useChatEntries(changeMessageOperation, chatId);
}

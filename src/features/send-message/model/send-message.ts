import { randomUUID } from 'expo-crypto';

import { receiveMessage } from '@/entities/message';
import { postMessage, type MessageInput } from '@/shared/api';
import { outbox, type OutboxEntry, type OutboxOperation } from '@/shared/outbox';

import { getChatQueue, useChatEntries } from './chat-queue';

type OmitId<Input> = Input extends unknown ? Omit<Input, 'id'> : never;

interface OutgoingMessage {
  chatId: string;
  input: MessageInput;
}

export type MessageContent = OmitId<MessageInput>;
export type MessageEntry = OutboxEntry<OutgoingMessage>;

export const sendMessageOperation: OutboxOperation<OutgoingMessage> = {
  kind: 'message.send',
  getQueue: getChatQueue,
  async send({ chatId, input }, signal) {
    receiveMessage(await postMessage(chatId, input, { signal }));
  },
};

/** Resolves when the message is stored in the outbox. */
export function sendMessage(chatId: string, content: MessageContent): Promise<void> {
  return outbox.enqueue(sendMessageOperation, { chatId, input: { ...content, id: randomUUID() } });
}

export function useMessageEntries(chatId: string): MessageEntry[] {
  return useChatEntries(sendMessageOperation, chatId);
}

import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { receiveMessage } from '@/entities/message';
import { postMessage, type MessageInput } from '@/shared/api';
import { outbox, useOutboxEntries, type OutboxEntry, type OutboxOperation } from '@/shared/outbox';

interface OutgoingMessage {
  chatId: string;
  input: MessageInput;
}

export type MessageEntry = OutboxEntry<OutgoingMessage>;

export const sendMessageOperation: OutboxOperation<OutgoingMessage> = {
  kind: 'message.send',
  getQueue: ({ chatId }) => `chat:${chatId}`,
  async send({ chatId, input }, signal) {
    receiveMessage(await postMessage(chatId, input, { signal }));
  },
};

/** Resolves when the message is stored in the outbox. */
export function sendTextMessage(chatId: string, body: string): Promise<void> {
  const input: MessageInput = { id: randomUUID(), kind: 'text', body };
  return outbox.enqueue(sendMessageOperation, { chatId, input });
}

/** The chat's unsent messages, oldest first. */
export function useMessageEntries(chatId: string): MessageEntry[] {
  const entries = useOutboxEntries(sendMessageOperation);
  return useMemo(
    () => entries.filter(({ payload }) => payload.chatId === chatId),
    [entries, chatId],
  );
}

import { useMemo } from 'react';

import { useOutboxEntries, type OutboxEntry, type OutboxOperation } from '@/shared/outbox';

interface ChatPayload {
  chatId: string;
}

/** A chat's messages and changes share a queue, so a change never overtakes its message. */
export function getChatQueue({ chatId }: ChatPayload): string {
  return `chat:${chatId}`;
}

/** The chat's unsent entries of `operation`, oldest first. */
export function useChatEntries<Payload extends ChatPayload>(
  operation: OutboxOperation<Payload>,
  chatId: string,
): OutboxEntry<Payload>[] {
  const entries = useOutboxEntries(operation);
  return useMemo(
    () => entries.filter(({ payload }) => payload.chatId === chatId),
    [entries, chatId],
  );
}

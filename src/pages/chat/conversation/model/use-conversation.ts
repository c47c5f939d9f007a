import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { loadOlderMessages, useMessages } from '@/entities/message';
import { useChangeEntries } from '@/features/send-message';
import type { Chat } from '@/shared/api';
import { useCurrentUserId } from '@/shared/session';

import { buildMessageRows, type MessageRow } from './message-rows';
import { useReadMarker } from './use-read-marker';
import { useUnsentEntries } from './use-unsent-entries';

export interface MessageHistory {
  hasOlderMessages: boolean;
  hasFailed: boolean;
  loadOlderPage(): void;
}

interface Conversation {
  query: ReturnType<typeof useMessages>;
  rows: MessageRow[];
  history: MessageHistory;
}

/** Builds the chat's rows, and marks its messages as read while the screen is visible. */
export function useConversation(chat: Chat): Conversation {
  const userId = useCurrentUserId();
  const query = useMessages(chat);
  const entries = useUnsentEntries(chat.id);
  const changeEntries = useChangeEntries(chat.id);
  const [readSnapshot] = useState(() => ({
    readSequence: chat.readSequence,
    openedAt: new Date().toISOString(),
  }));
  const { messages, startSequence = 1 } = query.data ?? {};
  const hasOlderMessages = startSequence > 1;

  const rows = useMemo(
    () =>
      buildMessageRows({
        messages,
        entries,
        changeEntries,
        userId,
        readSnapshot,
        hasOlderMessages,
      }),
    [messages, entries, changeEntries, userId, readSnapshot, hasOlderMessages],
  );
  const olderPage = useMutation({ mutationFn: () => loadOlderMessages(chat.id, startSequence) });
  useReadMarker(chat, messages);

  function loadOlderPage(): void {
    if (hasOlderMessages && !olderPage.isPending) olderPage.mutate();
  }

  return {
    query,
    rows,
    history: { hasOlderMessages, hasFailed: olderPage.isError, loadOlderPage },
  };
}

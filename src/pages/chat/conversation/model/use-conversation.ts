import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { loadOlderMessages, useMessages } from '@/entities/message';
import { useChangeEntries } from '@/features/send-message';
import type { Chat } from '@/shared/api';
import { useCurrentUserId } from '@/shared/session';

import { buildMessageRows, type MessageRow } from './message-rows';
import { useNotificationDismissal } from './use-notification-dismissal';
import { useReadMarker } from './use-read-marker';
import { useUnsentEntries } from './use-unsent-entries';

/** A list with fewer rows may be too short to scroll, which is what requests older messages. */
const MIN_ROW_COUNT = 40;

export interface MessageHistory {
  hasOlderMessages: boolean;
  isLoading: boolean;
  hasFailed: boolean;
  /** Without `messageCount`, it loads one page. */
  loadMessages(messageCount?: number): void;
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
  const historyRequest = useMutation({
    mutationFn: (messageCount?: number) => loadOlderMessages(chat.id, messageCount),
  });
  useReadMarker(chat, messages);
  useNotificationDismissal(chat.id);

  const { mutate: requestHistory, isPending: isLoading, isError: hasFailed } = historyRequest;
  const isTooShort = hasOlderMessages && rows.length < MIN_ROW_COUNT;
  useEffect(() => {
    if (isTooShort) requestHistory(undefined);
  }, [isTooShort, startSequence, requestHistory]);

  function loadMessages(messageCount?: number): void {
    if (hasOlderMessages && !isLoading) requestHistory(messageCount);
  }

  return {
    query,
    rows,
    history: { hasOlderMessages, isLoading, hasFailed, loadMessages },
  };
}

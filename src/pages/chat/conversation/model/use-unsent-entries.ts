import { useMemo } from 'react';

import { useMediaEntries } from '@/features/chat-media';
import { useMessageEntries, type MessageEntry } from '@/features/send-message';

/** The chat's unsent messages of every kind, oldest first. */
export function useUnsentEntries(chatId: string): MessageEntry[] {
  const messageEntries = useMessageEntries(chatId);
  const mediaEntries = useMediaEntries(chatId);
  return useMemo(
    () => [...messageEntries, ...mediaEntries].sort((first, second) => first.id - second.id),
    [messageEntries, mediaEntries],
  );
}

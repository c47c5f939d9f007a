import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  getListChatsQueryKey,
  listChats,
  useGetChat,
  usePagedQuery,
  type ApiError,
  type Chat,
} from '@/shared/api';
import { useOutboxEntries } from '@/shared/outbox';

import { applyReadMarker, readMarkerOperation } from './read-marker';

const CHAT_PAGE_SIZE = 100;

interface ChatsResult {
  /** The listed chats with the unsent read markers applied. */
  chats: Chat[];
  query: UseInfiniteQueryResult<Chat[], ApiError>;
}

interface ChatResult {
  chat: Chat | undefined;
  query: UseQueryResult<Chat, ApiError>;
}

export function useChats(): ChatsResult {
  const query = usePagedQuery({
    queryKey: getListChatsQueryKey(),
    fetchPage: (cursor, signal) => listChats({ cursor, limit: CHAT_PAGE_SIZE }, { signal }),
  });
  const markerEntries = useOutboxEntries(readMarkerOperation);
  const chats = useMemo(() => {
    const markers = markerEntries.map((entry) => entry.payload);
    return (query.data ?? []).map((chat) => markers.reduce(applyReadMarker, chat));
  }, [query.data, markerEntries]);
  return { chats, query };
}

/** Reads a chat from the list, which works offline, and requests it only if it is not listed. */
export function useChat(chatId: string): ChatResult {
  const listedChat = useChats().chats.find((chat) => chat.id === chatId);
  const query = useGetChat(chatId, { query: { enabled: !listedChat, staleTime: 0 } });
  const fetchedChat = query.error?.status === 404 ? undefined : query.data;
  return { chat: listedChat ?? fetchedChat, query };
}

/** The number of unread messages in one event's chats, or in all chats without `eventId`. */
export function useUnreadCount(eventId?: string): number {
  return useChats()
    .chats.filter((chat) => eventId === undefined || chat.eventId === eventId)
    .reduce((sum, chat) => sum + chat.unreadCount, 0);
}

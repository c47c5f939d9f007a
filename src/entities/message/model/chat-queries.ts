import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  getListChatsQueryKey,
  listChats,
  TRANSIENT_QUERY_OPTIONS,
  useGetChat,
  usePagedQuery,
  type ApiError,
  type Chat,
} from '@/shared/api';
import { useOutboxEntries } from '@/shared/outbox';

import { estimateReadState } from './chat-list-updates';
import { findCachedMessage } from './message-query';
import { readMarkerOperation } from './read-marker';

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
    return (query.data ?? []).map((chat) => markers.reduce(estimateReadState, chat));
  }, [query.data, markerEntries]);
  return { chats, query };
}

/** Derives a side chat that has no messages yet, so that it can be started offline. */
function buildNewSideChat(chats: Chat[], messageId: string): Chat | undefined {
  const parentMessage = findCachedMessage(messageId);
  const parentChat = chats.find((chat) => chat.id === parentMessage?.chatId);
  if (!parentMessage || !parentChat) return undefined;
  return {
    ...parentChat,
    id: messageId,
    parentChatId: parentChat.id,
    parentMessage,
    lastSequence: 0,
    revision: 0,
    readSequence: 0,
    unreadCount: 0,
    preview: null,
  };
}

/** Reads a chat from the list, which works offline, and requests it only if it is not listed. */
export function useChat(chatId: string): ChatResult {
  const { chats } = useChats();
  const listedChat = chats.find((chat) => chat.id === chatId);
  const query = useGetChat(chatId, {
    query: { ...TRANSIENT_QUERY_OPTIONS, enabled: !listedChat, staleTime: 0 },
  });
  if (listedChat || query.error?.status === 404) return { chat: listedChat, query };
  return { chat: query.data ?? buildNewSideChat(chats, chatId), query };
}

/** The unread messages in one event's chats. Without `eventId`, those in every unmuted chat. */
export function useUnreadCount(eventId?: string): number {
  return useChats()
    .chats.filter((chat) => (eventId === undefined ? !chat.isMuted : chat.eventId === eventId))
    .reduce((sum, chat) => sum + chat.unreadCount, 0);
}

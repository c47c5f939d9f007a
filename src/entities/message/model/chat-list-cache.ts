import { matchQuery, type InfiniteData } from '@tanstack/react-query';

import { findCachedParticipant } from '@/entities/participant/@x/message';
import {
  getListChatsQueryKey,
  queryClient,
  scheduleInvalidation,
  type Chat,
  type ChatList,
  type ChatUpdate,
  type Message,
} from '@/shared/api';
import type { Unsubscribe } from '@/shared/lib/subscriptions';
import { getSession } from '@/shared/session';

import { applyMessage, applyMute, applyReadMarker } from './chat-list-updates';

type ChatPages = InfiniteData<ChatList>;
type ChatListUpdate = (chats: Chat[]) => Chat[] | undefined;

const CHAT_LIST_FILTER = { queryKey: getListChatsQueryKey() };

export function scheduleChatListRefetch(): void {
  scheduleInvalidation(getListChatsQueryKey());
}

function listCachedChats(): Chat[] {
  return queryClient
    .getQueriesData<ChatPages>(CHAT_LIST_FILTER)
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []);
}

/** Stores `chats` with the latest activity first. Each page keeps its length and its cursor. */
function setCachedChats(chats: Chat[]): void {
  const sortedChats = [...chats].sort(
    (first, second) => Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt),
  );
  queryClient.setQueriesData<ChatPages>(
    CHAT_LIST_FILTER,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: sortedChats.splice(0, page.items.length),
        })),
      },
  );
}

/** Returns false if the list needs a refetch: `update` cannot be derived, or the last fetch failed. */
function applyUpdate(update: ChatListUpdate): boolean {
  const isInvalidated = queryClient
    .getQueryCache()
    .findAll(CHAT_LIST_FILTER)
    .some((query) => query.state.isInvalidated);
  const chats = update(listCachedChats());
  if (chats) setCachedChats(chats);
  return chats !== undefined && !isInvalidated;
}

async function updateChatList(update: ChatListUpdate): Promise<void> {
  if (queryClient.isFetching(CHAT_LIST_FILTER) > 0) {
    applyUpdate(update);
    // This joins the request in flight. Its response can predate `update`, which is then repeated.
    await queryClient.refetchQueries(CHAT_LIST_FILTER, { cancelRefetch: false });
  }
  if (!applyUpdate(update)) scheduleChatListRefetch();
}

export function addMessageToChatList(message: Message): void {
  const userId = getSession()?.userId;
  if (!userId) return;
  const findName = (eventId: string, personId: string): string | undefined =>
    findCachedParticipant(eventId, personId)?.displayName;
  void updateChatList((chats) => applyMessage(chats, message, { userId, findName }));
}

/** Applies a read marker or a mute that the server has stored. */
export function receiveChatUpdate({ chatId, readSequence, isMuted }: ChatUpdate): void {
  if (readSequence !== undefined)
    void updateChatList((chats) => applyReadMarker(chats, { chatId, sequence: readSequence }));
  if (isMuted !== undefined) void updateChatList((chats) => applyMute(chats, chatId, isMuted));
}

/** Calls `listener` with every loaded chat after each fetch of the list. */
export function subscribeToChatList(listener: (list: ChatList) => unknown): Unsubscribe {
  return queryClient.getQueryCache().subscribe((event) => {
    const isFetched =
      event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
    if (!isFetched || !matchQuery(CHAT_LIST_FILTER, event.query)) return;

    const { pages }: ChatPages = event.query.state.data;
    listener({
      items: pages.flatMap((page) => page.items),
      nextCursor: pages.at(-1)?.nextCursor ?? null,
    });
  });
}

export function findListedChat(chatId: string): Chat | undefined {
  return listCachedChats().find((chat) => chat.id === chatId);
}

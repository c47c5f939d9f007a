import { matchQuery, type InfiniteData } from '@tanstack/react-query';

import { getListChatsQueryKey, queryClient, type Chat, type ChatList } from '@/shared/api';
import type { Unsubscribe } from '@/shared/lib/subscriptions';

type ChatPages = InfiniteData<ChatList>;

const CHAT_LIST_FILTER = { queryKey: getListChatsQueryKey() };

export function updateListedChats(update: (chat: Chat) => Chat): void {
  queryClient.setQueriesData<ChatPages>(CHAT_LIST_FILTER, (data) => {
    const pages = data?.pages.map((page) => ({ ...page, items: page.items.map(update) }));
    return data && pages && { ...data, pages };
  });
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
  return queryClient
    .getQueriesData<ChatPages>(CHAT_LIST_FILTER)
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find((chat) => chat.id === chatId);
}

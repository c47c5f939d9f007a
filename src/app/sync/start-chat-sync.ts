import {
  receiveMessage,
  retainMessageCaches,
  subscribeToChatList,
  syncMessages,
} from '@/entities/message';
import { prefetchParticipants } from '@/entities/participant';
import {
  getListChatsQueryKey,
  getListPinnedMessagesQueryKey,
  invalidateQueries,
  subscribeToEventUpdates,
  subscribeToSocket,
  type Chat,
  type ChatList,
  type Message,
} from '@/shared/api';
import { countDaysBetween, getToday } from '@/shared/lib/dates';
import { combineSubscriptions, type Unsubscribe } from '@/shared/lib/subscriptions';

const LIST_REFRESH_DELAY_MS = 500;
const MAX_PREFETCHED_CHAT_COUNT = 20;
const MAX_INACTIVE_DAY_COUNT = 7;

/** Whether the chat's event has not ended, or its end or last message is recent. */
function isCurrentChat({ eventEndAt, lastActivityAt }: Chat): boolean {
  return [eventEndAt, lastActivityAt].some(
    (instant) => countDaysBetween(instant, getToday()) <= MAX_INACTIVE_DAY_COUNT,
  );
}

/** Makes the current chats readable offline. An up-to-date cache causes no request. */
function syncListedChats({ items: chats, nextCursor }: ChatList): void {
  if (nextCursor === null) retainMessageCaches(chats.map((chat) => chat.id));
  for (const chat of chats.filter(isCurrentChat).slice(0, MAX_PREFETCHED_CHAT_COUNT)) {
    void syncMessages(chat.id, chat.revision);
    void prefetchParticipants(chat.eventId);
  }
}

/** Keeps the chat list and the message caches current until the returned function is called. */
export function startChatSync(): Unsubscribe {
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  /** Throttled, so that a burst of messages causes one request. */
  function scheduleListRefresh(): void {
    refreshTimer ??= setTimeout(() => {
      refreshTimer = undefined;
      void invalidateQueries(getListChatsQueryKey());
    }, LIST_REFRESH_DELAY_MS);
  }

  function handleMessage(message: Message): void {
    receiveMessage(message);
    scheduleListRefresh();
    if (message.kind === 'system')
      void invalidateQueries(getListPinnedMessagesQueryKey(message.chatId));
  }

  return combineSubscriptions(
    subscribeToSocket('message:new', handleMessage),
    subscribeToSocket('message:update', handleMessage),
    subscribeToSocket('poll:vote', receiveMessage),
    subscribeToSocket('chat:update', scheduleListRefresh),
    subscribeToEventUpdates('event', scheduleListRefresh),
    subscribeToEventUpdates('participants', scheduleListRefresh),
    subscribeToChatList(syncListedChats),
    () => clearTimeout(refreshTimer),
  );
}

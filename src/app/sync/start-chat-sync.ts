import {
  receiveChatUpdate,
  receiveMessage,
  retainMessageCaches,
  scheduleChatListRefetch,
  subscribeToChatList,
  syncMessages,
} from '@/entities/message';
import { prefetchParticipants } from '@/entities/participant';
import {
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

/** Only a system message is pinned, and its only change is being unpinned. */
function refetchPinnedMessages({ chatId }: Message): void {
  void invalidateQueries(getListPinnedMessagesQueryKey(chatId));
}

function handleNewMessage(message: Message): void {
  receiveMessage(message);
  if (message.isPinned) refetchPinnedMessages(message);
}

function handleChangedMessage(message: Message): void {
  receiveMessage(message);
  if (message.kind === 'system') refetchPinnedMessages(message);
}

/** Keeps the chat list and the message caches current until the returned function is called. */
export function startChatSync(): Unsubscribe {
  return combineSubscriptions(
    subscribeToSocket('message:new', handleNewMessage),
    subscribeToSocket('message:update', handleChangedMessage),
    subscribeToSocket('poll:vote', receiveMessage),
    subscribeToSocket('chat:update', receiveChatUpdate),
    subscribeToEventUpdates('event', scheduleChatListRefetch),
    subscribeToEventUpdates('participants', scheduleChatListRefetch),
    subscribeToChatList(syncListedChats),
  );
}

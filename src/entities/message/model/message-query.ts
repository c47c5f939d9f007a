import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { listMessages, queryClient, type ApiError, type Chat, type Message } from '@/shared/api';

import { addMessageToChatList, findListedChat } from './chat-list-cache';
import {
  createMessageCache,
  mergeChanges,
  mergeMessage,
  mergeOlderPage,
  trimMessageCache,
  type MessageCache,
} from './message-cache';

const QUERY_KEY_PREFIX = 'messages';
const HISTORY_PAGE_SIZE = 60;
const MAX_PAGE_SIZE = 200;
const READ_CONTEXT_MESSAGE_COUNT = 20;
const EMPTY_CACHE = createMessageCache({ items: [], revision: 0 });

// Set as defaults, so that they also apply to a restored query that no screen has mounted.
queryClient.setQueryDefaults([QUERY_KEY_PREFIX], {
  queryFn: ({ queryKey: [, chatId] }) => fetchMessageCache(String(chatId)),
  staleTime: 0,
  // The merge functions already keep the identity of unchanged messages.
  structuralSharing: false,
  meta: { trimForStorage: trimMessageCache },
});

function getQueryKey(chatId: string): QueryKey {
  return [QUERY_KEY_PREFIX, chatId];
}

function getMessageCache(chatId: string): MessageCache | undefined {
  return queryClient.getQueryData(getQueryKey(chatId));
}

function updateMessageCache(chatId: string, update: (cache: MessageCache) => MessageCache): void {
  queryClient.setQueryData<MessageCache>(getQueryKey(chatId), (cache) => cache && update(cache));
}

/** The first page reaches back past the read marker, so that the chat can open there. */
function getFirstPageSize(chatId: string): number {
  const { lastSequence = 0, readSequence = 0 } = findListedChat(chatId) ?? {};
  const messageCount = lastSequence - readSequence + READ_CONTEXT_MESSAGE_COUNT;
  return Math.min(Math.max(messageCount, HISTORY_PAGE_SIZE), MAX_PAGE_SIZE);
}

/** A cache that is more than one page of changes behind is replaced with the newest messages. */
async function fetchMessageCache(chatId: string): Promise<MessageCache> {
  const afterRevision = getMessageCache(chatId)?.revision;
  if (afterRevision !== undefined) {
    const changes = await listMessages(chatId, { afterRevision, limit: MAX_PAGE_SIZE });
    // Read again, because socket events can change the cache during the request.
    const cache = getMessageCache(chatId);
    // Revisions are counted, because a database restore skips them to invalidate every cache.
    const isComplete =
      changes.nextCursor === null && changes.revision - afterRevision <= MAX_PAGE_SIZE;
    if (cache && isComplete) return mergeChanges(cache, afterRevision, changes);
  }
  return createMessageCache(await listMessages(chatId, { limit: getFirstPageSize(chatId) }));
}

/** Fetches the chat's changes, unless its cursor has already reached `revision`. */
export async function syncMessages(chatId: string, revision: number): Promise<void> {
  const queryKey = getQueryKey(chatId);
  try {
    // A request that is already in flight can predate `revision`, so its result is checked too.
    if (queryClient.isFetching({ queryKey }) > 0) await queryClient.fetchQuery({ queryKey });
    const cache = getMessageCache(chatId);
    if (!cache || cache.revision < revision) await queryClient.fetchQuery({ queryKey });
  } catch {
    // The query holds the error. The cursor has not moved, so the next sync repeats the request.
  }
}

/** Adds a message from a socket event or a write's response, and fetches any gap before it. */
export function receiveMessage(message: Message): void {
  updateMessageCache(message.chatId, (cache) => mergeMessage(cache, message));
  addMessageToChatList(message);
  void syncMessages(message.chatId, message.revision);
}

async function loadOlderPage(chatId: string, limit: number): Promise<void> {
  const beforeSequence = getMessageCache(chatId)?.startSequence ?? 1;
  if (beforeSequence === 1) return;
  const page = await listMessages(chatId, { beforeSequence, limit });
  const cache = getMessageCache(chatId);
  if (!cache) return;
  queryClient.setQueryData(getQueryKey(chatId), mergeOlderPage(cache, page));
  void syncMessages(chatId, cache.revision);
}

/** Extends the cache by up to `messageCount` messages of the history. */
export async function loadOlderMessages(
  chatId: string,
  messageCount = HISTORY_PAGE_SIZE,
): Promise<void> {
  for (let remainingCount = messageCount; remainingCount > 0; remainingCount -= MAX_PAGE_SIZE)
    await loadOlderPage(chatId, Math.min(remainingCount, MAX_PAGE_SIZE));
}

/** Removes the cached messages of every chat that is neither in `chatIds` nor on screen. */
export function retainMessageCaches(chatIds: string[]): void {
  queryClient.removeQueries({
    queryKey: [QUERY_KEY_PREFIX],
    type: 'inactive',
    predicate: ({ queryKey: [, chatId] }) => !chatIds.includes(String(chatId)),
  });
}

export function findCachedMessage(messageId: string): Message | undefined {
  return queryClient
    .getQueriesData<MessageCache>({ queryKey: [QUERY_KEY_PREFIX] })
    .flatMap(([, cache]) => cache?.messages ?? [])
    .find((message) => message.id === messageId);
}

export function useMessages(chat: Chat): UseQueryResult<MessageCache, ApiError> {
  const isNewSideChat = chat.parentMessage?.replyCount === 0;
  return useQuery({
    queryKey: getQueryKey(chat.id),
    initialData: isNewSideChat ? EMPTY_CACHE : undefined,
  });
}

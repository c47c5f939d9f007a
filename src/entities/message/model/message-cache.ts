import type { Message, MessagePage } from '@/shared/api';

const MAX_STORED_MESSAGE_COUNT = 300;
const MAX_STORED_JSON_LENGTH = 200_000;

/** The newest part of one chat. */
export interface MessageCache {
  /** Ordered by `sequence`. */
  messages: Message[];
  /** The cache covers the messages from this sequence on. At 1, it holds the whole history. */
  startSequence: number;
  /** The sync cursor: every change up to this revision is in `messages`. Later ones may be too. */
  revision: number;
}

type MessageBatch = Pick<MessagePage, 'items' | 'revision'>;

/** Keeps the highest revision of each message, so that the order of arrival does not matter. */
function upsertMessages(messages: Message[], items: Message[], startSequence: number): Message[] {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  const newerItems = items.filter(
    (item) =>
      item.sequence >= startSequence && item.revision > (messagesById.get(item.id)?.revision ?? 0),
  );
  if (newerItems.length === 0) return messages;

  for (const item of newerItems) messagesById.set(item.id, item);
  return [...messagesById.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Builds a cache from the newest page of the history, whose items are newest first. */
export function createMessageCache({ items, revision }: MessageBatch): MessageCache {
  return { messages: [...items].reverse(), startSequence: items.at(-1)?.sequence ?? 1, revision };
}

/** Applies the changes that follow `afterRevision`. The cursor never moves past a gap. */
export function mergeChanges(
  cache: MessageCache,
  afterRevision: number,
  changes: MessageBatch,
): MessageCache {
  const hasGap = afterRevision > cache.revision;
  return {
    ...cache,
    messages: upsertMessages(cache.messages, changes.items, cache.startSequence),
    revision: hasGap ? cache.revision : Math.max(cache.revision, changes.revision),
  };
}

/** Applies one message from a socket event or from the response to a write. */
export function mergeMessage(cache: MessageCache, message: Message): MessageCache {
  const { revision } = message;
  return mergeChanges(cache, revision - 1, { items: [message], revision });
}

/** Prepends a page of the history, unless it no longer adjoins the cache. */
export function mergeOlderPage(cache: MessageCache, page: MessageBatch): MessageCache {
  if (page.items[0]?.sequence !== cache.startSequence - 1) return cache;

  const startSequence = cache.startSequence - page.items.length;
  return {
    messages: upsertMessages(cache.messages, page.items, startSequence),
    startSequence,
    // Changes to these messages were ignored while the page was in flight, so the cursor rewinds.
    revision: Math.min(cache.revision, page.revision),
  };
}

/** Returns the newest messages that fit the storage limits. */
export function trimMessageCache(cache: MessageCache): MessageCache {
  const messages: Message[] = [];
  let jsonLength = 0;
  for (const message of cache.messages.slice(-MAX_STORED_MESSAGE_COUNT).reverse()) {
    jsonLength += JSON.stringify(message).length;
    if (jsonLength > MAX_STORED_JSON_LENGTH) break;
    messages.unshift(message);
  }

  const lastDroppedMessage = cache.messages.at(-messages.length - 1);
  if (!lastDroppedMessage) return cache;
  return { ...cache, messages, startSequence: lastDroppedMessage.sequence + 1 };
}

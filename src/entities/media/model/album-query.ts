import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import {
  invalidateQueries,
  listAlbumItems,
  subscribeToSocket,
  usePagedQuery,
  type AlbumItem,
  type ApiError,
  type Message,
} from '@/shared/api';
import { combineSubscriptions, type Unsubscribe } from '@/shared/lib/subscriptions';

const QUERY_KEY_PREFIX = 'album';
/** An item holds a thumbnail of up to 8 KB, and the stored pages share one storage entry. */
const PAGE_SIZE = 30;

export function useAlbum(chatId: string): UseInfiniteQueryResult<AlbumItem[], ApiError> {
  return usePagedQuery({
    queryKey: [QUERY_KEY_PREFIX, chatId],
    fetchPage: (cursor, signal) => listAlbumItems(chatId, { cursor, limit: PAGE_SIZE }, { signal }),
  });
}

/** Every album is invalidated, because a side chat's media is also in its parent's album. */
export function invalidateAlbums(): void {
  void invalidateQueries([QUERY_KEY_PREFIX]);
}

export function startAlbumSync(): Unsubscribe {
  return combineSubscriptions(
    subscribeToSocket<Message>('message:new', ({ kind, state }) => {
      if (kind === 'media' && state === 'sent') invalidateAlbums();
    }),
    // A deleted message no longer has its kind.
    subscribeToSocket<Message>('message:update', ({ deletedAt, state }) => {
      if (deletedAt || state === 'cancelled') invalidateAlbums();
    }),
  );
}

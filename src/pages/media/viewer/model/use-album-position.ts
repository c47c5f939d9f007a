import { useEffect, useState } from 'react';

import { useAlbum } from '@/entities/media';
import type { AlbumItem } from '@/shared/api';

const MIN_OLDER_ITEM_COUNT = 5;

export interface AlbumPosition {
  item: AlbumItem;
  /** `offset` counts from `item` in the album's order, which is newest first. */
  getItemAt(offset: number): AlbumItem | undefined;
  /** Does nothing if the album has no item at `offset`. */
  moveBy(offset: number): void;
}

/** Tracks the shown item, and loads album pages until they include its neighbours. */
export function useAlbumPosition(chatId: string, initialItem: AlbumItem): AlbumPosition {
  const [item, setItem] = useState(initialItem);
  const { data: items = [], hasNextPage, fetchStatus, isError, fetchNextPage } = useAlbum(chatId);
  const olderItemCount = items.filter(({ sentAt }) => sentAt < item.sentAt).length;
  const isPageNeeded = hasNextPage && olderItemCount < MIN_OLDER_ITEM_COUNT;

  useEffect(() => {
    if (isPageNeeded && fetchStatus === 'idle' && !isError) void fetchNextPage();
  }, [isPageNeeded, fetchStatus, isError, fetchNextPage]);

  const index = items.findIndex(({ id }) => id === item.id);

  function getItemAt(offset: number): AlbumItem | undefined {
    if (offset === 0) return item;
    return index === -1 ? undefined : items[index + offset];
  }

  return { item, getItemAt, moveBy: (offset) => setItem(getItemAt(offset) ?? item) };
}

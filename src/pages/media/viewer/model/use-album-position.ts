import { useEffect, useState } from 'react';

import { useAlbum } from '@/entities/media';
import type { AlbumItem } from '@/shared/api';

interface AlbumPosition {
  item: AlbumItem;
  /** In the album's order, which is newest first. */
  previousItem?: AlbumItem;
  nextItem?: AlbumItem;
  showItem(item: AlbumItem): void;
}

/** Tracks the shown item, and loads album pages until they include its neighbours. */
export function useAlbumPosition(chatId: string, initialItem: AlbumItem): AlbumPosition {
  const [item, showItem] = useState(initialItem);
  const { data: items = [], hasNextPage, fetchStatus, isError, fetchNextPage } = useAlbum(chatId);
  const oldestItem = items.at(-1);
  const isPageNeeded = hasNextPage && oldestItem !== undefined && oldestItem.sentAt >= item.sentAt;

  useEffect(() => {
    if (isPageNeeded && fetchStatus === 'idle' && !isError) void fetchNextPage();
  }, [isPageNeeded, fetchStatus, isError, fetchNextPage]);

  const index = items.findIndex(({ id }) => id === item.id);
  if (index === -1) return { item, showItem };
  return { item, previousItem: items[index - 1], nextItem: items[index + 1], showItem };
}

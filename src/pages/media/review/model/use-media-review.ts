import { useState } from 'react';

import { sendMediaMessage } from '@/features/chat-media';
import { getDevice, type PickedAsset, type TimeRange } from '@/shared/device';
import { importImage, importVideo } from '@/shared/media-files';
import type { RootStackParamList } from '@/shared/navigation';

import { isClipTooLarge } from './trim-range';

export interface ReviewItem extends PickedAsset {
  caption: string;
  /** The part of a video to send. */
  range: TimeRange;
}

interface MediaReview {
  items: ReviewItem[];
  selectedItem: ReviewItem | undefined;
  selectItem(item: ReviewItem): void;
  updateSelectedItem(changes: Partial<Pick<ReviewItem, 'caption' | 'range'>>): void;
  removeSelectedItem(): void;
  /**
   * Moves the items to the outbox, and resolves to false if a video must be trimmed first. After a
   * failure, the unsent items remain and the one that failed is selected.
   */
  sendItems(): Promise<boolean>;
}

function createItem(asset: PickedAsset): ReviewItem {
  return { ...asset, caption: '', range: { startMs: 0, endMs: asset.video?.durationMs ?? 0 } };
}

export function isItemEdited({ caption, range, video }: ReviewItem): boolean {
  return caption.trim() !== '' || range.endMs - range.startMs !== (video?.durationMs ?? 0);
}

export function useMediaReview({
  chatId,
  eventId,
  assets,
}: RootStackParamList['MediaReview']): MediaReview {
  const [items, setItems] = useState(() => assets.map(createItem));
  const [selectedUri, setSelectedUri] = useState<string>();
  const selectedItem = items.find(({ uri }) => uri === selectedUri) ?? items[0];

  async function sendItem({ uri, video, range, caption }: ReviewItem): Promise<void> {
    const file = video ? await importVideo(uri, video, range) : await importImage(uri);
    await sendMediaMessage({ chatId, eventId, file }, caption.trim());
  }

  async function sendItems(): Promise<boolean> {
    const oversizedItem = items.find(({ video, range }) => video && isClipTooLarge(video, range));
    if (oversizedItem) {
      setSelectedUri(oversizedItem.uri);
      return false;
    }
    for (const [index, item] of items.entries()) {
      await sendItem(item).catch((error: unknown) => {
        setItems(items.slice(index));
        setSelectedUri(item.uri);
        throw error;
      });
    }
    return true;
  }

  return {
    items,
    selectedItem,
    sendItems,
    selectItem: ({ uri }) => setSelectedUri(uri),
    updateSelectedItem: (changes) =>
      setItems(items.map((item) => (item === selectedItem ? { ...item, ...changes } : item))),
    removeSelectedItem() {
      setItems(items.filter((item) => item !== selectedItem));
      if (selectedItem) void getDevice().localFiles.deleteTemporaryFile(selectedItem.uri);
    },
  };
}

import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { MediaMessage as Message } from '@/shared/api';

import { useUploadEntry } from '../model/media-entries';
import { PendingUpload } from './PendingUpload';
import { SentMedia } from './SentMedia';

const WINDOW_WIDTH_FRACTION = 0.64;
const MAX_WIDTH = 320;
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 1.8;

interface MediaMessageProps {
  message: Message;
  onLongPress?(): void;
  /** Rendered after the picture, at its width. */
  children: ReactNode;
}

function getAspectRatio(size: { width: number; height: number } | null | undefined): number {
  if (!size?.height) return 1;
  return Math.min(Math.max(size.width / size.height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** The content of a media message's bubble. Its size is known before any image has loaded. */
export function MediaMessage({ message, onLongPress, children }: MediaMessageProps): ReactNode {
  const { id, chatId, senderId, body, sentAt, media } = message;
  const entry = useUploadEntry(id);
  const width = Math.min(
    Math.round(useWindowDimensions().width * WINDOW_WIDTH_FRACTION),
    MAX_WIDTH,
  );
  const file = entry?.payload.file;
  const aspectRatio = getAspectRatio(media ?? (file && 'video' in file ? file.video : file));

  return (
    <View style={{ width }}>
      <View className="bg-border" style={{ height: Math.round(width / aspectRatio) }}>
        {entry && <PendingUpload entry={entry} />}
        {!entry && media && (
          <SentMedia
            chatId={chatId}
            item={{ id, senderId, body, sentAt, media }}
            onLongPress={onLongPress}
          />
        )}
      </View>
      {children}
    </View>
  );
}

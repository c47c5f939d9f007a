import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import type { MediaRef } from '@/shared/api';
import { isVideoMime } from '@/shared/media-files';

import { formatVideoTime, getMediaLabel } from '../lib/format-media';
import { DownloadProgress } from './DownloadProgress';
import { MediaBadge } from './MediaBadge';
import { MediaImage } from './MediaImage';

/** Fills its parent with a photo, or with a video's thumbnail and duration. */
export function MediaPreview({ media }: { media: MediaRef }): ReactNode {
  const { mime, durationMs } = media;
  return (
    <>
      <MediaImage media={media} />
      {isVideoMime(mime) ? (
        <MediaBadge
          icon={Video}
          text={durationMs ? formatVideoTime(durationMs) : getMediaLabel(mime)}
          className="bottom-2 left-2"
        />
      ) : (
        <DownloadProgress media={media} />
      )}
    </>
  );
}

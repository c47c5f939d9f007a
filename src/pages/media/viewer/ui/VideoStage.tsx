import { useState, type ReactNode } from 'react';

import { MediaImage } from '@/entities/media';
import type { MediaRef } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { getMediaSource, useMediaFile } from '@/shared/media-files';

import { LoadFailure } from './LoadFailure';

/** Plays the local file if there is one, and otherwise streams the video with range requests. */
export function VideoStage({ media }: { media: MediaRef }): ReactNode {
  const { VideoPlayer } = getDevice();
  const { data: fileUri, isPending } = useMediaFile(media);
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <>
      <MediaImage media={media} contentFit="contain" />
      {hasFailed && <LoadFailure onRetry={() => setHasFailed(false)} />}
      {!hasFailed && !isPending && (
        <VideoPlayer
          isPlaying
          hasControls
          source={fileUri ? { uri: fileUri } : getMediaSource(media.key)}
          onError={() => setHasFailed(true)}
        />
      )}
    </>
  );
}

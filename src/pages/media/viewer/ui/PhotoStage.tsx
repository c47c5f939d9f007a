import type { ComponentProps, ReactNode } from 'react';

import { MediaImage, ZoomableView } from '@/entities/media';
import type { MediaRef } from '@/shared/api';
import { useMediaFile } from '@/shared/media-files';

import { LoadFailure } from './LoadFailure';

interface PhotoStageProps extends Pick<ComponentProps<typeof ZoomableView>, 'onSwipe'> {
  media: MediaRef;
}

export function PhotoStage({ media, onSwipe }: PhotoStageProps): ReactNode {
  const { isError, isPaused, refetch } = useMediaFile(media);
  return (
    <>
      <ZoomableView onSwipe={onSwipe}>
        <MediaImage media={media} contentFit="contain" />
      </ZoomableView>
      {(isError || isPaused) && <LoadFailure onRetry={() => void refetch()} />}
    </>
  );
}

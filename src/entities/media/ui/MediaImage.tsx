import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MediaRef } from '@/shared/api';
import { isVideoMime, useMediaFile } from '@/shared/media-files';

import { convertToJpegUri } from '../lib/format-media';

interface MediaImageProps {
  media: MediaRef;
  contentFit?: 'cover' | 'contain';
}

/** Fills its parent with the embedded thumbnail, which a photo's file covers once it is local. */
export function MediaImage({ media, contentFit = 'cover' }: MediaImageProps): ReactNode {
  const { data: fileUri } = useMediaFile(media);
  const imageProps = {
    contentFit,
    // A contained image is in the viewer, where zooming needs its full resolution.
    allowDownscaling: contentFit === 'cover',
    recyclingKey: media.key,
    cachePolicy: 'memory',
    accessibilityLabel: '',
    style: StyleSheet.absoluteFill,
  } as const;

  return (
    <>
      {media.thumbBase64 ? (
        <Image
          {...imageProps}
          testID="media-thumbnail"
          source={{ uri: convertToJpegUri(media.thumbBase64) }}
        />
      ) : null}
      {fileUri && !isVideoMime(media.mime) ? (
        <Image {...imageProps} testID="media-file" source={{ uri: fileUri }} />
      ) : null}
    </>
  );
}

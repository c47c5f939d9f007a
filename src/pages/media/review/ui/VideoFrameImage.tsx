import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { convertToJpegUri } from '@/entities/media';
import { TRANSIENT_QUERY_OPTIONS } from '@/shared/api';
import { getDevice, type JpegOptions } from '@/shared/device';

const FRAME_OPTIONS: JpegOptions = { maxEdgePx: 240, quality: 0.6 };

/** Fills the free space with one frame of a local video. */
export function VideoFrameImage({ uri, timeMs }: { uri: string; timeMs: number }): ReactNode {
  const { data: frame } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['video-frame', uri, timeMs],
    queryFn: () => getDevice().videoEditor.extractFrame(uri, timeMs, FRAME_OPTIONS),
    networkMode: 'always',
    staleTime: 'static',
  });
  return (
    <Image
      source={frame && convertToJpegUri(frame.base64)}
      cachePolicy="none"
      accessibilityLabel=""
      style={{ flex: 1 }}
    />
  );
}

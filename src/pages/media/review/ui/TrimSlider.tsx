import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatMegabytes, formatVideoTime } from '@/entities/media';
import type { PickedVideo, TimeRange } from '@/shared/device';
import { FontScaleLimit, Text } from '@/shared/ui';

import { estimateClipBytes, type TrimEdge } from '../model/trim-range';
import { HANDLE_OUTSET, TrimHandle } from './TrimHandle';
import { VideoFrameImage } from './VideoFrameImage';

const FRAME_COUNT = 8;
const EDGES: TrimEdge[] = ['startMs', 'endMs'];

interface TrimSliderProps {
  uri: string;
  video: PickedVideo;
  range: TimeRange;
  positionMs: number;
  onMoveEdge(edge: TrimEdge, timeMs: number): void;
}

const Filmstrip = memo(function Filmstrip({
  uri,
  video,
}: Pick<TrimSliderProps, 'uri' | 'video'>): ReactNode {
  return Array.from({ length: FRAME_COUNT }, (_, index) => (
    <VideoFrameImage
      key={index}
      uri={uri}
      timeMs={Math.round((index / FRAME_COUNT) * video.durationMs)}
    />
  ));
});

/** Two handles over a filmstrip, with the playback position between them. */
export function TrimSlider({
  uri,
  video,
  range,
  positionMs,
  onMoveEdge,
}: TrimSliderProps): ReactNode {
  const { t } = useTranslation('media');
  const [trackWidth, setTrackWidth] = useState(0);
  const convertToX = (timeMs: number): number => (timeMs / video.durationMs) * trackWidth;
  const startX = convertToX(range.startMs);
  const endX = convertToX(range.endMs);

  return (
    <View className="gap-2">
      {/* The margin keeps the handles out of Android's back gesture zones. */}
      <View className="mx-5" style={{ paddingHorizontal: HANDLE_OUTSET }}>
        <View
          testID="trim-track"
          className="h-14 flex-row bg-border"
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        >
          <Filmstrip uri={uri} video={video} />
          <View
            className="absolute bottom-0 left-0 top-0 bg-background/70"
            style={{ width: startX }}
          />
          <View
            className="absolute bottom-0 right-0 top-0 bg-background/70"
            style={{ left: endX }}
          />
          <View
            className="absolute bottom-0 top-0 w-0.5 bg-on-media"
            style={{ left: convertToX(positionMs) }}
          />
          <View
            className="absolute bottom-0 top-0 border-y-[3px] border-primary"
            style={{ left: startX, width: endX - startX }}
          />
        </View>
        {/* At a `trackWidth` of 0, the end handle would cover the start handle. */}
        {trackWidth > 0 &&
          EDGES.map((edge) => (
            <TrimHandle
              key={edge}
              edge={edge}
              timeMs={range[edge]}
              durationMs={video.durationMs}
              trackWidth={trackWidth}
              onChange={(timeMs) => onMoveEdge(edge, timeMs)}
            />
          ))}
      </View>
      <View className="flex-row items-center gap-2 px-4">
        <FontScaleLimit>
          <Text variant="caption" color="foreground-muted" isTabular>
            {formatVideoTime(range.startMs)}
          </Text>
          <Text variant="label" weight="semibold" isTabular className="flex-1 text-center">
            {t('review.clipSummary', {
              duration: formatVideoTime(range.endMs - range.startMs),
              megabytes: formatMegabytes(estimateClipBytes(video, range)),
            })}
          </Text>
          <Text variant="caption" color="foreground-muted" isTabular>
            {formatVideoTime(range.endMs)}
          </Text>
        </FontScaleLimit>
      </View>
    </View>
  );
}

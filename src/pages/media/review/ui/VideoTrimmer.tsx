import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatVideoTime, PlayMark } from '@/entities/media';
import {
  getDevice,
  type PickedVideo,
  type TimeRange,
  type VideoPlayerHandle,
} from '@/shared/device';
import { Banner, Touchable } from '@/shared/ui';

import {
  getMaxClipDurationMs,
  isClipTooLarge,
  moveTrimEdge,
  type TrimEdge,
} from '../model/trim-range';
import { TrimSlider } from './TrimSlider';

interface VideoTrimmerProps {
  uri: string;
  video: PickedVideo;
  range: TimeRange;
  onChange(range: TimeRange): void;
}

/** A preview that plays the selected range, above the trim slider. */
export function VideoTrimmer({ uri, video, range, onChange }: VideoTrimmerProps): ReactNode {
  const { t } = useTranslation('media');
  const { VideoPlayer } = getDevice();
  const playerRef = useRef<VideoPlayerHandle>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(range.startMs);

  function seekPreview(timeMs: number, shouldPlay: boolean): void {
    playerRef.current?.seekTo(timeMs);
    setPositionMs(timeMs);
    setIsPlaying(shouldPlay);
  }

  function togglePlayback(): void {
    if (isPlaying) setIsPlaying(false);
    else seekPreview(positionMs < range.endMs ? positionMs : range.startMs, true);
  }

  function handleTimeUpdate(timeMs: number): void {
    if (!isPlaying) return;
    if (timeMs < range.endMs) setPositionMs(timeMs);
    else seekPreview(range.startMs, false);
  }

  function handleMoveEdge(edge: TrimEdge, timeMs: number): void {
    const newRange = moveTrimEdge(range, edge, timeMs, video.durationMs);
    onChange(newRange);
    seekPreview(newRange[edge], false);
  }

  return (
    <View className="flex-1 gap-3">
      <View className="flex-1 bg-scrim">
        <VideoPlayer
          ref={playerRef}
          source={{ uri }}
          isPlaying={isPlaying}
          onTimeUpdate={handleTimeUpdate}
          onEnd={() => handleTimeUpdate(range.endMs)}
        />
        <Touchable
          aria-label={t(isPlaying ? 'review.pause' : 'review.play')}
          onPress={togglePlayback}
          className="absolute inset-0"
        >
          {!isPlaying && <PlayMark />}
        </Touchable>
        {isClipTooLarge(video, range) && (
          <Banner
            tone="danger"
            message={t('review.tooLarge', {
              duration: formatVideoTime(getMaxClipDurationMs(video)),
            })}
            className="m-3"
          />
        )}
      </View>
      {video.durationMs > 0 && (
        <TrimSlider
          uri={uri}
          video={video}
          range={range}
          positionMs={positionMs}
          onMoveEdge={handleMoveEdge}
        />
      )}
    </View>
  );
}

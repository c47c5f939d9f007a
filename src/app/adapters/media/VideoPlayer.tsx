import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer as Player } from 'expo-video';
import { useEffect, useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '@/shared/device';

const TIME_UPDATE_INTERVAL_S = 0.1;

function seekPlayer(player: Player, timeMs: number): void {
  player.currentTime = timeMs / 1000;
}

export function VideoPlayer({
  ref,
  source,
  isPlaying,
  hasControls = false,
  onTimeUpdate,
  onEnd,
  onError,
}: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(source, (newPlayer) => {
    if (onTimeUpdate) newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S;
  });

  useImperativeHandle(ref, () => ({ seekTo: (timeMs) => seekPlayer(player, timeMs) }), [player]);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => onTimeUpdate?.(currentTime * 1000));
  useEventListener(player, 'playToEnd', () => onEnd?.());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError?.();
  });
  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  return (
    <VideoView
      player={player}
      nativeControls={hasControls}
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

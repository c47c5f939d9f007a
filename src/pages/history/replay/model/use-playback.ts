import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 40;
/** Limits the jump after the app was in the background. */
const MAX_TICK_DURATION_MS = 500;
/** At speed 1, unless that would be slower than MIN_FRAMES_PER_SECOND. */
const REPLAY_DURATION_S = 60;
const MIN_FRAMES_PER_SECOND = 6;

export interface Playback {
  /** From 0 to `lastFrame`, with a fraction between two frames. */
  frame: number;
  lastFrame: number;
  isPlaying: boolean;
  speed: number;
  framesPerSecond: number;
  setSpeed(speed: number): void;
  /** Pauses at `frame`. */
  seekToFrame(frame: number): void;
  togglePlayback(): void;
}

export function usePlayback(frameCount: number): Playback {
  const lastFrame = frameCount - 1;
  const [state, setState] = useState({ frame: 0, isPlaying: false });
  const [speed, setSpeed] = useState(1);
  const framesPerSecond = speed * Math.max(MIN_FRAMES_PER_SECOND, frameCount / REPLAY_DURATION_S);
  // A refetch can shorten the replay.
  const frame = Math.min(state.frame, lastFrame);
  const { isPlaying } = state;

  useEffect(() => {
    if (!isPlaying) return undefined;
    let previousTickMs = performance.now();
    const timer = setInterval(() => {
      const nowMs = performance.now();
      const elapsedS = Math.min(nowMs - previousTickMs, MAX_TICK_DURATION_MS) / 1000;
      previousTickMs = nowMs;
      setState((current) => {
        if (!current.isPlaying) return current;
        const nextFrame = Math.min(current.frame + elapsedS * framesPerSecond, lastFrame);
        return { frame: nextFrame, isPlaying: nextFrame < lastFrame };
      });
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, framesPerSecond, lastFrame]);

  return {
    frame,
    lastFrame,
    isPlaying,
    speed,
    framesPerSecond,
    setSpeed,
    seekToFrame: (targetFrame) =>
      setState({ frame: Math.max(0, Math.min(targetFrame, lastFrame)), isPlaying: false }),
    togglePlayback: () =>
      setState({ frame: frame === lastFrame ? 0 : frame, isPlaying: !isPlaying }),
  };
}

import type { PickedVideo, TimeRange } from '@/shared/device';
import { MAX_VIDEO_BYTES } from '@/shared/media-files';

const MIN_CLIP_DURATION_MS = 1000;

export type TrimEdge = keyof TimeRange;

/** Moves one edge to `timeMs`, within the video and at least a second from the other edge. */
export function moveTrimEdge(
  range: TimeRange,
  edge: TrimEdge,
  timeMs: number,
  durationMs: number,
): TimeRange {
  const separatedMs =
    edge === 'startMs'
      ? Math.min(timeMs, range.endMs - MIN_CLIP_DURATION_MS)
      : Math.max(timeMs, range.startMs + MIN_CLIP_DURATION_MS);
  return { ...range, [edge]: Math.round(Math.min(Math.max(separatedMs, 0), durationMs)) };
}

/** A clip keeps the bit rate of its video. */
export function estimateClipBytes({ bytes, durationMs }: PickedVideo, range: TimeRange): number {
  return durationMs > 0 ? (bytes * (range.endMs - range.startMs)) / durationMs : bytes;
}

export function isClipTooLarge(video: PickedVideo, range: TimeRange): boolean {
  return estimateClipBytes(video, range) > MAX_VIDEO_BYTES;
}

/** The longest clip within the upload limit, rounded down to a second. */
export function getMaxClipDurationMs({ bytes, durationMs }: PickedVideo): number {
  return Math.floor((durationMs * MAX_VIDEO_BYTES) / bytes / 1000) * 1000;
}

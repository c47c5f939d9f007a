import type { Participant, ReplayTrack } from '@/shared/api';
import type { MapPoint } from '@/shared/device';
import { decodePolyline } from '@/shared/map';

interface TrackSegment {
  startFrame: number;
  /** One per frame. */
  points: MapPoint[];
}

export interface MemberTrack {
  participant: Participant;
  segments: TrackSegment[];
}

export function decodeTracks(tracks: ReplayTrack[], participants: Participant[]): MemberTrack[] {
  return tracks.flatMap((track) => {
    const participant = participants.find(({ userId }) => userId === track.userId);
    const segments = track.segments.map(({ startFrame, polyline }) => ({
      startFrame,
      points: decodePolyline(polyline),
    }));
    return participant ? { participant, segments } : [];
  });
}

/**
 * Returns the path of the last `frameCount` frames, which ends at the position at `frame`. It is
 * empty before the first segment, and stays at the end of a segment until the next one starts.
 */
export function getRecentPath(
  segments: TrackSegment[],
  frame: number,
  frameCount: number,
): MapPoint[] {
  const segment = segments.findLast(({ startFrame }) => startFrame <= frame);
  if (!segment) return [];

  const { points, startFrame } = segment;
  const offset = Math.min(frame - startFrame, points.length - 1);
  const index = Math.floor(offset);
  const from = points[index]!;
  const to = points[index + 1] ?? from;
  const fraction = offset - index;
  return [
    ...points.slice(Math.max(0, index - frameCount), index + 1),
    {
      lat: from.lat + (to.lat - from.lat) * fraction,
      lng: from.lng + (to.lng - from.lng) * fraction,
    },
  ];
}

import type { TrailPoint } from '../../db/tables/locations.ts';
import {
  calculateDistanceM,
  encodePolyline,
  simplifyLine,
  simplifyLines,
  type Coordinates,
} from '../geo/index.ts';
import { removeOutliers, splitTrack, type TrackPoint } from './outliers.ts';

const TOLERANCE_M = 5;
const MAX_TRAIL_POINT_COUNT = 2000;
const MIN_GAP_MS = 10 * 60_000;
const MIN_GAP_M = 3000;

interface TimedPoint extends Coordinates {
  timeMs: number;
}

/** To the precision of an encoded polyline, which keeps a stored chunk small. */
const roundDegrees = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;

/** A stretch that was travelled without a recording, which is not drawn. */
function isGap(from: TimedPoint, to: TimedPoint): boolean {
  return to.timeMs - from.timeMs > MIN_GAP_MS && calculateDistanceM(from, to) > MIN_GAP_M;
}

export function buildChunkSegments(track: TrackPoint[]): TrailPoint[][] {
  return splitTrack(removeOutliers(track), isGap).map((segment) =>
    simplifyLine(segment, TOLERANCE_M).map(({ lat, lng, timeMs }) => [
      roundDegrees(lat),
      roundDegrees(lng),
      timeMs,
    ]),
  );
}

/** Joins the segments of a member's chunks. All but the latest two lose detail on a long trail. */
export function encodeTrail(segments: TrailPoint[][]): string[] {
  const lines = segments.map((segment) =>
    segment.map(([lat, lng, timeMs]) => ({ lat, lng, timeMs })),
  );
  const limitedLines = [
    ...simplifyLines(lines.slice(0, -2), MAX_TRAIL_POINT_COUNT, TOLERANCE_M * 4),
    ...lines.slice(-2),
  ];
  return splitTrack(limitedLines, (from, to) => isGap(from.at(-1)!, to[0]!)).map((run) =>
    encodePolyline(run.flat()),
  );
}

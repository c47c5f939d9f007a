import type { TrailSegment } from '../../db/tables/locations.ts';
import {
  calculateDistanceM,
  decodePolyline,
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

/** A stretch that was travelled without a recording, which is not drawn. */
function isGap(from: Coordinates, to: Coordinates, durationMs: number): boolean {
  return durationMs > MIN_GAP_MS && calculateDistanceM(from, to) > MIN_GAP_M;
}

export function buildChunkSegments(track: TrackPoint[]): TrailSegment[] {
  const runs = splitTrack(removeOutliers(track), (from, to) =>
    isGap(from, to, to.timeMs - from.timeMs),
  );
  return runs.map((points) => ({
    polyline: encodePolyline(simplifyLine(points, TOLERANCE_M)),
    startMs: points[0]!.timeMs,
    endMs: points.at(-1)!.timeMs,
  }));
}

/** Joins the segments of a member's chunks. All but the latest two lose detail on a long trail. */
export function encodeTrail(segments: TrailSegment[]): string[] {
  const lines = segments.map(({ polyline }) => decodePolyline(polyline));
  const limitedLines = [
    ...simplifyLines(lines.slice(0, -2), MAX_TRAIL_POINT_COUNT, TOLERANCE_M * 4),
    ...lines.slice(-2),
  ];
  const runs = splitTrack(
    segments.map((segment, index) => ({ ...segment, line: limitedLines[index]! })),
    (from, to) => isGap(from.line.at(-1)!, to.line[0]!, to.startMs - from.endMs),
  );
  return runs.map((run) => encodePolyline(run.flatMap(({ line }) => line)));
}

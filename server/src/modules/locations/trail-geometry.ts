import simplify from 'simplify-js';

import type { TrailPoint } from '../../db/tables/locations.ts';
import { calculateDistanceM, encodePolyline, type Coordinates } from '../geo/index.ts';
import { removeOutliers, splitTrack, type TrackPoint } from './outliers.ts';

const METRES_PER_DEGREE = 111_195;
const TOLERANCE_M = 5;
const MAX_TRAIL_POINT_COUNT = 2000;
const MAX_TOLERANCE_M = 5000;
const MIN_GAP_MS = 10 * 60_000;
const MIN_GAP_M = 3000;

const toCoordinates = ([lat, lng]: TrailPoint): Coordinates => ({ lat, lng });

/** To the precision of an encoded polyline, which keeps a stored chunk small. */
const roundDegrees = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;

/** A stretch that was travelled without a recording, which is not drawn. */
function isGap(from: TrailPoint, to: TrailPoint): boolean {
  return (
    to[2] - from[2] > MIN_GAP_MS &&
    calculateDistanceM(toCoordinates(from), toCoordinates(to)) > MIN_GAP_M
  );
}

function simplifySegment(segment: TrailPoint[], toleranceM: number): TrailPoint[] {
  const lngScale = Math.cos((segment[0]![0] * Math.PI) / 180);
  const planePoints = segment.map((point) => ({ x: point[1] * lngScale, y: point[0], point }));
  // `simplify` returns a subset of the objects that it receives.
  const keptPoints = simplify(planePoints, toleranceM / METRES_PER_DEGREE) as typeof planePoints;
  return keptPoints.map(({ point }) => point);
}

export function buildChunkSegments(track: TrackPoint[]): TrailPoint[][] {
  const points = removeOutliers(track).map(({ lat, lng, timeMs }): TrailPoint => [
    roundDegrees(lat),
    roundDegrees(lng),
    timeMs,
  ]);
  return splitTrack(points, isGap).map((segment) => simplifySegment(segment, TOLERANCE_M));
}

function limitPointCount(segments: TrailPoint[][], toleranceM: number): TrailPoint[][] {
  const pointCount = segments.reduce((sum, segment) => sum + segment.length, 0);
  if (pointCount <= MAX_TRAIL_POINT_COUNT || toleranceM > MAX_TOLERANCE_M) return segments;
  return limitPointCount(
    segments.map((segment) => simplifySegment(segment, toleranceM)),
    toleranceM * 3,
  );
}

/** Joins the segments of a member's chunks. All but the latest two lose detail on a long trail. */
export function encodeTrail(segments: TrailPoint[][]): string[] {
  const limitedSegments = [
    ...limitPointCount(segments.slice(0, -2), TOLERANCE_M * 3),
    ...segments.slice(-2),
  ];
  return splitTrack(limitedSegments, (from, to) => isGap(from.at(-1)!, to[0]!)).map((run) =>
    encodePolyline(run.flat().map(toCoordinates)),
  );
}

import { calculateDistanceM, interpolatePoint, type Coordinates } from '../geo/index.ts';
import { removeOutliers, splitTrack, type TrackPoint } from '../locations/index.ts';

/** In metres per second. */
const MIN_MOVING_SPEED = 0.2;
const MIN_REST_DURATION_MS = 3 * 60_000;
const MIN_REST_RADIUS_M = 10;
const REST_RADIUS_PER_ACCURACY = 1.5;
/** A longer step between two pings is a pause in the recording. */
const MAX_STEP_DURATION_MS = 10 * 60_000;
const MAX_JOINED_PAUSE_DISTANCE_M = 500;

interface Cluster {
  center: Coordinates;
  points: TrackPoint[];
}

function calculateSpeed(from: TrackPoint, to: TrackPoint): number {
  return calculateDistanceM(from, to) / ((to.timeMs - from.timeMs) / 1000);
}

function isPause(from: TrackPoint, to: TrackPoint): boolean {
  return to.timeMs - from.timeMs > MAX_STEP_DURATION_MS;
}

export function isMovingStep([from, to]: [TrackPoint, TrackPoint]): boolean {
  return !isPause(from, to) && calculateSpeed(from, to) >= MIN_MOVING_SPEED;
}

/** Groups consecutive points that are within their position error of the group's mean. */
function clusterPoints(points: TrackPoint[]): Cluster[] {
  const clusters: Cluster[] = [];
  for (const point of points) {
    const cluster = clusters.at(-1);
    const radiusM = Math.max(MIN_REST_RADIUS_M, point.accuracyM * REST_RADIUS_PER_ACCURACY);
    if (cluster && calculateDistanceM(cluster.center, point) <= radiusM) {
      cluster.points.push(point);
      cluster.center = interpolatePoint(cluster.center, point, 1 / cluster.points.length);
    } else {
      clusters.push({ center: point, points: [point] });
    }
  }
  return clusters;
}

/** Reduces a rest to its start and end at one position. Any other cluster keeps its points. */
function collapseRest({ center: { lat, lng }, points }: Cluster): TrackPoint[] {
  const first = points[0]!;
  const last = points.at(-1)!;
  const isRest =
    last.timeMs - first.timeMs >= MIN_REST_DURATION_MS &&
    calculateSpeed(first, last) < MIN_MOVING_SPEED;
  return isRest ? [first, last].map((point) => ({ ...point, lat, lng })) : points;
}

/** Removes outliers and stationary jitter. `points` are in time order. */
export function cleanTrack(points: TrackPoint[]): TrackPoint[] {
  return clusterPoints(removeOutliers(points)).flatMap(collapseRest);
}

/** Splits `points` where the member travelled during a pause in the recording. */
export function splitAtGaps(points: TrackPoint[]): TrackPoint[][] {
  return splitTrack(
    points,
    (from, to) => isPause(from, to) && calculateDistanceM(from, to) > MAX_JOINED_PAUSE_DISTANCE_M,
  );
}

import type { Ping } from '../../db/tables/locations.ts';
import { calculateDistanceM } from '../geo/index.ts';

const MAX_ACCURACY_M = 200;
/** Speeds in metres per second, above which an out-and-back step is a position error. */
const SPIKE_SPEEDS = { walk: 8, drive: 60 };
const MIN_SPIKE_DISTANCE_M = 50;
/** Above a high-speed train, in either mode: people forget to switch it. */
const MAX_GROUND_SPEED = 110;
const MIN_RUN_LENGTH = 4;

export interface TrackPoint extends Pick<Ping, 'lat' | 'lng' | 'accuracyM' | 'altitudeM' | 'mode'> {
  timeMs: number;
}

export function isAccurate({ accuracyM }: { accuracyM: number }): boolean {
  return accuracyM <= MAX_ACCURACY_M;
}

/** Splits `points` between each pair for which `isBreak` is true. */
export function splitTrack<Point>(
  points: Point[],
  isBreak: (from: Point, to: Point) => boolean,
): Point[][] {
  const runs: Point[][] = [];
  points.forEach((point, index) => {
    if (index === 0 || isBreak(points[index - 1]!, point)) runs.push([point]);
    else runs.at(-1)!.push(point);
  });
  return runs;
}

function isFasterThan(from: TrackPoint, to: TrackPoint, speed: number): boolean {
  const maxDistanceM = (speed * (to.timeMs - from.timeMs)) / 1000;
  return calculateDistanceM(from, to) > Math.max(maxDistanceM, MIN_SPIKE_DISTANCE_M);
}

function isSpike(point: TrackPoint, previous?: TrackPoint, next?: TrackPoint): boolean {
  if (!previous || !next) return false;
  const speed = SPIKE_SPEEDS[point.mode];
  if (!isFasterThan(previous, point, speed) || !isFasterThan(point, next, speed)) return false;
  const detourM = calculateDistanceM(previous, point) + calculateDistanceM(point, next);
  return detourM > 4 * calculateDistanceM(previous, next);
}

/**
 * Removes inaccurate points, single spikes, and short runs that the rest of the track cannot reach
 * at ground speed. `points` are in time order.
 */
export function removeOutliers<Point extends TrackPoint>(points: Point[]): Point[] {
  const smoothPoints = points
    .filter(isAccurate)
    .filter((point, index, track) => !isSpike(point, track[index - 1], track[index + 1]));
  const runs = splitTrack(smoothPoints, (from, to) => isFasterThan(from, to, MAX_GROUND_SPEED));
  if (runs.length === 1) return smoothPoints;
  const longRuns = runs.filter((run) => run.length >= MIN_RUN_LENGTH);
  return longRuns.length > 0 ? longRuns.flat() : smoothPoints;
}

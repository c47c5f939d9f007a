import { encodePolyline, interpolatePoint, listSegments, type Coordinates } from '../geo/index.ts';
import type { MemberTrack, TrackPoint } from '../locations/index.ts';
import { cleanTrack, isMovingStep, splitAtGaps } from './movement.ts';
import type { ReplaySegment, TripReplay } from './schemas.ts';

/** A longer period in which no member moves has no frames. */
const MAX_IDLE_DURATION_S = 15 * 60;
const MIN_FRAME_INTERVAL_S = 10;
const TARGET_FRAME_COUNT = 2000;
/** Over all members, so that a large group gets fewer frames and a response of the same size. */
const TARGET_POSITION_COUNT = 40_000;

interface Period {
  startS: number;
  endS: number;
}

/** What the replay needs of a track. Its size does not grow with the number of pings. */
interface ReducedTrack {
  userId: string;
  activePeriods: Period[];
  segments: TrackPoint[][];
}

/** Joins the periods that overlap or are at most `MAX_IDLE_DURATION_S` apart. */
function mergePeriods(periods: Period[]): Period[] {
  const mergedPeriods: Period[] = [];
  for (const { startS, endS } of periods.toSorted(
    (first, second) => first.startS - second.startS,
  )) {
    const lastPeriod = mergedPeriods.at(-1);
    if (lastPeriod && startS - lastPeriod.endS <= MAX_IDLE_DURATION_S) {
      lastPeriod.endS = Math.max(lastPeriod.endS, endS);
    } else {
      mergedPeriods.push({ startS, endS });
    }
  }
  return mergedPeriods;
}

function sumDurationsS(periods: Period[]): number {
  return periods.reduce((sum, { startS, endS }) => sum + endS - startS, 0);
}

/** Drops each point whose removal leaves a step of at most `maxStepMs`. */
function downsampleSegment(points: TrackPoint[], maxStepMs: number): TrackPoint[] {
  let keptTimeMs = -Infinity;
  return points.filter(({ timeMs }, index) => {
    const isKept = (points[index + 1]?.timeMs ?? Infinity) - keptTimeMs > maxStepMs;
    if (isKept) keptTimeMs = timeMs;
    return isKept;
  });
}

/** No frame interval is shorter than the one that this track would have by itself. */
export function reduceTrack({ userId, points }: MemberTrack): ReducedTrack {
  const cleanPoints = cleanTrack(points);
  const activePeriods = mergePeriods(
    listSegments(cleanPoints)
      .filter(isMovingStep)
      .map(([from, to]) => ({
        startS: Math.ceil(from.timeMs / 1000),
        endS: Math.ceil(to.timeMs / 1000),
      })),
  );
  const frameIntervalMs = (1000 * sumDurationsS(activePeriods)) / TARGET_FRAME_COUNT;
  const segments = splitAtGaps(cleanPoints).map((segment) =>
    downsampleSegment(segment, frameIntervalMs),
  );
  return { userId, activePeriods, segments };
}

function listFrameTimesS(periods: Period[], targetFrameCount: number): number[] {
  const durationS = sumDurationsS(periods);
  const intervalS = Math.max(MIN_FRAME_INTERVAL_S, Math.ceil(durationS / targetFrameCount));
  return periods.flatMap(({ startS, endS }) =>
    Array.from({ length: Math.ceil((endS - startS) / intervalS) + 1 }, (_, index) =>
      Math.min(startS + index * intervalS, endS),
    ),
  );
}

/** Samples from the first frame after the start of `points` to the first frame after their end. */
function sampleSegment(points: TrackPoint[], frameTimesS: number[]): ReplaySegment | [] {
  const startFrame = frameTimesS.findIndex((timeS) => timeS * 1000 >= points[0]!.timeMs);
  if (startFrame === -1) return [];

  const positions: Coordinates[] = [];
  let pointIndex = 0;
  for (const timeS of frameTimesS.slice(startFrame)) {
    const timeMs = timeS * 1000;
    while ((points[pointIndex + 1]?.timeMs ?? Infinity) <= timeMs) pointIndex += 1;
    const from = points[pointIndex]!;
    const to = points[pointIndex + 1];
    if (!to) {
      positions.push(from);
      break;
    }
    positions.push(interpolatePoint(from, to, (timeMs - from.timeMs) / (to.timeMs - from.timeMs)));
  }
  return { startFrame, polyline: encodePolyline(positions) };
}

/** Samples every track at the same instants. */
export function buildReplay(reducedTracks: ReducedTrack[]): TripReplay {
  const frameTimesS = listFrameTimesS(
    mergePeriods(reducedTracks.flatMap(({ activePeriods }) => activePeriods)),
    Math.min(TARGET_FRAME_COUNT, TARGET_POSITION_COUNT / reducedTracks.length),
  );
  const tracks = reducedTracks
    .map(({ userId, segments }) => ({
      userId,
      segments: segments.flatMap((segment) => sampleSegment(segment, frameTimesS)),
    }))
    .filter(({ segments }) => segments.length > 0);
  return { frameTimesS, tracks };
}

import { encodePolyline, interpolatePoint, listSegments, type Coordinates } from '../geo/index.ts';
import type { TrackPoint } from '../locations/index.ts';
import { isMovingStep, splitAtGaps, type MemberTrack } from './movement.ts';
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

function listActivePeriods(tracks: MemberTrack[]): Period[] {
  const steps = tracks
    .flatMap(({ points }) => listSegments(points).filter(isMovingStep))
    .map(([from, to]) => ({
      startS: Math.ceil(from.timeMs / 1000),
      endS: Math.ceil(to.timeMs / 1000),
    }))
    .sort((first, second) => first.startS - second.startS);

  const periods: Period[] = [];
  for (const step of steps) {
    const period = periods.at(-1);
    if (period && step.startS - period.endS <= MAX_IDLE_DURATION_S) {
      period.endS = Math.max(period.endS, step.endS);
    } else {
      periods.push(step);
    }
  }
  return periods;
}

function listFrameTimesS(periods: Period[], targetFrameCount: number): number[] {
  const durationS = periods.reduce((sum, { startS, endS }) => sum + endS - startS, 0);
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
export function buildReplay(memberTracks: MemberTrack[]): TripReplay {
  const recordedTracks = memberTracks.filter(({ points }) => points.length > 0);
  const frameTimesS = listFrameTimesS(
    listActivePeriods(recordedTracks),
    Math.min(TARGET_FRAME_COUNT, TARGET_POSITION_COUNT / recordedTracks.length),
  );
  const tracks = recordedTracks
    .map(({ userId, points }) => ({
      userId,
      segments: splitAtGaps(points).flatMap((segment) => sampleSegment(segment, frameTimesS)),
    }))
    .filter(({ segments }) => segments.length > 0);
  return { frameTimesS, tracks };
}

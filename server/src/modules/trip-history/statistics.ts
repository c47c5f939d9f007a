import { calculateDistanceM, listSegments } from '../geo/index.ts';
import type { TrackPoint } from '../locations/index.ts';
import { isMovingStep } from './movement.ts';
import type { TrackStatistics } from './schemas.ts';

/** A smaller change of altitude is within the noise of GPS. */
const MIN_ALTITUDE_CHANGE_M = 10;

/** A median filter with a window of three. */
function removeAltitudeSpikes(altitudesM: number[]): number[] {
  return altitudesM.map((altitudeM, index) => {
    const previousM = altitudesM[index - 1] ?? altitudeM;
    const nextM = altitudesM[index + 1] ?? altitudeM;
    return Math.max(Math.min(previousM, nextM), Math.min(Math.max(previousM, nextM), altitudeM));
  });
}

function calculateAscentM(points: TrackPoint[]): number | null {
  const altitudesM = removeAltitudeSpikes(
    points.map(({ altitudeM }) => altitudeM).filter((altitudeM) => altitudeM !== null),
  );
  let [referenceM] = altitudesM;
  if (referenceM === undefined) return null;

  let ascentM = 0;
  for (const altitudeM of altitudesM) {
    if (Math.abs(altitudeM - referenceM) < MIN_ALTITUDE_CHANGE_M) continue;
    ascentM += Math.max(0, altitudeM - referenceM);
    referenceM = altitudeM;
  }
  return Math.round(ascentM);
}

/** `points` is the result of `cleanTrack`. */
export function calculateStatistics(points: TrackPoint[]): TrackStatistics {
  const steps = listSegments(points);
  const distanceM = steps.reduce((sum, [from, to]) => sum + calculateDistanceM(from, to), 0);
  const movingTimeMs = steps
    .filter(isMovingStep)
    .reduce((sum, [from, to]) => sum + to.timeMs - from.timeMs, 0);
  return {
    distanceM: Math.round(distanceM),
    movingTimeS: Math.round(movingTimeMs / 1000),
    ascentM: calculateAscentM(points),
  };
}

import { calculateDistanceM, interpolatePoint, type Coordinates } from '../geometry.ts';

export const LAND_MASK_FILE_NAME = 'land-mask.json.br';
export const LAND_CELLS_PER_DEGREE = 50;
const SAMPLE_SPACING_M = 1000;
/** The coastline is coarse, so a shorter crossing is taken to be a harbour or a bridge. */
const MAX_WATER_LENGTH_M = 5000;

/** For each row from the south pole, the ascending columns at which water and land alternate. */
export type LandMask = number[][];

function isOnLand(landMask: LandMask, { lat, lng }: Coordinates): boolean {
  const shoreColumns = landMask[Math.round((lat + 90) * LAND_CELLS_PER_DEGREE)] ?? [];
  // Binary search for the first shore east of the point.
  let low = 0;
  let high = shoreColumns.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (shoreColumns[middle]! > lng * LAND_CELLS_PER_DEGREE) high = middle;
    else low = middle + 1;
  }
  return low < shoreColumns.length && low % 2 === 1;
}

/** Whether the straight line between two points avoids seas, large lakes and glaciers. */
export function isOverland(landMask: LandMask, from: Coordinates, to: Coordinates): boolean {
  const distanceM = calculateDistanceM(from, to);
  if (distanceM <= MAX_WATER_LENGTH_M) return true;

  const stepCount = Math.ceil(distanceM / SAMPLE_SPACING_M);
  let waterSampleCount = 0;
  for (let step = 0; step <= stepCount; step++) {
    if (!isOnLand(landMask, interpolatePoint(from, to, step / stepCount))) waterSampleCount += 1;
  }
  return (distanceM * waterSampleCount) / (stepCount + 1) <= MAX_WATER_LENGTH_M;
}

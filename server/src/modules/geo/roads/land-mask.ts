import { calculateDistanceM, densifyLine, type Coordinates } from '../geometry.ts';

export const LAND_MASK_FILE_NAME = 'land-mask.json.br';
export const LAND_CELLS_PER_DEGREE = 50;
const SAMPLE_SPACING_M = 1000;
/** The coastline is coarse, so a shorter crossing is taken to be a harbour or a bridge. */
const MAX_WATER_LENGTH_M = 5000;

/** For each row from the south pole, the ascending columns at which water and land alternate. */
export type LandMask = number[][];

function isOnLand(landMask: LandMask, { lat, lng }: Coordinates): boolean {
  const shoreColumns = landMask[Math.round((lat + 90) * LAND_CELLS_PER_DEGREE)] ?? [];
  return shoreColumns.findIndex((column) => column > lng * LAND_CELLS_PER_DEGREE) % 2 === 1;
}

/** Whether the straight line between two points avoids seas, large lakes and glaciers. */
export function isOverland(landMask: LandMask, from: Coordinates, to: Coordinates): boolean {
  const distanceM = calculateDistanceM(from, to);
  if (distanceM <= MAX_WATER_LENGTH_M) return true;

  const samples = densifyLine([from, to], SAMPLE_SPACING_M);
  const waterSampleCount = samples.filter((point) => !isOnLand(landMask, point)).length;
  return (distanceM * waterSampleCount) / samples.length <= MAX_WATER_LENGTH_M;
}

/** MapLibre's width of the world at zoom 0, in points. */
export const WORLD_SIZE = 512;
export const RADIANS_PER_DEGREE = Math.PI / 180;

const MAX_MERCATOR_LAT = 85;

/** Web Mercator, from 0 at the north edge to 1 at the south edge. */
export function projectLat(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return 0.5 - Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function unprojectLat(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

import type { MapPoint } from '@/shared/device';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_TRUSTED_ACCURACY_M = 100;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

interface Offset {
  distanceM: number;
  /** Clockwise from north, from -180 to 180. */
  bearingDegrees: number;
  direction: (typeof COMPASS_POINTS)[number];
}

/** Whether a position is accurate enough to use without the server's outlier filter. */
export function isAccurateFix({ accuracyM }: { accuracyM: number }): boolean {
  return accuracyM <= MAX_TRUSTED_ACCURACY_M;
}

/** The great-circle distance and the initial compass direction. */
export function calculateOffset(from: MapPoint, to: MapPoint): Offset {
  const { sin, cos } = Math;
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const deltaLng = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = cos(toLat) * sin(deltaLng);
  const north = cos(fromLat) * sin(toLat) - sin(fromLat) * cos(toLat) * cos(deltaLng);
  const up = sin(fromLat) * sin(toLat) + cos(fromLat) * cos(toLat) * cos(deltaLng);
  const bearingDegrees = Math.atan2(east, north) / RADIANS_PER_DEGREE;
  return {
    bearingDegrees,
    distanceM: EARTH_RADIUS_M * Math.atan2(Math.hypot(east, north), up),
    direction: COMPASS_POINTS.at(Math.round(bearingDegrees / 45)) ?? 'n',
  };
}

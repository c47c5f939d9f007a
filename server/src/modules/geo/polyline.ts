import polyline from '@mapbox/polyline';

import type { Coordinates } from './geometry.ts';

/** Google's encoded polyline format, with 5 decimals. */
export function encodePolyline(line: Coordinates[]): string {
  return polyline.encode(line.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(encodedLine: string): Coordinates[] {
  return polyline.decode(encodedLine).map(([lat, lng]) => ({ lat, lng }));
}

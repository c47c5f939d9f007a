import simplify from 'simplify-js';

import type { Coordinates } from '../../src/modules/geo/geometry.ts';

export function simplifyLine(line: Coordinates[], toleranceDegrees: number): Coordinates[] {
  const points = line.map(({ lat, lng }) => ({ x: lng, y: lat }));
  return simplify(points, toleranceDegrees, true).map(({ x, y }) => ({ lat: y, lng: x }));
}

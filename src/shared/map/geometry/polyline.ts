import polyline from '@mapbox/polyline';

import type { MapPoint } from '../../device';

export function decodePolyline(encodedLine: string): MapPoint[] {
  return polyline.decode(encodedLine).map(([lat, lng]) => ({ lat, lng }));
}

import type { PlanLeg } from '@/shared/api';
import type { MapPoint } from '@/shared/device';
import { decodePolyline } from '@/shared/map';

interface RouteSegments {
  onRoad: MapPoint[][];
  /** Trails, straight lines, and the connections between a stop and the road network. */
  approximate: MapPoint[][];
}

export function splitRouteSegments(legs: PlanLeg[]): RouteSegments {
  const segments: RouteSegments = { onRoad: [], approximate: [] };
  for (const { mode, polyline } of legs) {
    const points = decodePolyline(polyline);
    if (mode === 'drive' && points.length > 3) {
      segments.onRoad.push(points.slice(1, -1));
      segments.approximate.push(points.slice(0, 2), points.slice(-2));
    } else {
      segments.approximate.push(points);
    }
  }
  return segments;
}

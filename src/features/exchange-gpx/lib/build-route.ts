import polyline from '@mapbox/polyline';

import { requestSchemas, type ImportedRoute } from '@/shared/api';
import type { MapPoint } from '@/shared/device';
import { i18n } from '@/shared/i18n';

import { GpxError } from './gpx-error';
import type { GpxContent } from './parse-gpx';

/** Keeps the request under the JSON limit. The server then simplifies the lines by shape. */
const MAX_POINT_COUNT = 50_000;

function requireMaxCount(items: unknown[], maxCount: number, errorCode: string): void {
  if (items.length > maxCount) {
    throw new GpxError(errorCode, `${items.length} items, expected at most ${maxCount}`, {
      maxCount,
    });
  }
}

function encodeLines(lines: MapPoint[][]): string[] {
  const stride = Math.ceil(lines.reduce((sum, line) => sum + line.length, 0) / MAX_POINT_COUNT);
  return lines.map((line) => {
    const points = line.filter((_, index) => index % stride === 0 || index === line.length - 1);
    return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
  });
}

export function buildRoute(
  { name, lines, waypoints }: GpxContent,
  fileName: string,
): ImportedRoute {
  requireMaxCount(lines, requestSchemas.setImportedRouteBodyPolylinesMax, 'gpx_too_many_lines');
  requireMaxCount(
    waypoints,
    requestSchemas.setImportedRouteBodyWaypointsMax,
    'gpx_too_many_waypoints',
  );

  return {
    name: (name ?? fileName).slice(0, requestSchemas.setImportedRouteBodyNameMax),
    polylines: encodeLines(lines),
    waypoints: waypoints.map((waypoint, index) => {
      const label = waypoint.name ?? i18n.t('history:gpx.waypoint', { number: index + 1 });
      return {
        lat: waypoint.lat,
        lng: waypoint.lng,
        label: label.slice(0, requestSchemas.setImportedRouteBodyWaypointsItemLabelMax),
      };
    }),
  };
}

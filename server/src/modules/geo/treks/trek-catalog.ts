import type { Place } from '../../../http/schemas.ts';
import { readCsv } from '../data-files.ts';

interface TrekWaypoint extends Place {
  /** The walking distance from the previous waypoint. 0 after the trailhead marks a rest day. */
  distanceM: number;
  endsDay: boolean;
}

export interface Trek {
  /** The first is the display name. */
  names: string[];
  /** Its days must not be merged, because they pace the ascent. */
  isHighAltitude: boolean;
  /** The first is the trailhead. */
  waypoints: TrekWaypoint[];
}

type TrekColumn = 'names' | 'isHighAltitude' | 'label' | 'lat' | 'lng' | 'distanceKm' | 'endsDay';

let cachedTreks: Trek[] | undefined;

/** The file has one row per waypoint. A row with `names` starts a trek. */
function readTreks(): Trek[] {
  const treks: Trek[] = [];
  for (const row of readCsv<TrekColumn>('treks.csv')) {
    if (row.names) {
      treks.push({
        names: row.names.split(';'),
        isHighAltitude: row.isHighAltitude === 'true',
        waypoints: [],
      });
    }
    treks.at(-1)!.waypoints.push({
      label: row.label,
      lat: Number(row.lat),
      lng: Number(row.lng),
      distanceM: Number(row.distanceKm) * 1000,
      endsDay: row.endsDay === 'true',
    });
  }
  return treks;
}

export function listTreks(): Trek[] {
  return (cachedTreks ??= readTreks());
}

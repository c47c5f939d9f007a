import { calculateDistanceM, listSegments, type Coordinates } from '../geometry.ts';
import { encodePolyline } from '../polyline.ts';
import { findDirections } from '../roads/directions.ts';
import type { Directions } from '../schemas.ts';
import { listTreks } from './trek-catalog.ts';

/** The typical ratio of a path's length to the straight line. */
const PATH_WINDING = 1.4;
const WALKING_SPEED_KMH = 3.2;
const HIGH_ALTITUDE_SPEED_KMH = 2.2;
/** A longer leg of a trek is a transfer by road. */
const MAX_WALK_DISTANCE_M = 45_000;
/** From a meetup that is farther from the trailhead, the group drives there. */
export const MIN_TRANSFER_DISTANCE_M = 3000;

type TrekDirections = Directions & { mode: 'drive' | 'walk' };

let cachedStages: Map<string, { distanceM: number; speedKmh: number }> | undefined;

/** Returns the catalogue's stages by the polyline between their ends. */
function getCatalogStages(): NonNullable<typeof cachedStages> {
  return (cachedStages ??= new Map(
    listTreks().flatMap(({ waypoints, isHighAltitude }) => {
      const speedKmh = isHighAltitude ? HIGH_ALTITUDE_SPEED_KMH : WALKING_SPEED_KMH;
      return listSegments(waypoints).map(
        (stage) => [encodePolyline(stage), { distanceM: stage[1].distanceM, speedKmh }] as const,
      );
    }),
  ));
}

/** The data has no trails, so the polyline is a straight line. */
export function estimateWalk(from: Coordinates, to: Coordinates): TrekDirections {
  const polyline = encodePolyline([from, to]);
  const { distanceM, speedKmh } = getCatalogStages().get(polyline) ?? {
    distanceM: Math.round(calculateDistanceM(from, to) * PATH_WINDING),
    speedKmh: WALKING_SPEED_KMH,
  };
  const durationS = Math.round((distanceM / 1000 / speedKmh) * 3600);
  return { mode: 'walk', distanceM, durationS, polyline, hasFerry: false };
}

/** Returns a walk, or a drive if the points are too far apart to walk in a day. */
export function findTrekDirections(from: Coordinates, to: Coordinates): TrekDirections | undefined {
  const walk = estimateWalk(from, to);
  if (walk.distanceM <= MAX_WALK_DISTANCE_M) return walk;
  const drive = findDirections(from, to);
  return drive && { ...drive, mode: 'drive' };
}

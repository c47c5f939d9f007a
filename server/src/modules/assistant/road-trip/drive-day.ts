import type { Place } from '../../../http/schemas.ts';
import {
  findRoute,
  isWithinDistance,
  listSegments,
  type Coordinates,
  type Route,
} from '../../geo/index.ts';

/** Two stops closer than this count as the same place. */
const SAME_PLACE_DISTANCE_M = 6000;

export type DriveStop = Place & { isSight?: boolean };

export interface DriveDay {
  purpose: 'travel' | 'dayTrip' | 'excursion' | 'afternoonExcursion' | 'rest' | 'homeward';
  /** From where the day starts to where it ends. */
  stops: DriveStop[];
  routes: Route[];
}

export function createRestDay(base: Place): DriveDay {
  return { purpose: 'rest', stops: [base], routes: [] };
}

/** Returns undefined unless a road joins each stop to the next. */
export function findRoutes(stops: Coordinates[]): Route[] | undefined {
  const routes = listSegments(stops).map(([from, to]) => findRoute(from, to));
  return routes.every((route) => route !== undefined) ? routes : undefined;
}

export function sumHours(routes: Route[]): number {
  return routes.reduce((sum, route) => sum + route.durationS, 0) / 3600;
}

export function isSamePlace(first: Coordinates, second: Coordinates): boolean {
  return isWithinDistance(first, second, SAME_PLACE_DISTANCE_M);
}

export function isVisited(place: Coordinates, visitedPlaces: Coordinates[]): boolean {
  return visitedPlaces.some((visited) => isSamePlace(place, visited));
}

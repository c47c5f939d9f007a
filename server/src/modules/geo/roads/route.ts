import {
  calculateDistanceM,
  interpolatePoint,
  listSegments,
  type Coordinates,
} from '../geometry.ts';
import { encodePolyline } from '../polyline.ts';
import type { Directions } from '../schemas.ts';
import { estimateTravelCost, type RoadAttributes, type TravelCost } from './travel-model.ts';

/** `distanceM` and `durationS` count from the start of the route. */
export interface RoutePoint extends Coordinates, TravelCost {
  /** Whether the segment that ends here is a ferry crossing. */
  isFerry: boolean;
}

export interface Route extends TravelCost {
  /** At least two. */
  points: RoutePoint[];
}

export interface RouteSection {
  road: RoadAttributes;
  line: Coordinates[];
}

function createRoute(points: RoutePoint[]): Route {
  const { distanceM, durationS } = points.at(-1)!;
  return { distanceM: Math.round(distanceM), durationS: Math.round(durationS), points };
}

export function buildRoute(sections: RouteSection[]): Route {
  const start = sections[0]!.line[0]!;
  const points = [{ lat: start.lat, lng: start.lng, distanceM: 0, durationS: 0, isFerry: false }];
  for (const { road, line } of sections) {
    for (const [from, to] of listSegments(line)) {
      const previous = points.at(-1)!;
      const cost = estimateTravelCost(calculateDistanceM(from, to), road);
      points.push({
        lat: to.lat,
        lng: to.lng,
        distanceM: previous.distanceM + cost.distanceM,
        durationS: previous.durationS + cost.durationS,
        isFerry: road.roadClass === 'ferry',
      });
    }
  }
  return createRoute(points);
}

/** Returns the position after `durationS` of driving. */
export function getRoutePoint({ points }: Route, durationS: number): RoutePoint {
  const endIndex = points.findIndex((point) => point.durationS > durationS);
  const start = points[endIndex - 1];
  const end = points[endIndex];
  if (!start || !end) return end ?? points.at(-1)!;

  const fraction = (durationS - start.durationS) / (end.durationS - start.durationS);
  const distanceM = start.distanceM + (end.distanceM - start.distanceM) * fraction;
  return { ...interpolatePoint(start, end, fraction), distanceM, durationS, isFerry: end.isFerry };
}

export function toDirections({ distanceM, durationS, points }: Route): Directions {
  const hasFerry = points.some((point) => point.isFerry);
  return { distanceM, durationS, polyline: encodePolyline(points), hasFerry };
}

/** Concatenates routes, each of which starts where the previous one ends. */
export function joinRoutes(routes: Route[]): Route {
  return routes.reduce((joined, route) =>
    createRoute([
      ...joined.points,
      ...route.points.map((point) => ({
        ...point,
        distanceM: joined.distanceM + point.distanceM,
        durationS: joined.durationS + point.durationS,
      })),
    ]),
  );
}

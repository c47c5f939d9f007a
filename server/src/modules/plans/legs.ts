import type { EventRow } from '../../db/tables/events.ts';
import type { PlanLeg } from '../../db/tables/plans.ts';
import {
  calculateDistanceM,
  encodePolyline,
  findDirections,
  findTrekDirections,
  type Coordinates,
} from '../geo/index.ts';

function findLeg(
  eventType: EventRow['type'],
  from: Coordinates,
  to: Coordinates,
): PlanLeg | undefined {
  if (eventType === 'trek') return findTrekDirections(from, to);
  const directions = findDirections(from, to);
  return directions && { ...directions, mode: 'drive' };
}

function buildDirectLeg(from: Coordinates, to: Coordinates): PlanLeg {
  return {
    mode: 'direct',
    distanceM: Math.round(calculateDistanceM(from, to)),
    durationS: null,
    polyline: encodePolyline([from, to]),
    hasFerry: false,
  };
}

export function buildLegs(eventType: EventRow['type'], stops: Coordinates[]): PlanLeg[] {
  return stops.slice(1).map((to, index) => {
    const from = stops[index]!;
    return findLeg(eventType, from, to) ?? buildDirectLeg(from, to);
  });
}

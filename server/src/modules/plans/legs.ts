import type { EventRow } from '../../db/tables/events.ts';
import type { PlanLeg } from '../../db/tables/plans.ts';
import {
  calculateDistanceM,
  encodePolyline,
  findDirections,
  findTrekDirections,
  MIN_TRANSFER_DISTANCE_M,
  type Coordinates,
} from '../geo/index.ts';
import type { PlanInput } from './schemas.ts';

type Stop = PlanInput['days'][number]['stops'][number];

function isTransfer(from: Stop, to: Stop): boolean {
  return (
    from.kind === 'meetup' &&
    to.kind === 'start' &&
    calculateDistanceM(from, to) > MIN_TRANSFER_DISTANCE_M
  );
}

function findLeg(eventType: EventRow['type'], from: Stop, to: Stop): PlanLeg | undefined {
  if (eventType === 'trek' && !isTransfer(from, to)) return findTrekDirections(from, to);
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

export function buildLegs(eventType: EventRow['type'], stops: Stop[]): PlanLeg[] {
  return stops.slice(1).map((to, index) => {
    const from = stops[index]!;
    return findLeg(eventType, from, to) ?? buildDirectLeg(from, to);
  });
}

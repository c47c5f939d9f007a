import { ValidationError } from '../../../http/errors.ts';
import type { Coordinates } from '../geometry.ts';
import type { Directions } from '../schemas.ts';
import { findRoute } from './find-route.ts';
import { toDirections } from './route.ts';

/** Returns undefined if no road or ferry joins the points. */
export function findDirections(
  origin: Coordinates,
  destination: Coordinates,
): Directions | undefined {
  const route = findRoute(origin, destination);
  return route && toDirections(route);
}

export function getDirections(origin: Coordinates, destination: Coordinates): Directions {
  const directions = findDirections(origin, destination);
  if (!directions) throw new ValidationError('no_road', 'no road joins origin and destination');
  return directions;
}

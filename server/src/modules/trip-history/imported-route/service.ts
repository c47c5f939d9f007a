import type { ServerContext } from '../../../context.ts';
import { ValidationError } from '../../../http/errors.ts';
import { emitEventUpdate, requireOrganiser, requireParticipant } from '../../access/index.ts';
import {
  decodePolyline,
  encodePolyline,
  simplifyLines,
  type Coordinates,
} from '../../geo/index.ts';
import { deleteRoute, findRoute, upsertRoute } from './repository.ts';
import type { ImportedRoute, ImportedRouteResult } from './schemas.ts';

const MAX_INPUT_POINT_COUNT = 60_000;
const MAX_STORED_POINT_COUNT = 10_000;

function parseLines(polylines: string[]): Coordinates[][] {
  const lines = polylines.map(decodePolyline);
  const points = lines.flat();
  if (points.length > MAX_INPUT_POINT_COUNT) {
    throw new ValidationError(
      'invalid_route',
      `polylines have ${points.length} points, expected at most ${MAX_INPUT_POINT_COUNT}`,
    );
  }
  const isInRange = points.every(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180);
  if (!isInRange || lines.some((line) => line.length < 2)) {
    throw new ValidationError(
      'invalid_route',
      'each polyline needs at least 2 points, all with valid coordinates',
    );
  }
  return lines;
}

export async function getImportedRoute(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<ImportedRouteResult> {
  await requireParticipant(context, eventId, userId);
  return { route: await findRoute(context.db, eventId) };
}

export async function setImportedRoute(
  context: ServerContext,
  userId: string,
  eventId: string,
  input: ImportedRoute,
): Promise<ImportedRouteResult> {
  await requireOrganiser(context, eventId, userId, 'editEvent');
  if (input.polylines.length === 0 && input.waypoints.length === 0) {
    throw new ValidationError('invalid_route', 'polylines and waypoints are both empty');
  }
  const lines = simplifyLines(parseLines(input.polylines), MAX_STORED_POINT_COUNT);
  const route = { ...input, polylines: lines.map(encodePolyline) };
  await upsertRoute(context.db, eventId, route);
  emitEventUpdate(context, eventId, 'event');
  return { route };
}

export async function deleteImportedRoute(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<void> {
  await requireOrganiser(context, eventId, userId, 'editEvent');
  await deleteRoute(context.db, eventId);
  emitEventUpdate(context, eventId, 'event');
}

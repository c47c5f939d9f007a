import type { ServerContext } from '../../../context.ts';
import { getFirstRow } from '../../../db/queries.ts';
import { calculateDistanceM, type Coordinates } from '../geometry.ts';
import { listNearestTowns, type Town } from './town-repository.ts';

const CANDIDATE_COUNT = 20;

export async function getNearestTown(
  { db }: ServerContext,
  point: Coordinates,
): Promise<Town & { distanceM: number }> {
  const towns = await listNearestTowns(db, point, CANDIDATE_COUNT);
  return getFirstRow(
    towns
      .map((town) => ({ ...town, distanceM: Math.round(calculateDistanceM(point, town)) }))
      .sort((first, second) => first.distanceM - second.distanceM),
  );
}

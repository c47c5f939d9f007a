import type { ServerContext } from '../../../context.ts';
import type { Place } from '../../../http/schemas.ts';
import {
  calculateDistanceM,
  getBoundingBox,
  interpolatePoint,
  listTowns,
  type Landscape,
} from '../../geo/index.ts';
import { buildCandidates, sortByScore } from '../places/appeal.ts';
import { findRoutes, isVisited } from './drive-day.ts';

const VIA_FRACTIONS = [0.25, 0.5, 0.75];
/** The search radius around each point, as a fraction of the straight distance. */
const RADIUS_FRACTION = 0.16;
const TOWN_COUNT = 20;
/** The appeal that a town at the edge of the search radius loses. */
const EDGE_PENALTY = 4;

/** Lists towns that keep a drive in `landscape`, for "along the coast". */
export async function listScenicVias(
  context: ServerContext,
  origin: Place,
  destination: Place,
  landscape: Landscape,
): Promise<Place[]> {
  const radiusM = RADIUS_FRACTION * calculateDistanceM(origin, destination);
  const vias: Place[] = [];
  for (const fraction of VIA_FRACTIONS) {
    const point = interpolatePoint(origin, destination, fraction);
    const filter = { box: getBoundingBox(point, radiusM), landscape };
    const [town] = sortByScore(
      await buildCandidates(context, await listTowns(context.db, filter, TOWN_COUNT)),
      (other) => other.appeal - (EDGE_PENALTY * calculateDistanceM(point, other)) / radiusM,
    );
    if (town && !isVisited(town, [origin, ...vias, destination]) && findRoutes([origin, town]))
      vias.push(town);
  }
  return sortByScore(vias, (via) => -calculateDistanceM(origin, via));
}

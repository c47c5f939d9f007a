import type { ServerContext } from '../../../context.ts';
import type { Place } from '../../../http/schemas.ts';
import {
  getRoutePoint,
  isWithinDistance,
  listTownsAround,
  projectOntoLine,
  type Route,
} from '../../geo/index.ts';
import { buildCandidates, isOvernightTown } from '../places/appeal.ts';

const SAMPLE_SPACING_M = 18_000;
const MAX_SAMPLE_COUNT = 150;
const TOWNS_PER_SAMPLE = 3;
const MAX_HIGHLIGHT_OFFSET_M = 30_000;

/** A place beside a route. */
export interface CorridorStop extends Place {
  appeal: number;
  /** Worth a visit of its own, and not only a break. */
  isSight: boolean;
  isOvernightTown?: boolean;
  /** The driving time from the start of the route to the point nearest to the place. */
  routeHours: number;
  offsetM: number;
}

export async function listCorridorStops(
  context: ServerContext,
  route: Route,
): Promise<CorridorStop[]> {
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, Math.ceil(route.distanceM / SAMPLE_SPACING_M));
  const samples = Array.from({ length: sampleCount }, (_, index) =>
    getRoutePoint(route, (route.durationS * (index + 0.5)) / sampleCount),
  );
  const radiusM = (0.65 * route.distanceM) / sampleCount;
  const candidates = await buildCandidates(
    context,
    await listTownsAround(context.db, samples, radiusM, TOWNS_PER_SAMPLE),
    ({ town }) =>
      isWithinDistance(route.points[0]!, town, route.distanceM) &&
      samples.some((sample) => isWithinDistance(sample, town, MAX_HIGHLIGHT_OFFSET_M)),
  );

  return candidates.map((candidate) => {
    const { offset, distanceM } = projectOntoLine(candidate, route.points);
    const startS = route.points[Math.floor(offset)]!.durationS;
    const endS = route.points[Math.ceil(offset)]!.durationS;
    const routeHours = (startS + (endS - startS) * (offset % 1)) / 3600;
    return {
      ...candidate,
      isSight: candidate.highlight !== undefined,
      isOvernightTown: isOvernightTown(candidate),
      routeHours,
      offsetM: distanceM,
    };
  });
}

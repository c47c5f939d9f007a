import type { ServerContext } from '../../../context.ts';
import type { Place } from '../../../http/schemas.ts';
import {
  getBoundingBox,
  isWithinDistance,
  listTowns,
  listTownsAround,
  type Town,
} from '../../geo/index.ts';
import { buildCandidates, isCity, type Candidate } from '../places/appeal.ts';
import {
  calculateBorderPenalty,
  calculateLandscapeFit,
  LANDSCAPE_WEIGHT,
} from '../places/rank-destinations.ts';
import type { Targets } from '../places/resolve-targets.ts';

export const MAX_STAY_DAY_HOURS = 5;
export const LONG_TOUR_DAY_COUNT = 8;

const NEARBY_RADIUS_M = 110_000;
const TOUR_RADIUS_M_PER_DAY = 25_000;
const MAX_TOUR_RADIUS_M = 450_000;
/** Further away, only highlights and the region's towns are candidates. */
const MAX_QUERY_RADIUS_M = 210_000;
const TOUR_CITY_COUNT = 10;
const NEARBY_TOWN_COUNT = 80;
const REGION_BONUS = 2.5;
const TOURING_REGION_BONUS = 1;
/** Around a city, the towns within this distance are mostly where its commuters live. */
const COMMUTER_RADIUS_M = 30_000;

/** The days between the way out and the way home. */
export interface Stay {
  base: Place;
  /** Undefined for a one-way trip. */
  home?: Place;
  dayCount: number;
  targets: Targets;
  /** Whether the nights move from town to town. */
  isTour: boolean;
  /** How many of the days for the way home are not needed from `place`. Negative if too few. */
  countSpareReturnDays(place: Place): number;
}

/** `baseTown` is the town nearest to the stay's `base`. */
export async function listStayCandidates(
  context: ServerContext,
  { base, dayCount, targets, isTour }: Stay,
  baseTown: Town,
): Promise<Candidate[]> {
  const radiusM = Math.min(
    MAX_TOUR_RADIUS_M,
    NEARBY_RADIUS_M + (isTour ? TOUR_RADIUS_M_PER_DAY * dayCount : 0),
  );
  const regionTowns = targets.region?.towns ?? [];
  const queryRadiusM = Math.min(MAX_QUERY_RADIUS_M, 0.7 * radiusM);
  const cities =
    dayCount >= LONG_TOUR_DAY_COUNT
      ? await listTownsAround(context.db, [base], queryRadiusM, TOUR_CITY_COUNT)
      : [];
  const towns = await listTowns(
    context.db,
    { box: getBoundingBox(base, queryRadiusM) },
    NEARBY_TOWN_COUNT,
  );
  const candidates = await buildCandidates(
    context,
    [...towns, ...cities, ...regionTowns],
    ({ town }) => isWithinDistance(base, town, radiusM),
  );
  const baseRegion = candidates.find(({ id }) => id === baseTown.id)?.highlight?.region;
  const isCommuterTown = (town: Candidate): boolean =>
    isCity(baseTown) && !town.highlight && isWithinDistance(base, town, COMMUTER_RADIUS_M);
  return candidates
    .filter((candidate) => !isCommuterTown(candidate))
    .map((candidate) => ({
      ...candidate,
      isSight: true,
      appeal:
        candidate.appeal +
        LANDSCAPE_WEIGHT * calculateLandscapeFit(candidate, targets.landscape) +
        (regionTowns.some(({ id }) => id === candidate.id) ? REGION_BONUS : 0) +
        (baseRegion && candidate.highlight?.region === baseRegion ? TOURING_REGION_BONUS : 0) -
        2 * calculateBorderPenalty(baseTown, candidate),
    }));
}

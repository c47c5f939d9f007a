import type { ServerContext } from '../../../context.ts';
import {
  calculateDistanceM,
  createRouteFinder,
  getBoundingBox,
  isWithinDistance,
  listTowns,
  type Coordinates,
  type Landscape,
  type Town,
} from '../../geo/index.ts';
import { buildCandidates, sortByScore, type Candidate } from './appeal.ts';
import type { Targets } from './resolve-targets.ts';

/** Straight-line speeds: the first bounds the search, and the second ranks before any routing. */
const MAX_STRAIGHT_SPEED_KMH = 85;
const TYPICAL_STRAIGHT_SPEED_KMH = 60;
/** The radius for towns that are scored from their attributes. Highlights have no such limit. */
const MAX_QUERY_RADIUS_M = 450_000;
const QUERIED_TOWN_COUNT = 80;
const ROUTED_CANDIDATE_COUNT = 16;
const MIN_ROUTED_SEPARATION_M = 25_000;
const MIN_ALTERNATIVE_SEPARATION_M = 70_000;
const MIN_ORIGIN_DISTANCE_M = 25_000;
/** An alternative scores at most this much less than the best destination. */
const MAX_SCORE_GAP = 4;
const MAX_DESTINATION_COUNT = 5;
/** The appeal that a perfect fit with the requested landscape adds. */
export const LANDSCAPE_WEIGHT = 5;
const CONTROLLED_BORDER_COUNTRY_CODES = ['BY', 'RU', 'TR', 'UA'];

export interface Reach {
  idealHours: number;
  maxHours: number;
}

export type Origin = Coordinates & Pick<Town, 'countryCode' | 'timezone'>;
export type RankedDestination = Candidate & { driveHours: number };

async function listCandidates(
  context: ServerContext,
  origin: Origin,
  { region, landscape }: Partial<Targets>,
  radiusM: number,
): Promise<Candidate[]> {
  if (region) return buildCandidates(context, region.towns);
  const box = getBoundingBox(origin, Math.min(radiusM, MAX_QUERY_RADIUS_M));
  return buildCandidates(
    context,
    await listTowns(context.db, { box, landscape }, QUERIED_TOWN_COUNT),
    (highlight) =>
      (!landscape || highlight.region.landscapes.includes(landscape)) &&
      isWithinDistance(origin, highlight.town, radiusM),
  );
}

/** How well `candidate` shows `landscape`, from 0 to 1. */
export function calculateLandscapeFit(
  candidate: Candidate,
  landscape: Landscape | undefined,
): number {
  const getProximity = (distanceKm: number | null): number =>
    Math.max(0, 1 - (distanceKm ?? Infinity) / 20);
  const fitByLandscape: Record<Landscape, number> = {
    mountains: Math.min(1, (candidate.reliefM + candidate.elevationM) / 2500),
    hills: Math.min(1, candidate.reliefM / 600),
    coast: getProximity(candidate.coastDistanceKm),
    lakes: getProximity(candidate.lakeDistanceKm),
    desert: getProximity(candidate.desertDistanceKm),
  };
  if (!landscape) return 0;
  return (
    (fitByLandscape[landscape] +
      Number(candidate.highlight?.region.landscapes.includes(landscape) ?? false)) /
    2
  );
}

export function calculateBorderPenalty(origin: Origin, town: Town): number {
  if (town.countryCode === origin.countryCode) return 0;
  // Most borders within Europe are open.
  return [origin, town].every(
    ({ timezone, countryCode }) =>
      timezone.startsWith('Europe/') && !CONTROLLED_BORDER_COUNTRY_CODES.includes(countryCode),
  )
    ? 0.2
    : 3;
}

/** Too long a drive costs more than too short a one. */
function calculateDrivePenalty(driveHours: number, { idealHours, maxHours }: Reach): number {
  const ratio = driveHours / idealHours;
  return (ratio > 1 ? 2.5 * (ratio - 1) : 1.2 * (1 - ratio) ** 2) + (driveHours > maxHours ? 3 : 0);
}

function selectSeparatedItems<Item extends Coordinates>(
  items: Item[],
  separationM: number,
  count: number,
): Item[] {
  const selectedItems: Item[] = [];
  for (const item of items) {
    if (
      selectedItems.length < count &&
      selectedItems.every((other) => calculateDistanceM(item, other) >= separationM)
    )
      selectedItems.push(item);
  }
  return selectedItems;
}

/** Ranks distinct destinations that a road reaches, those within `reach.maxHours` first. */
export async function rankDestinations(
  context: ServerContext,
  origin: Origin,
  targets: Partial<Targets>,
  reach: Reach,
): Promise<RankedDestination[]> {
  const getScore = (destination: RankedDestination): number =>
    destination.appeal +
    LANDSCAPE_WEIGHT * calculateLandscapeFit(destination, targets.landscape) -
    calculateBorderPenalty(origin, destination) -
    calculateDrivePenalty(destination.driveHours, reach);

  const candidates = await listCandidates(
    context,
    origin,
    targets,
    reach.maxHours * MAX_STRAIGHT_SPEED_KMH * 1000,
  );
  const estimates = candidates
    .filter(
      (candidate) =>
        calculateDistanceM(origin, candidate) >= (targets.region ? 1000 : MIN_ORIGIN_DISTANCE_M),
    )
    .map((candidate) => ({
      ...candidate,
      driveHours: calculateDistanceM(origin, candidate) / 1000 / TYPICAL_STRAIGHT_SPEED_KMH,
    }));
  const findRouteFromOrigin = createRouteFinder(origin);
  const routed = selectSeparatedItems(
    sortByScore(estimates, getScore),
    MIN_ROUTED_SEPARATION_M,
    targets.region ? ROUTED_CANDIDATE_COUNT / 2 : ROUTED_CANDIDATE_COUNT,
  ).flatMap((estimate) => {
    const route = findRouteFromOrigin(estimate);
    const ferryPenalty = route?.points.some(({ isFerry }) => isFerry) ? 1 : 0;
    return route
      ? { ...estimate, appeal: estimate.appeal - ferryPenalty, driveHours: route.durationS / 3600 }
      : [];
  });

  const ranked = sortByScore(sortByScore(routed, getScore), ({ driveHours }) =>
    Number(driveHours <= reach.maxHours),
  );
  const topDestinations = ranked.filter(
    (destination) => getScore(ranked[0]!) - getScore(destination) <= MAX_SCORE_GAP,
  );
  return selectSeparatedItems(
    topDestinations,
    targets.region ? MIN_ROUTED_SEPARATION_M : MIN_ALTERNATIVE_SEPARATION_M,
    MAX_DESTINATION_COUNT,
  );
}

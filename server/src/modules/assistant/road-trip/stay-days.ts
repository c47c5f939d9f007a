import type { ServerContext } from '../../../context.ts';
import type { Place } from '../../../http/schemas.ts';
import {
  calculateDistanceM,
  getBoundingBox,
  getNearestTown,
  isWithinDistance,
  listTowns,
  type Route,
} from '../../geo/index.ts';
import { buildCandidates, sortByScore, type Candidate } from '../places/appeal.ts';
import {
  calculateBorderPenalty,
  calculateLandscapeFit,
  LANDSCAPE_WEIGHT,
} from '../places/rank-destinations.ts';
import type { Targets } from '../places/resolve-targets.ts';
import { findRoutes, isVisited, sumHours, type DriveDay } from './drive-day.ts';

const NEARBY_RADIUS_M = 110_000;
const TOUR_RADIUS_M_PER_DAY = 25_000;
const MAX_TOUR_RADIUS_M = 300_000;
const NEARBY_TOWN_COUNT = 80;
const MAX_DAY_HOURS = 5;
const ROUTED_CANDIDATE_COUNT = 5;
const REGION_BONUS = 2.5;
const TOURING_REGION_BONUS = 1;
/** On the last move of a tour, this much extra distance from home costs 1 of appeal. */
const HOMEWARD_METRES_PER_APPEAL = 50_000;
/** The appeal that an hour of driving costs. */
const HOUR_PENALTY = 1.1;
const MAX_EXTRA_STOP_HOURS = 1;
const MAX_EXTRA_STOP_DETOUR_M = 30_000;
/** A second stop may be this much less appealing than the day's main one. */
const MAX_APPEAL_GAP = 4.5;

interface Stay {
  base: Place;
  /** Undefined for a one-way trip. */
  home?: Place;
  dayCount: number;
  targets: Targets;
  /** Whether the nights move from town to town. */
  isTour: boolean;
  /** Whether the days that are left for the way home suffice from `place`. */
  canReturnFrom(place: Place): boolean;
}

async function listNearbyCandidates(
  context: ServerContext,
  { base, dayCount, targets, isTour }: Stay,
): Promise<Candidate[]> {
  const radiusM = Math.min(
    MAX_TOUR_RADIUS_M,
    NEARBY_RADIUS_M + (isTour ? TOUR_RADIUS_M_PER_DAY * dayCount : 0),
  );
  const regionTowns = targets.region?.towns ?? [];
  const baseTown = await getNearestTown(context, base);
  const towns = await listTowns(
    context.db,
    { box: getBoundingBox(base, 0.7 * radiusM) },
    NEARBY_TOWN_COUNT,
  );
  const candidates = await buildCandidates(context, [...towns, ...regionTowns], ({ town }) =>
    isWithinDistance(base, town, radiusM),
  );
  const baseRegion = candidates.find(({ id }) => id === baseTown.id)?.highlight?.region;
  return candidates.map((candidate) => ({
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

interface Outing {
  target: Candidate;
  /** The appeal of `target` after any penalty. */
  appeal: number;
  stops: Place[];
  routes: Route[];
}

/** Ranks the drives from `base` to one candidate, and back again if `returnsToBase`. */
function rankOutings(
  base: Place,
  candidates: Candidate[],
  returnsToBase: boolean,
  getAppeal = ({ appeal }: Candidate): number => appeal,
): Outing[] {
  const metresPerAppeal = returnsToBase ? 25_000 : 35_000;
  const outings = sortByScore(
    candidates,
    (candidate) => getAppeal(candidate) - calculateDistanceM(base, candidate) / metresPerAppeal,
  )
    .slice(0, ROUTED_CANDIDATE_COUNT)
    .flatMap((target) => {
      const stops = returnsToBase ? [base, target, base] : [base, target];
      const routes = findRoutes(stops);
      return routes && sumHours(routes) <= MAX_DAY_HOURS
        ? { target, appeal: getAppeal(target), stops, routes }
        : [];
    });
  // Changing hotels is not worthwhile for less than an hour's drive.
  return sortByScore(
    outings,
    ({ appeal, routes }) =>
      appeal -
      HOUR_PENALTY * Math.abs(sumHours(routes) - 1.5) -
      (!returnsToBase && sumHours(routes) < 1 ? 1.5 : 0),
  );
}

/** Adds a stop on the way to the outing's target, if one lies close to that way. */
function addExtraStop(outing: Outing, candidates: Candidate[]): Outing {
  const [base, ...laterStops] = outing.stops as [Place, ...Place[]];
  const getPathM = (stop: Place): number =>
    calculateDistanceM(base, stop) + calculateDistanceM(stop, outing.target);
  const maxPathM = getPathM(outing.target) + MAX_EXTRA_STOP_DETOUR_M;
  const maxHours = Math.min(MAX_DAY_HOURS, sumHours(outing.routes) + MAX_EXTRA_STOP_HOURS);
  const extraStops = sortByScore(
    candidates.filter(
      (stop) =>
        stop.appeal >= outing.appeal - MAX_APPEAL_GAP &&
        !isVisited(stop, outing.stops) &&
        getPathM(stop) <= maxPathM,
    ),
    (stop) => stop.appeal - getPathM(stop) / 12_000,
  );
  for (const extraStop of extraStops.slice(0, 3)) {
    const stops = [base, extraStop, ...laterStops];
    const routes = findRoutes(stops);
    if (routes && sumHours(routes) <= maxHours) return { ...outing, stops, routes };
  }
  return outing;
}

/** Makes a tour turn towards home as it goes on. */
function calculateHomeDistancePenalty(
  { home, dayCount }: Stay,
  base: Place,
  dayIndex: number,
  candidate: Candidate,
): number {
  if (!home) return 0;
  const weight = ((dayIndex + 1) / dayCount) ** 2 / HOMEWARD_METRES_PER_APPEAL;
  return weight * Math.max(0, calculateDistanceM(home, candidate) - calculateDistanceM(home, base));
}

function planStayDay(stay: Stay, base: Place, dayIndex: number, candidates: Candidate[]): DriveDay {
  // A short tour moves every day. A longer one spends two nights in each town.
  const prefersMove = stay.isTour && (stay.dayCount <= 3 || dayIndex % 2 === 1);
  const getMoveAppeal = (candidate: Candidate): number =>
    candidate.appeal - calculateHomeDistancePenalty(stay, base, dayIndex, candidate);
  const move = stay.isTour
    ? rankOutings(base, candidates, false, getMoveAppeal).find(({ target }) =>
        stay.canReturnFrom(target),
      )
    : undefined;
  const [excursion] = rankOutings(base, candidates, true);

  if (move && (!excursion || move.appeal + (prefersMove ? 2 : -2) >= excursion.appeal)) {
    return { purpose: 'travel', ...addExtraStop(move, candidates) };
  }
  if (!excursion) return { purpose: 'rest', stops: [base], routes: [] };
  // The first day leaves the morning for the destination itself.
  if (dayIndex === 0 && sumHours(excursion.routes) <= 3)
    return { purpose: 'afternoonExcursion', ...excursion };
  return { purpose: 'excursion', ...addExtraStop(excursion, candidates) };
}

/** Fills the days at the destination with nearby places that are not in `visitedPlaces`. */
export async function planStayDays(
  context: ServerContext,
  stay: Stay,
  visitedPlaces: Place[],
): Promise<DriveDay[]> {
  if (stay.dayCount === 0) return [];
  let candidates = (await listNearbyCandidates(context, stay)).filter(
    (candidate) => !isVisited(candidate, visitedPlaces),
  );
  const days: DriveDay[] = [];
  for (let dayIndex = 0; dayIndex < stay.dayCount; dayIndex++) {
    const day = planStayDay(stay, days.at(-1)?.stops.at(-1) ?? stay.base, dayIndex, candidates);
    candidates = candidates.filter((candidate) => !isVisited(candidate, day.stops));
    days.push(day);
  }
  return days;
}

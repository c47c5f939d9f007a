import type { ServerContext } from '../../../context.ts';
import type { Place } from '../../../http/schemas.ts';
import { calculateDistanceM, findRoute, getNearestTown, type Route } from '../../geo/index.ts';
import { isCity, sortByScore, type Candidate } from '../places/appeal.ts';
import { createRestDay, findRoutes, isVisited, sumHours, type DriveDay } from './drive-day.ts';
import { listStayCandidates, LONG_TOUR_DAY_COUNT, MAX_STAY_DAY_HOURS, type Stay } from './stay.ts';
import { selectTourBases } from './tour-bases.ts';

const ROUTED_CANDIDATE_COUNT = 5;
/** Before routing, this straight distance from the base costs 1 of appeal. */
const METRES_PER_APPEAL = 25_000;
const IDEAL_EXCURSION_HOURS = 1.5;
/** The appeal that each hour more or less than IDEAL_EXCURSION_HOURS costs. */
const HOUR_PENALTY = 1.1;
const MAX_AFTERNOON_HOURS = 3;
const MAX_EXTRA_STOP_HOURS = 1;
const MAX_EXTRA_STOP_DETOUR_M = 30_000;
/** A second stop may be this much less appealing than the day's main one. */
const MAX_APPEAL_GAP = 4.5;

interface Outing {
  target: Candidate;
  stops: Place[];
  routes: Route[];
}

/** Finds the best drive from `base` to one candidate and back. */
function findExcursion(base: Place, candidates: Candidate[]): Outing | undefined {
  const options = sortByScore(
    candidates,
    (candidate) => candidate.appeal - calculateDistanceM(base, candidate) / METRES_PER_APPEAL,
  )
    .slice(0, ROUTED_CANDIDATE_COUNT)
    .map((target) => ({
      target,
      hours: (2 * (findRoute(base, target)?.durationS ?? Infinity)) / 3600,
    }))
    .filter(({ hours }) => hours <= MAX_STAY_DAY_HOURS);
  const [best] = sortByScore(
    options,
    ({ target, hours }) => target.appeal - HOUR_PENALTY * Math.abs(hours - IDEAL_EXCURSION_HOURS),
  );
  if (!best) return undefined;
  const stops = [base, best.target, base];
  return { target: best.target, stops, routes: findRoutes(stops)! };
}

/** Adds a stop on the way to the outing's target, if one lies close to that way. */
function addExtraStop(outing: Outing, candidates: Candidate[]): Outing {
  const [base, ...laterStops] = outing.stops as [Place, ...Place[]];
  const getPathM = (stop: Place): number =>
    calculateDistanceM(base, stop) + calculateDistanceM(stop, outing.target);
  const maxPathM = getPathM(outing.target) + MAX_EXTRA_STOP_DETOUR_M;
  const maxHours = Math.min(MAX_STAY_DAY_HOURS, sumHours(outing.routes) + MAX_EXTRA_STOP_HOURS);
  const extraStops = sortByScore(
    candidates.filter(
      (stop) =>
        stop.appeal >= outing.target.appeal - MAX_APPEAL_GAP &&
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

function planMoveDay(base: Place, target: Candidate, candidates: Candidate[]): DriveDay {
  const stops = [base, target];
  const move = { target, stops, routes: findRoutes(stops)! };
  return { purpose: 'travel', ...addExtraStop(move, candidates) };
}

function planDayAtBase(base: Place, candidates: Candidate[], isFirstDay: boolean): DriveDay {
  const excursion = findExcursion(base, candidates);
  if (!excursion) return createRestDay(base);
  // The first day leaves the morning for the destination itself.
  if (isFirstDay && sumHours(excursion.routes) <= MAX_AFTERNOON_HOURS)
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
  const baseTown = await getNearestTown(context, stay.base);
  let candidates = await listStayCandidates(context, stay, baseTown);
  function removeCandidates(places: Place[]): void {
    candidates = candidates.filter((candidate) => !isVisited(candidate, places));
  }
  // A long tour can return for a stay to a town that the way out only passed.
  if (stay.dayCount < LONG_TOUR_DAY_COUNT) removeCandidates(visitedPlaces);
  const laterBases = stay.isTour ? selectTourBases(stay, candidates) : [];
  removeCandidates([...visitedPlaces, ...laterBases]);

  // A tour that ends near home spends the unused return days at its bases.
  const lastBase = laterBases.at(-1);
  const spareDayCount =
    stay.dayCount - laterBases.length + (lastBase ? stay.countSpareReturnDays(lastBase) : 0);
  // A group that drives to a city wants a whole day in it.
  const hasCityDay = stay.targets.place && isCity(baseTown) && spareDayCount > 0;
  const days = hasCityDay ? [createRestDay(stay.base)] : [];
  function addDay(day: DriveDay): void {
    removeCandidates(day.stops);
    days.push(day);
  }
  const bases = [stay.base, ...laterBases];
  const daysPerBase = spareDayCount / bases.length;
  for (const [baseIndex, base] of bases.entries()) {
    const departureDayIndex = baseIndex + Math.round((baseIndex + 1) * daysPerBase);
    while (days.length < departureDayIndex)
      addDay(planDayAtBase(base, candidates, days.length === 0));
    const nextBase = laterBases[baseIndex];
    if (nextBase) addDay(planMoveDay(base, nextBase, candidates));
  }
  return days;
}

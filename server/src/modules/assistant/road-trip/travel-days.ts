import type { ServerContext } from '../../../context.ts';
import type { Place } from '../../../http/schemas.ts';
import { joinRoutes, listSegments, type Route } from '../../geo/index.ts';
import { sortByScore } from '../places/appeal.ts';
import { MAX_DAILY_DRIVE_HOURS } from './allocate-days.ts';
import { listCorridorStops, type CorridorStop } from './corridor.ts';
import { findRoutes, isVisited, sumHours, type DriveDay } from './drive-day.ts';

const VIA_APPEAL = 20;
/** Outweighs an hour or two of difference between the lengths of the days. */
const OVERNIGHT_TOWN_BONUS = 3;
const BREAK_INTERVAL_HOURS = 2.4;
const MIN_HOURS_FOR_BREAK = 1.25;
const MAX_BREAK_DETOUR_HOURS = 0.4;
const MAX_SIGHT_DETOUR_HOURS = 0.75;
/** Estimates the detour to a town from its distance to the route. */
const DETOUR_SPEED_KMH = 35;
const ROUTED_CANDIDATE_COUNT = 3;

/** Splits a drive into `dayCount` days of similar length. Returns fewer if towns are lacking. */
function selectDayEnds(
  start: CorridorStop,
  end: CorridorStop,
  stops: CorridorStop[],
  dayCount: number,
): CorridorStop[] {
  if (dayCount <= 1) return [end];

  const idealHours = (end.routeHours - start.routeHours) / dayCount;
  const minHours =
    end.routeHours - start.routeHours - (dayCount - 1) * (MAX_DAILY_DRIVE_HOURS - 0.3);
  const [overnight] = sortByScore(
    stops.filter(
      (stop) =>
        stop.routeHours > start.routeHours &&
        stop.routeHours < end.routeHours &&
        !isVisited(stop, [start]),
    ),
    ({ appeal, isOvernightTown, routeHours, offsetM }) => {
      const hours = routeHours - start.routeHours;
      const detourHours = (start.offsetM + offsetM) / 1000 / DETOUR_SPEED_KMH;
      const excessHours = Math.max(
        0,
        hours + detourHours - MAX_DAILY_DRIVE_HOURS,
        minHours - hours,
      );
      return (
        appeal +
        (isOvernightTown ? OVERNIGHT_TOWN_BONUS : 0) -
        (8 * Math.abs(hours - idealHours)) / idealHours -
        3 * detourHours -
        100 * excessHours
      );
    },
  );
  return overnight ? [overnight, ...selectDayEnds(overnight, end, stops, dayCount - 1)] : [end];
}

/** Adds the best of `candidates` near `targetHours` to the day, if its detour is short enough. */
function addBreak(
  day: { stops: CorridorStop[]; routes: Route[] },
  candidates: CorridorStop[],
  targetHours: number,
  windowHours: number,
): void {
  const ranked = sortByScore(
    candidates.filter(
      (stop) =>
        Math.abs(stop.routeHours - targetHours) < windowHours && !isVisited(stop, day.stops),
    ),
    ({ appeal, routeHours, offsetM }) =>
      appeal - (2 * Math.abs(routeHours - targetHours)) / windowHours - offsetM / 8000,
  );
  for (const stop of ranked.slice(0, ROUTED_CANDIDATE_COUNT)) {
    const index = day.stops.findIndex(({ routeHours }) => routeHours > stop.routeHours);
    const routes = findRoutes([day.stops[index - 1]!, stop, day.stops[index]!]);
    if (!routes) continue;
    const detourHours = sumHours(routes) - sumHours([day.routes[index - 1]!]);
    const spareHours = Math.max(0.01, MAX_DAILY_DRIVE_HOURS - sumHours(day.routes));
    if (
      detourHours >
      Math.min(spareHours, stop.isSight ? MAX_SIGHT_DETOUR_HOURS : MAX_BREAK_DETOUR_HOURS)
    )
      continue;

    day.stops.splice(index, 0, stop);
    day.routes.splice(index - 1, 1, ...routes);
    return;
  }
}

function buildTravelDay(
  fixedStops: CorridorStop[],
  candidates: CorridorStop[],
): DriveDay | undefined {
  const routes = findRoutes(fixedStops);
  if (!routes) return undefined;

  const day = { stops: [...fixedStops], routes };
  for (const [from, to] of listSegments(fixedStops)) {
    const hours = to.routeHours - from.routeHours;
    const minBreakCount = fixedStops.length === 2 && hours >= MIN_HOURS_FOR_BREAK ? 1 : 0;
    const breakCount = Math.min(
      3,
      Math.max(minBreakCount, Math.floor(hours / BREAK_INTERVAL_HOURS)),
    );
    const intervalHours = hours / (breakCount + 1);
    for (let index = 1; index <= breakCount; index++) {
      addBreak(day, candidates, from.routeHours + index * intervalHours, 0.45 * intervalHours);
    }
  }
  return { purpose: 'travel', ...day };
}

/**
 * Plans the drive along `waypoints`, which roads must join. Its breaks and overnight stops are in
 * towns other than `visitedPlaces`.
 */
export async function planTravelDays(
  context: ServerContext,
  waypoints: Place[],
  dayCount: number,
  visitedPlaces: Place[],
): Promise<DriveDay[]> {
  const routes = findRoutes(waypoints);
  if (!routes) throw new Error('no road joins the waypoints');

  const fixedStops = waypoints.map((place, index): CorridorStop => ({
    ...place,
    appeal: VIA_APPEAL,
    isSight: true,
    routeHours: sumHours(routes.slice(0, index)),
    offsetM: 0,
  }));
  const [start, end, vias] = [fixedStops[0]!, fixedStops.at(-1)!, fixedStops.slice(1, -1)];
  const corridor = (await listCorridorStops(context, joinRoutes(routes))).filter(
    (stop) => !isVisited(stop, waypoints),
  );
  const newStops = corridor.filter((stop) => !isVisited(stop, visitedPlaces));
  // On an empty road, the way home can need the same overnight town as the way out.
  const repeatedStops = corridor
    .filter((stop) => isVisited(stop, visitedPlaces))
    .map((stop) => ({ ...stop, appeal: -5 }));

  const dayEnds = selectDayEnds(start, end, [...vias, ...newStops, ...repeatedStops], dayCount);
  const days = listSegments([start, ...dayEnds]).map(([from, to]) => {
    const dayVias = vias.filter(
      (via) => via !== to && via.routeHours > from.routeHours && via.routeHours <= to.routeHours,
    );
    return buildTravelDay([from, ...dayVias, to], newStops);
  });
  // A corridor town across a strait has no road, which leaves the drive in one piece.
  return days.every((day) => day !== undefined)
    ? days
    : [{ purpose: 'travel', stops: fixedStops, routes }];
}

import type { ServerContext } from '../../../context.ts';
import type { Place } from '../../../http/schemas.ts';
import { calculateDistanceM, createRouteFinder, listHighlights } from '../../geo/index.ts';
import { SUNDAY } from '../calendar.ts';
import { sortByScore } from '../places/appeal.ts';
import { toPlace } from '../places/place-options.ts';
import type { Targets } from '../places/resolve-targets.ts';
import type { Plan, PlanInput } from '../plan.ts';
import { isQuestion } from '../questions.ts';
import { MAX_DAY_COUNT, type Question } from '../schemas.ts';
import {
  allocateDays,
  countDriveDays,
  getMinDayCount,
  proposeDayCount,
  type DayAllocation,
} from './allocate-days.ts';
import { chooseDestination } from './choose-destination.ts';
import {
  createRestDay,
  findRoutes,
  isSamePlace,
  isVisited,
  sumHours,
  type DriveDay,
} from './drive-day.ts';
import { buildNoRoadQuestion, buildTooFewDaysQuestion } from './problems.ts';
import { listScenicVias } from './scenic-vias.ts';
import { planStayDays } from './stay-days.ts';
import { scheduleDays } from './timetable.ts';
import { planTravelDays } from './travel-days.ts';

/** A longer stay in one town runs out of day trips, and becomes a tour. */
const MAX_SINGLE_BASE_DAY_COUNT = 5;
/** Leaves room for the detours to breaks on the way home. */
const RETURN_MARGIN_HOURS = 0.75;

function hasAreaTarget({ region, landscape }: Targets): boolean {
  return region !== undefined || landscape !== undefined;
}

/** In a loop such as "Munich to Munich via Salzburg", the last via point is the destination. */
function openLoop({ origin, targets }: PlanInput): Targets {
  if (!targets.place || !isSamePlace(targets.place, origin)) return targets;
  const vias = targets.vias.filter(({ places }) => !isSamePlace(places[0]!, origin));
  return { ...targets, place: vias.at(-1)?.places[0], vias: vias.slice(0, -1) };
}

async function planDays(
  context: ServerContext,
  { origin, targets }: PlanInput,
  waypoints: Place[],
  allocation: DayAllocation,
): Promise<DriveDay[]> {
  const { outboundDayCount, stayDayCount } = allocation;
  const dayCount = outboundDayCount + stayDayCount + allocation.returnDayCount;
  const days = await planTravelDays(context, waypoints, outboundDayCount, []);
  const listVisitedPlaces = (): Place[] => days.flatMap(({ stops }) => stops);

  // Roads are two-way, so the drive home takes as long as the drive from the origin.
  const findRouteFromOrigin = createRouteFinder(origin);
  const stay = {
    base: waypoints.at(-1)!,
    home: allocation.returnDayCount > 0 ? origin : undefined,
    dayCount: stayDayCount + outboundDayCount - days.length,
    targets,
    isTour: hasAreaTarget(targets) || stayDayCount > MAX_SINGLE_BASE_DAY_COUNT,
    countSpareReturnDays(place: Place) {
      if (allocation.returnDayCount === 0) return 0;
      const route = findRouteFromOrigin(place);
      const hours = route ? sumHours([route]) + RETURN_MARGIN_HOURS : Infinity;
      return allocation.returnDayCount - countDriveDays(hours);
    },
  };
  days.push(...(await planStayDays(context, stay, listVisitedPlaces())));
  const returnDayCount = dayCount - days.length;
  if (returnDayCount === 0) return days;

  const lastBase = listVisitedPlaces().at(-1)!;
  const returnDays = await planTravelDays(
    context,
    [lastBase, origin],
    returnDayCount,
    listVisitedPlaces(),
  );
  return [
    ...days,
    ...Array.from({ length: returnDayCount - returnDays.length }, () => createRestDay(lastBase)),
    ...returnDays.map((day) => ({ ...day, purpose: 'homeward' as const })),
  ];
}

async function planDayTrip(context: ServerContext, waypoints: Place[]): Promise<DriveDay[]> {
  const days = await planTravelDays(context, [...waypoints, waypoints[0]!], 1, []);
  return days.map((day) => ({ ...day, purpose: 'dayTrip' }));
}

async function buildTitle(
  context: ServerContext,
  { origin, targets: { region, landscape } }: PlanInput,
  destination: Place,
): Promise<string> {
  if (region && isVisited(destination, region.towns)) {
    return isVisited(origin, region.towns)
      ? `${region.name} from ${origin.label}`
      : `${origin.label} to ${region.name}`;
  }
  const highlights = landscape ? await listHighlights(context) : [];
  const highlight = highlights.find(({ town }) => isSamePlace(town, destination));
  return `${origin.label} to ${highlight?.region.names[0] ?? destination.label}`;
}

export async function planRoadTrip(
  context: ServerContext,
  planInput: PlanInput,
): Promise<Plan | Question> {
  const input = { ...planInput, targets: openLoop(planInput) };
  const { parsed, answers, origin, targets } = input;
  const isRoundTrip = answers.isRoundTrip ?? parsed.isRoundTrip ?? true;
  const choice = await chooseDestination(context, input, isRoundTrip);
  if (isQuestion(choice)) return choice;

  const { destination, alternatives } = choice;
  const viaPlaces = targets.vias.map(
    ({ places }) =>
      sortByScore(
        places,
        (place) => -calculateDistanceM(origin, place) - calculateDistanceM(place, destination),
      )[0]!,
  );
  if (targets.routeLandscape && viaPlaces.length === 0)
    viaPlaces.push(...(await listScenicVias(context, origin, destination, targets.routeLandscape)));
  const waypoints = [origin, ...viaPlaces, destination];
  const outboundRoutes = findRoutes(waypoints);
  const returnRoutes = isRoundTrip ? findRoutes([destination, origin]) : [];
  if (!outboundRoutes || !returnRoutes)
    return buildNoRoadQuestion(context, input, viaPlaces, destination);

  const journey = {
    outboundHours: sumHours(outboundRoutes),
    returnHours: sumHours(returnRoutes),
    viaCount: viaPlaces.length,
  };
  // A trip on a Sunday ends before the working week, if the drive allows it.
  const isSundayTrip = parsed.dates.start?.day() === SUNDAY && getMinDayCount(journey) === 1;
  const proposedDayCount = isSundayTrip ? 1 : proposeDayCount(journey, hasAreaTarget(targets));
  const dayCount = input.dayCount ?? Math.min(MAX_DAY_COUNT, proposedDayCount);
  if (dayCount < getMinDayCount(journey))
    return buildTooFewDaysQuestion(context, input, journey, destination);

  const days =
    dayCount === 1 && isRoundTrip
      ? await planDayTrip(context, waypoints)
      : await planDays(context, input, waypoints, allocateDays(journey, dayCount));
  return {
    title: await buildTitle(context, input, destination),
    destination: toPlace(destination),
    isRoundTrip,
    alternatives,
    days: scheduleDays(days, parsed.times.startMinutes),
  };
}

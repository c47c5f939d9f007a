import type { ServerContext } from '../../../context.ts';
import type { Place } from '../../../http/schemas.ts';
import { calculateDistanceM, findRoute, getNearestTown } from '../../geo/index.ts';
import { formatTime, toScheduleMinutes } from '../calendar.ts';
import { toPlace } from '../places/place-options.ts';
import type { Targets } from '../places/resolve-targets.ts';
import type { Plan, PlanInput } from '../plan.ts';
import { isQuestion } from '../questions.ts';
import { MAX_DAY_COUNT, type Question } from '../schemas.ts';
import { formatDuration } from '../wording.ts';
import { chooseTrekRoute, countWalkingDays } from './choose-route.ts';
import { EARLY_START_MINUTES, MAX_DAILY_WALK_M, scheduleStage } from './walking-days.ts';

const EARLIEST_DEPARTURE_MINUTES = 4.5 * 60;
const MIN_TRANSFER_M = 5000;
const MIN_CITY_POPULATION = 200_000;
const DISCLAIMER =
  'The route is approximate and not for navigation: take a proper map, and check conditions and permits.';

function describeTransfer(origin: Place, trailhead: Place, startMinutes: number): string {
  if (calculateDistanceM(origin, trailhead) < MIN_TRANSFER_M) return '';
  const route = findRoute(origin, trailhead);
  if (!route || route.durationS > 14 * 3600)
    return `Allow extra days to get to ${trailhead.label} from ${origin.label}.`;

  const departureMinutes = startMinutes - toScheduleMinutes(route.durationS);
  const advice =
    departureMinutes >= EARLIEST_DEPARTURE_MINUTES
      ? `leave by ${formatTime(departureMinutes)}`
      : 'travel the day before';
  return `The trailhead is about ${formatDuration(route.durationS)} from ${origin.label}, so ${advice}.`;
}

function buildTooFewDaysQuestion(subject: string, dayCounts: number[]): Question {
  const minDayCount = Math.min(...dayCounts);
  if (minDayCount > MAX_DAY_COUNT)
    return { field: 'destination', reason: 'tooFar', subject, minDayCount, options: [] };
  const options = [...new Set(dayCounts)]
    .filter((dayCount) => dayCount <= MAX_DAY_COUNT)
    .map((dayCount) => ({ answers: { dayCount } }));
  return { field: 'dayCount', reason: 'tooFewDays', subject, minDayCount, options };
}

/** "A hike near Munich" is in the country around that city, and not in its streets. */
async function findSearchCenter(
  context: ServerContext,
  { origin, targets, answers }: PlanInput,
): Promise<{ origin: PlanInput['origin']; targets: Targets }> {
  const town =
    targets.place && !answers.destination
      ? await getNearestTown(context, targets.place)
      : undefined;
  return town && town.population >= MIN_CITY_POPULATION
    ? { origin: town, targets: { ...targets, place: undefined } }
    : { origin, targets };
}

export async function planTrek(context: ServerContext, input: PlanInput): Promise<Plan | Question> {
  const { distanceM, trek, times } = input.parsed;
  let { dayCount } = input;
  if (distanceM && !trek) {
    const minDayCount = Math.ceil(distanceM / MAX_DAILY_WALK_M);
    dayCount ??= Math.min(MAX_DAY_COUNT, countWalkingDays(distanceM));
    if (dayCount < minDayCount)
      return buildTooFewDaysQuestion(`${Math.round(distanceM / 1000)} km`, [
        minDayCount,
        countWalkingDays(distanceM),
      ]);
  }

  const route = await chooseTrekRoute(context, {
    ...input,
    ...(await findSearchCenter(context, input)),
    dayCount,
  });
  if (isQuestion(route)) return route;
  const { title, stages, alternatives } = route;
  if (stages.length > (dayCount ?? MAX_DAY_COUNT))
    return buildTooFewDaysQuestion(title, [stages.length]);

  const trailhead = stages[0]![0]!;
  const firstStartMinutes = times.startMinutes ?? EARLY_START_MINUTES;
  const days = stages.map((stage, index) =>
    scheduleStage(
      stage,
      index === 0 ? firstStartMinutes : EARLY_START_MINUTES,
      index === stages.length - 1,
    ),
  );
  days[0]!.notes = [
    days[0]!.notes,
    describeTransfer(input.origin, trailhead, firstStartMinutes),
    DISCLAIMER,
  ]
    .filter(Boolean)
    .join(' ');

  const { timezone } = await getNearestTown(context, trailhead);
  return { title, destination: toPlace(trailhead), timezone, alternatives, days };
}

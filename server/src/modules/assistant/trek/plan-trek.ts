import type { ServerContext } from '../../../context.ts';
import { getNearestTown } from '../../geo/index.ts';
import { toPlace } from '../places/place-options.ts';
import type { Plan, PlanInput, PlannedDay } from '../plan.ts';
import { isQuestion } from '../questions.ts';
import { MAX_DAY_COUNT, type Question } from '../schemas.ts';
import { chooseTrekRoute, countWalkingDays } from './choose-route.ts';
import {
  describeTransfer,
  locateMeetup,
  needsTravelDay,
  planTravelDay,
  prependMeetup,
} from './transfer.ts';
import {
  EARLY_START_MINUTES,
  MAX_DAILY_WALK_M,
  scheduleStage,
  type Stage,
} from './walking-days.ts';

const DISCLAIMER =
  'The route is approximate and not for navigation: take a proper map, and check conditions and permits.';

function buildTooFewDaysQuestion(subject: string, dayCounts: number[]): Question {
  const minDayCount = Math.min(...dayCounts);
  if (minDayCount > MAX_DAY_COUNT)
    return { field: 'destination', reason: 'tooFar', subject, minDayCount, options: [] };
  const options = [...new Set(dayCounts)]
    .filter((dayCount) => dayCount <= MAX_DAY_COUNT)
    .map((dayCount) => ({ answers: { dayCount } }));
  return { field: 'dayCount', reason: 'tooFewDays', subject, minDayCount, options };
}

function scheduleDays(input: PlanInput, stages: Stage[], hasTravelDay: boolean): PlannedDay[] {
  const trailhead = stages[0]![0]!;
  const meetup = locateMeetup(input, trailhead);
  const startMinutes = input.parsed.times.startMinutes ?? EARLY_START_MINUTES;
  const [firstDay, ...laterDays] = stages.map((stage, index) =>
    scheduleStage(
      stage,
      index === 0 && !hasTravelDay ? startMinutes : EARLY_START_MINUTES,
      index === stages.length - 1,
    ),
  ) as [PlannedDay, ...PlannedDay[]];
  const transferNote = meetup ? '' : describeTransfer(input.origin, trailhead, startMinutes);
  firstDay.notes = [firstDay.notes, transferNote, DISCLAIMER].filter(Boolean).join(' ');

  if (!meetup) return [firstDay, ...laterDays];
  return hasTravelDay
    ? [planTravelDay(meetup, trailhead, startMinutes), firstDay, ...laterDays]
    : [prependMeetup(firstDay, meetup), ...laterDays];
}

export async function planTrek(context: ServerContext, input: PlanInput): Promise<Plan | Question> {
  const { distanceM, trek } = input.parsed;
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

  let route = await chooseTrekRoute(context, { ...input, dayCount });
  if (isQuestion(route)) return route;
  const hasTravelDay = needsTravelDay(input, route.stages[0]![0]!);
  if (hasTravelDay && dayCount && dayCount > 1)
    route = await chooseTrekRoute(context, { ...input, dayCount: dayCount - 1 });
  if (isQuestion(route)) return route;

  const { title, stages, alternatives } = route;
  const days = scheduleDays(input, stages, hasTravelDay);
  if (days.length > (dayCount ?? MAX_DAY_COUNT))
    return buildTooFewDaysQuestion(title, [days.length]);

  const trailhead = stages[0]![0]!;
  const { timezone } = await getNearestTown(context, trailhead);
  return { title, destination: toPlace(trailhead), timezone, alternatives, days };
}

import type { Dayjs } from 'dayjs';

import { sumTravelCosts } from '../geo/index.ts';
import { formatDate, formatTime, toInstant } from './calendar.ts';
import { toPlace } from './places/place-options.ts';
import type { Plan, PlanInput } from './plan.ts';
import type { Draft, DraftDay } from './schemas.ts';
import { toTitle } from './wording.ts';

/** Gives the days of `plan` their `dates`, and makes its first stop the meetup. */
export function buildDraft(
  plan: Plan,
  { parsed, answers, origin }: PlanInput,
  dates: Dayjs[],
): Draft {
  const days = plan.days.map(({ stops, legs, notes }, dayIndex): DraftDay => ({
    dayIndex,
    date: formatDate(dates[dayIndex]!),
    startTime: formatTime(stops[0]!.minutes),
    stops: stops.map(({ place, kind, minutes }) => ({
      ...toPlace(place),
      kind,
      time: formatTime(minutes),
    })),
    legs,
    notes,
  }));
  const meetup = days[0]!.stops[0]!;
  if (meetup.kind === 'start') meetup.kind = 'meetup';
  // A trek meets at its trailhead, which keeps its name.
  if (parsed.meetupLabel && parsed.type !== 'trek') meetup.label = toTitle(parsed.meetupLabel);

  const timezone = plan.timezone ?? origin.timezone;
  return {
    ...plan,
    ...sumTravelCosts(days.flatMap(({ legs }) => legs)),
    type: parsed.type,
    title: toTitle(plan.title),
    startAt: toInstant(dates[0]!, plan.days[0]!.stops[0]!.minutes, timezone),
    endAt: toInstant(dates[days.length - 1]!, plan.days.at(-1)!.endMinutes, timezone),
    timezone,
    origin: toPlace(origin),
    meetup: toPlace(meetup),
    groupSize: answers.groupSize ?? parsed.groupSize,
    days,
    agenda: plan.agenda ?? [],
    alternatives: plan.alternatives ?? [],
  };
}

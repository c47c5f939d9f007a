import type { Dayjs } from 'dayjs';

import { sumTravelCosts } from '../geo/index.ts';
import { formatDate, formatTime, toInstant } from './calendar.ts';
import { toPlace } from './places/place-options.ts';
import type { Plan, PlanInput } from './plan.ts';
import type { Draft, DraftDay } from './schemas.ts';
import { capitalizeTownName, labelSpot, toTitle } from './wording.ts';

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
  if (parsed.meetupLabel && parsed.type === 'roadTrip')
    meetup.label = labelSpot(origin, parsed.meetupLabel).label;

  const timezone = plan.timezone ?? origin.timezone;
  return {
    ...plan,
    ...sumTravelCosts(days.flatMap(({ legs }) => legs)),
    type: parsed.type,
    title: toTitle(capitalizeTownName(plan.title, origin)),
    startAt: toInstant(dates[0]!, plan.days[0]!.stops[0]!.minutes, timezone),
    endAt: toInstant(dates[days.length - 1]!, plan.days.at(-1)!.endMinutes, timezone),
    timezone,
    origin: toPlace(origin),
    meetup: toPlace(meetup),
    groupSize: answers.groupSize ?? parsed.groupSize,
    capacity: parsed.capacity,
    days,
    agenda: plan.agenda ?? [],
    alternatives: plan.alternatives ?? [],
  };
}

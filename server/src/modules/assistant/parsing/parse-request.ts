import type { Trek } from '../../geo/index.ts';
import { parseDate, SATURDAY } from '../calendar.ts';
import type { AssistantRequest, PlanType } from '../schemas.ts';
import { readDates, type DateReading } from './dates/read-dates.ts';
import { readDayCount, readDistanceM } from './duration.ts';
import { readGroupSize } from './group-size.ts';
import { readMeetupLabel, readPlaceMentions, type PlaceMention } from './place-mentions.ts';
import { findStatedType, inferType, readIsRoundTrip } from './plan-type.ts';
import { pluralizeWeekdays, readRecurrence, type Recurrence } from './recurrence.ts';
import { createScanner } from './scanner.ts';
import { readSubject } from './subject.ts';
import { readTimes, skipReturnTime, type Times } from './times.ts';
import { findNamedTrek } from './trek-name.ts';

const EVENING_EVENT_PATTERN = /\b(dinner|party|drinks|concert|(game|games|movie|quiz) night)\b/i;
const PRICE_PATTERN =
  /(?:[$€£₹¥]|\brs\.?) ?\d+(?:[.,]\d+)*k?|\b\d+(?:[.,]\d+)* ?(?:[$€£₹]|(?:euros?|eur|dollars|usd|pounds|rupees|inr)\b)/i;

export interface ParsedRequest {
  type: PlanType;
  subject: string;
  dates: DateReading;
  times: Times;
  /** The stated duration. */
  dayCount?: number;
  recurrence?: Recurrence;
  sessionCount?: number;
  groupSize?: number;
  capacity?: number;
  distanceM?: number;
  isRoundTrip?: boolean;
  meetupLabel?: string;
  trek?: Trek;
  mentions: PlaceMention[];
}

export function isJourney(type: PlanType | undefined): boolean {
  return type === 'roadTrip' || type === 'trek';
}

/** "At 6" is in the morning for a journey, and "at 8" in the evening for a dinner. */
function getEarliestHour(type: PlanType, text: string): number {
  if (isJourney(type)) return 4;
  return EVENING_EVENT_PATTERN.test(text) ? 11 : 8;
}

/** A weekend has two days. A long one, or one of three days or more, starts on the Friday. */
function applyWeekend(dates: DateReading, request: AssistantRequest, dayCount = 0): DateReading {
  if (!/\bweekend\b/i.test(request.text)) return dates;
  const isLong = /\blong weekend\b/i.test(request.text) || dayCount >= 3;
  const { start } = dates;
  const startsOnFriday =
    isLong &&
    dates.impliedDayCount === 2 &&
    start?.day() === SATURDAY &&
    start.isAfter(parseDate(request.referenceDate));
  return {
    ...dates,
    start: startsOnFriday ? start.subtract(1, 'day') : start,
    impliedDayCount: Math.max(isLong ? 3 : 2, dates.impliedDayCount ?? 0),
  };
}

/** Reads everything that needs no database. Each step consumes its phrases, so the order matters. */
export function parseRequest(request: AssistantRequest): ParsedRequest {
  const scanner = createScanner(pluralizeWeekdays(request.text));
  const { text } = scanner;
  const namedTrek = findNamedTrek(text);
  const knownType = findStatedType(text) ?? (namedTrek?.isTrail ? 'trek' : request.typeHint);
  function resolveType(): PlanType {
    const inferredType = inferType(scanner.text);
    return knownType ?? (namedTrek && inferredType !== 'roadTrip' ? 'trek' : inferredType);
  }

  scanner.consume(PRICE_PATTERN);
  const { groupSize, capacity } = readGroupSize(scanner);
  const distanceM = readDistanceM(scanner);
  const likelyType = resolveType();
  if (isJourney(likelyType)) skipReturnTime(scanner);
  const times = readTimes(scanner, getEarliestHour(likelyType, text));
  const sessions = isJourney(knownType) ? {} : readRecurrence(scanner);
  const dayCount = readDayCount(scanner);
  const dates = readDates(scanner, {
    today: parseDate(request.referenceDate),
    locale: request.locale,
  });
  // Without the dates, "from March" no longer looks like an origin.
  const type = resolveType();

  return {
    type,
    times,
    ...sessions,
    dayCount,
    distanceM,
    dates: applyWeekend(dates, request, dayCount),
    groupSize,
    capacity,
    trek: type === 'trek' ? namedTrek?.trek : undefined,
    isRoundTrip: readIsRoundTrip(scanner),
    meetupLabel: readMeetupLabel(scanner),
    subject: readSubject(scanner, type),
    mentions: readPlaceMentions(scanner),
  };
}

import type { Trek } from '../../geo/index.ts';
import { isMonthFirst, parseDate } from '../calendar.ts';
import type { AssistantRequest, PlanType } from '../schemas.ts';
import { readDates, type DateReading } from './dates/read-dates.ts';
import { readDayCount, readDistanceM, separateCountedDayParts } from './duration.ts';
import { readGroupSize } from './group-size.ts';
import { applyImpliedLength } from './implied-length.ts';
import { readMilestone, restoreMilestone } from './informal/milestones.ts';
import { insertMissingCommas } from './informal/missing-commas.ts';
import { removeRemarks } from './informal/remarks.ts';
import { removeRetractions } from './informal/retractions.ts';
import { expandShorthand } from './informal/shorthand.ts';
import { readMeetupLabel } from './meetup.ts';
import { countNamedPeople } from './named-people.ts';
import { buildPattern, joinWords } from './patterns.ts';
import { readPlaceMentions, type PlaceMention } from './place-mentions.ts';
import { readIsRoundTrip, readType, type TypeReading } from './plan-type.ts';
import { pluralizeWeekdays, readRecurrence, type Recurrence } from './recurrence.ts';
import { createScanner } from './scanner.ts';
import { readSubject } from './subject.ts';
import { readTimes, type Times } from './times.ts';
import { findNamedTrek } from './trek-name.ts';

const EVENING_EVENT = joinWords(
  'dinner, party, drinks, pub, beers, concert, gig, quiz, karaoke, potluck, housewarming',
);
const EVENING_EVENT_PATTERN = buildPattern`\b(?:${EVENING_EVENT}|[a-z]+ night)\b`;
const MORNING_EVENT_PATTERN = /\b(breakfast|parkrun|bird ?watching)\b/i;
const WEEKLY_WORKDAY_PATTERN = /\b((mon|tues|wednes|thurs|fri)days\b|every (mon|tue|wed|thu|fri))/i;
const MULTI_DAY_WALK_PATTERN = /\b(trek|backpack|tramp|huts?\b|camp|multi|expedition)/i;

export interface ParsedRequest extends TypeReading {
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
  /** The text says "hike" or "walk", and has no word that suggests a night on the trail. */
  isDayWalk: boolean;
  mentions: PlaceMention[];
}

export function isJourney(type: PlanType | undefined): boolean {
  return type === 'roadTrip' || type === 'trek';
}

/** "At 6" is in the morning for a journey, and "at 8" in the evening for a dinner or a weekly class. */
function getEarliestHour(type: PlanType, text: string): number {
  if (isJourney(type) || MORNING_EVENT_PATTERN.test(text)) return 4;
  if (EVENING_EVENT_PATTERN.test(text)) return 11;
  return WEEKLY_WORKDAY_PATTERN.test(text) ? 9 : 8;
}

/**
 * Reads everything that needs no database. Each step consumes its phrases, so the order matters.
 * `confirmedType` replaces the type that the words suggest.
 */
export function parseRequest(request: AssistantRequest, confirmedType?: PlanType): ParsedRequest {
  const scanner = createScanner(pluralizeWeekdays(request.text));
  expandShorthand(scanner);
  insertMissingCommas(scanner);
  separateCountedDayParts(scanner);
  const namedPeopleCount = countNamedPeople(scanner.text);
  const milestone = readMilestone(scanner);
  removeRemarks(scanner);
  removeRetractions(scanner);

  const { text } = scanner;
  const today = parseDate(request.referenceDate);
  const namedTrek = findNamedTrek(text);
  const typeReading = readType(text, request.typeHint, namedTrek);
  const type = confirmedType ?? typeReading.type;
  const { groupSize = namedPeopleCount, capacity } = readGroupSize(scanner);
  const distanceM = readDistanceM(scanner);
  const times = readTimes(scanner, getEarliestHour(type, text), isJourney(type));
  const { recurrence, sessionCount } = isJourney(type) ? {} : readRecurrence(scanner);
  const dayCount = readDayCount(scanner);
  const dates = readDates(scanner, {
    today,
    locale: request.locale,
    isMonthFirst: isMonthFirst(request.locale),
    isRecurring: recurrence !== undefined,
    isEveryWeek:
      recurrence?.intervalWeeks === 1 &&
      recurrence.weekdays.length > 0 &&
      !sessionCount &&
      !dayCount,
  });

  return {
    ...typeReading,
    type,
    times,
    recurrence,
    sessionCount,
    dayCount,
    distanceM,
    dates: applyImpliedLength(dates, text, { today, dayCount, isJourney: isJourney(type) }),
    groupSize,
    capacity,
    trek: type === 'trek' ? namedTrek?.trek : undefined,
    isDayWalk: !MULTI_DAY_WALK_PATTERN.test(text),
    isRoundTrip: readIsRoundTrip(scanner),
    meetupLabel: readMeetupLabel(scanner),
    subject: readSubject(restoreMilestone(scanner.text, milestone), type),
    mentions: readPlaceMentions(scanner, type === 'trek'),
  };
}

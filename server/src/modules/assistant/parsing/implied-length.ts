// The length that a text suggests without stating a duration or an end date.
import type { Dayjs } from 'dayjs';

import { FRIDAY, SATURDAY } from '../calendar.ts';
import type { DateReading } from './dates/read-dates.ts';
import {
  buildPattern,
  buildWordPattern,
  joinAlternatives,
  joinWords,
  restrictPhrase,
} from './patterns.ts';

const RETURN_WORD = joinAlternatives(
  joinWords('back, return, returning'),
  restrictPhrase('home', { notAfter: 'at|from|leave|leaving' }),
);
const NEXT_DAY = `(?:the )?(?:next|following) (?:day|morning|afternoon|evening)`;
/** "Back the next day" or "staying over". */
const NEXT_DAY_RETURN_PATTERN = buildPattern`\b(?:${RETURN_WORD} ${NEXT_DAY}|stay(?:ing)? (?:the night|over))\b`;
const TIME_PREFIX = joinWords('by, before, for, in the, at, around, that, same, the same');
const TIME_OF_DAY = joinAlternatives(
  joinWords('evening, night, dark, dinner, lunch, tea, sunset, afternoon, noon'),
  String.raw`\d\d?(?:[:.]\d\d)?(?: ?[ap]m)?`,
);
/** "Home before dark" or "back by 6". */
const SAME_DAY_RETURN_PATTERN = buildPattern`\b${RETURN_WORD} ${TIME_PREFIX} ${TIME_OF_DAY}\b`;
/** "This weekend" only dates an event, whereas "for the weekend" also gives its length. */
const WEEKEND_LENGTH_PATTERN = buildPattern`(?<!\b(?:this|next|coming|last) )\bweekend\b`;
const SHORT_EVENT_PATTERN = buildWordPattern(`
  dinner, lunch, brunch, drinks, bbq, barbecue, braai, picnic, potluck, meeting, game night,
  games night, movie night, quiz night`);

/** A weekend has two days. A long one, or one of three days or more, starts on the Friday. */
function applyWeekend(dates: DateReading, text: string, today: Dayjs, dayCount = 0): DateReading {
  const { start, impliedDayCount = 0 } = dates;
  const isWholeWeekend = impliedDayCount === 2 && start?.day() === SATURDAY;
  if (!isWholeWeekend && !WEEKEND_LENGTH_PATTERN.test(text)) return dates;

  const isLong = /\blong weekend\b/i.test(text) || dayCount >= 3 || start?.day() === FRIDAY;
  return {
    ...dates,
    start: isLong && isWholeWeekend && start.isAfter(today) ? start.subtract(1, 'day') : start,
    impliedDayCount: Math.max(isLong ? 3 : 2, impliedDayCount),
  };
}

export function applyImpliedLength(
  dates: DateReading,
  text: string,
  { today, dayCount, isJourney }: { today: Dayjs; dayCount?: number; isJourney: boolean },
): DateReading {
  const { start } = dates;
  // "A barbecue this weekend" is on one of its two days.
  const isShortEvent = !isJourney && !dayCount && SHORT_EVENT_PATTERN.test(text);
  if (isShortEvent && start && dates.impliedDayCount === 2)
    return { conflictingDates: [start, start.add(1, 'day')] };

  const reading = applyWeekend(dates, text, today, dayCount);
  if (reading.impliedDayCount) return reading;
  if (NEXT_DAY_RETURN_PATTERN.test(text)) return { ...reading, impliedDayCount: 2 };
  return SAME_DAY_RETURN_PATTERN.test(text) ? { ...reading, impliedDayCount: 1 } : reading;
}

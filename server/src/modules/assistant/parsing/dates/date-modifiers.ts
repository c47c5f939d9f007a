import type { ManipulateType } from 'dayjs';

import { FRIDAY, getWeekdayInWeek, getWeekdayOnOrAfter, MONDAY, SATURDAY } from '../../calendar.ts';
import { buildPattern } from '../patterns.ts';
import type { Scanner } from '../scanner.ts';
import { NUMBER, parseNumber, parseWeekday, WEEKDAY } from '../vocabulary.ts';
import type { DateMatch } from './date-match.ts';

const OFFSET_PATTERN = buildPattern`\b(${NUMBER}|an?|the) (day|week|month)s? (from|after|before|(?<!\bin \S+ \S+ )on) (?:the )?$`;
const ADJACENT_DAY_PATTERN = buildPattern`\b(${WEEKDAY}|weekend) (after|before) (?:the )?$`;
const PERIOD =
  '(?:(weekend) (?:of|starting|beginning)|week (of)|week (?:starting|beginning|commencing)|w/c)';
const PERIOD_BEFORE_PATTERN = buildPattern`\b${PERIOD} (?:on )?(?:the )?$`;
const PERIOD_AFTER_PATTERN = buildPattern`^ (?:long )?weekend\b(?! (?:trip|getaway|road|trek|hike))`;

function moveToWeekend(match: DateMatch): DateMatch {
  if (match.end) return match;
  if (match.start.day() === FRIDAY) return { impliedDayCount: 3, ...match };
  // The weekend of a Monday holiday is the one before it, and includes it.
  return {
    ...match,
    start: getWeekdayOnOrAfter(match.start.subtract(2, 'day'), SATURDAY),
    impliedDayCount: match.start.day() === MONDAY ? 3 : 2,
  };
}

/** Applies "two weeks after", "the Friday before" or "the weekend of" in `text` to `match`. */
export function applyDateModifiers(match: DateMatch, text: string, scanner: Scanner): DateMatch {
  const prefix = text.slice(0, match.startIndex);
  const offset = OFFSET_PATTERN.exec(prefix);
  const adjacentDay = ADJACENT_DAY_PATTERN.exec(prefix);
  const period = PERIOD_BEFORE_PATTERN.exec(prefix);
  const startIndex = (offset ?? adjacentDay ?? period)?.index;
  if (startIndex === undefined) {
    return PERIOD_AFTER_PATTERN.test(text.slice(match.endIndex)) ? moveToWeekend(match) : match;
  }

  scanner.consumeRange(startIndex, match.startIndex);
  const modified = { ...match, startIndex, repeatUnit: undefined };
  if (offset) {
    const [, count = '', unit = '', direction = ''] = offset;
    const amount = parseNumber(count.replace(/^the$/i, '1')) * (/before/i.test(direction) ? -1 : 1);
    return { ...modified, start: match.start.add(amount, unit.toLowerCase() as ManipulateType) };
  }
  if (adjacentDay) {
    const [, dayName = '', direction = ''] = adjacentDay;
    const isWeekend = /weekend/i.test(dayName);
    const searchStart = match.start.add(/before/i.test(direction) ? -7 : 1, 'day');
    const start = getWeekdayOnOrAfter(searchStart, isWeekend ? SATURDAY : parseWeekday(dayName));
    return { ...modified, start, impliedDayCount: isWeekend ? 2 : undefined };
  }
  if (period?.[1]) return moveToWeekend(modified);

  const monday = getWeekdayInWeek(match.start, MONDAY);
  // "The week starting" a Tuesday can mean that day or the Monday.
  const otherStart = period?.[2] || monday.isSame(match.start) ? undefined : match.start;
  return { ...modified, start: monday, otherStart, impliedDayCount: 7 };
}

import type { Dayjs } from 'dayjs';

import { createDate, getWeekdayInWeek, getWeekdayOnOrAfter } from '../../calendar.ts';
import type { Scanner } from '../scanner.ts';
import { buildPattern, RANGE_WORD } from '../vocabulary.ts';
import type { DateContext, DateMatch, DateValue } from './date-match.ts';
import { applyDateModifiers } from './date-modifiers.ts';
import { findDates } from './find-dates.ts';
import { readVaguePeriod, type VaguePeriod } from './vague-dates.ts';

const RANGE_GAP_PATTERN = buildPattern`(?:^[ |.]*${RANGE_WORD}|\b(?:till?|until|back|home|return\w*|end\w*|finish\w*))(?: (?:on|by))?(?: the)? ?$`;
const LIST_GAP_PATTERN = buildPattern`^(?:,|,? and| ?&)(?: on)?(?: the)? ?$`;
const ADJACENT_GAP_PATTERN = buildPattern`^[ ,|(]*(?:on |the )?$`;
const NEGATION_PATTERN = buildPattern`\b(?:not|except|can'?t do)(?: on)?(?: the)? $`;
/** In "to Goa, back on Sunday", the only date is not the start. */
const RETURN_PATTERN = buildPattern`[,;] (?:back|home|return(?:ing)?) (?:on|by)(?: the)? $`;

export interface DateReading extends Partial<DateValue> {
  /** Every day of a list such as "6, 13 and 20 March". */
  listedDates?: Dayjs[];
  /** The text names several days, and does not say how they relate. */
  conflictingDates?: Dayjs[];
  vaguePeriod?: VaguePeriod;
  /** The weekday asked for within `vaguePeriod`, as in "a Saturday in March". */
  weekday?: number;
}

/** Joins a weekday and the date beside it, as in "Friday 5 March" or "Saturday in two weeks". */
function mergeWeekday(first: DateMatch, second: DateMatch, text: string): DateMatch | undefined {
  const [weekday, date] = first.repeatUnit === 'week' ? [first, second] : [second, first];
  const isAdjacent = ADJACENT_GAP_PATTERN.test(text.slice(first.endIndex, second.startIndex));
  if (!isAdjacent || weekday.repeatUnit !== 'week' || date.repeatUnit === 'week') return undefined;

  const start = getWeekdayInWeek(date.start, weekday.start.day());
  const namesWeek = /^in .*week/i.test(text.slice(date.startIndex, date.endIndex));
  if (!namesWeek && !start.isSame(date.start)) return undefined;
  return { start, end: date.end, startIndex: first.startIndex, endIndex: second.endIndex };
}

function mergeMatches(matches: DateMatch[], text: string): DateMatch[] {
  const merged: DateMatch[] = [];
  for (const match of matches) {
    const previous = merged.at(-1);
    const isModifier = previous && previous.startIndex >= match.startIndex;
    const replacement = isModifier ? match : previous && mergeWeekday(previous, match, text);
    if (replacement) merged.pop();
    merged.push(replacement ?? match);
  }
  return merged;
}

/** In "next Friday to Sunday", the Sunday is the one after that Friday. */
function resolveRangeEnd(start: Dayjs, { start: end, repeatUnit }: DateMatch): Dayjs {
  if (repeatUnit === 'week') return getWeekdayOnOrAfter(start.add(1, 'day'), end.day());
  const unit = repeatUnit ?? 'year';
  return end.isBefore(start) ? end.add(Math.ceil(start.diff(end, unit, true)), unit) : end;
}

export function readDates(scanner: Scanner, context: DateContext): DateReading {
  const { text } = scanner;
  const matches = mergeMatches(
    findDates(scanner, context)
      .filter(({ startIndex }) => !NEGATION_PATTERN.test(text.slice(0, startIndex)))
      .map((match) => applyDateModifiers(match, text, scanner)),
    text,
  );
  const vaguePeriod = readVaguePeriod(scanner, context.today);
  const [first, second] = matches;
  if (!first || (!second && RETURN_PATTERN.test(text.slice(0, first.startIndex))))
    return { vaguePeriod };
  if (/within $/i.test(text.slice(0, first.startIndex))) {
    return { vaguePeriod: { phrase: `within ${text.slice(first.startIndex, first.endIndex)}` } };
  }
  if (first.otherStart) {
    return {
      conflictingDates: [first.otherStart, first.start],
      impliedDayCount: first.impliedDayCount,
    };
  }
  if (first.repeatUnit === 'week' && vaguePeriod?.start) {
    const isOneWeek = vaguePeriod.start.add(6, 'day').isSame(vaguePeriod.end);
    if (!isOneWeek) return { vaguePeriod, weekday: first.start.day() };
    first.start = getWeekdayOnOrAfter(vaguePeriod.start, first.start.day());
  }
  if (first.repeatUnit === 'month' && vaguePeriod?.start?.isAfter(first.start)) {
    // In "in May, from the 8th", the month is named apart from its day.
    const { start: month } = vaguePeriod;
    const start = createDate(month.year(), month.month() + 1, first.start.date());
    if (!start) return { vaguePeriod };
    first.start = start;
  }
  if (!second) return first;

  const gaps = matches
    .slice(1)
    .map((match, index) => text.slice(matches[index]!.endIndex, match.startIndex));
  const isBetween = /between (the )?$/i.test(text.slice(0, first.startIndex));
  if (matches.length === 2 && (isBetween || RANGE_GAP_PATTERN.test(gaps[0]!))) {
    // In "5/1-5/7/2028" the year of the end also applies to the start.
    const hasYear = /\d{4}/.test(text.slice(first.startIndex, first.endIndex));
    const start = hasYear
      ? first.start
      : first.start.add(Math.max(0, second.start.diff(first.start, 'year')), 'year');
    return { start, end: resolveRangeEnd(start, second) };
  }
  if (
    gaps.every((gap) => LIST_GAP_PATTERN.test(gap)) &&
    (first.repeatUnit !== 'week' || second.repeatUnit)
  ) {
    const laterDates = matches
      .slice(1)
      .map((match) => (match.repeatUnit ? resolveRangeEnd(first.start, match) : match.start));
    const listedDates = listDistinctDates([first.start, ...laterDates]);
    return { start: listedDates[0], end: listedDates.at(-1), listedDates };
  }
  const dates = listDistinctDates(matches.map(({ start }) => start));
  return dates.length === 1 ? first : { conflictingDates: dates };
}

function listDistinctDates(dates: Dayjs[]): Dayjs[] {
  return [...new Map(dates.map((date) => [date.valueOf(), date])).values()].sort((first, second) =>
    first.diff(second),
  );
}

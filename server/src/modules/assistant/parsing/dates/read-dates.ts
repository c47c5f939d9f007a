import type { Dayjs } from 'dayjs';

import { createDate, getWeekdayOnOrAfter } from '../../calendar.ts';
import { buildGlobalPattern, buildPattern, restrictPhrase } from '../patterns.ts';
import type { Scanner } from '../scanner.ts';
import { DAY_OF_MONTH, MONTH, RANGE_WORD } from '../vocabulary.ts';
import type { DateContext, DateMatch, DateValue } from './date-match.ts';
import { applyDateModifiers } from './date-modifiers.ts';
import { findDates } from './find-dates.ts';
import { mergeMatches, RANGE_GAP_PATTERN } from './merge-matches.ts';
import { hasUnreadDateWords, isOutsidePeriod } from './unread-evidence.ts';
import { readVaguePeriod, type VaguePeriod } from './vague-dates.ts';

const LIST_GAP_PATTERN = buildPattern`^[ |]*(?:,|,? ?and|&|\+)(?: on)?(?: the)? ?$`;
const RETURN_WORD = restrictPhrase('back|return|returning', {
  notAfter: 'and|come|go|going|drive|driving',
});
/** In "to Goa, back on Sunday", the only date is not the start. */
const RETURN_PATTERN = buildPattern`(?:[,;] home|\b${RETURN_WORD})(?:[ |]+(?:on|by|the))*[ |]*$`;
/** "In April", but not "starting in April" or "in April and May". */
const WHOLE_MONTH = restrictPhrase(`(?:in|during|throughout) ${MONTH}|(?:this|next) month`, {
  notAfter: `from|${RANGE_WORD}|(?:start|begin|end|finish)[a-z]*|of|early|mid|late`,
  notBefore: `(?:and|or|&|${RANGE_WORD}) (?:in )?${MONTH}`,
});
const WHOLE_MONTH_PATTERN = buildPattern`\b${WHOLE_MONTH}\b(?![,/-] ?${MONTH}\b)`;
/** "16-17/1", whose first day has no month. */
const SHORT_RANGE_PATTERN = /(?<![\d/.-])(\d\d?)-(\d\d?)(\/\d\d?)\b(?!-)/;
/** "16 17 Jan" and "Sat Sun", typed without a separator. */
const DAY_PAIR_PATTERN = buildPattern`(?<![\d/:.-])\b(${DAY_OF_MONTH}) (${DAY_OF_MONTH})(?= ${MONTH}\b)`;
const WEEKDAY_RUN_PATTERN = buildGlobalPattern`\b(?:fri(?:day)?(?= sat(?:urday)?\b)|sat(?:urday)?(?= sun(?:day)?\b))`;

export interface DateReading extends Partial<DateValue> {
  /** Every day of a list such as "6, 13 and 20 March". */
  listedDates?: Dayjs[];
  /** The text names several days, and does not say how they relate. */
  conflictingDates?: Dayjs[];
  vaguePeriod?: VaguePeriod;
  /** The weekday asked for within `vaguePeriod`, as in "a Saturday in March". */
  weekday?: number;
}

/** In "next Friday to Sunday", the Sunday is the one after that Friday. */
function resolveRangeEnd(start: Dayjs, { start: end, repeatUnit }: DateMatch): Dayjs {
  if (repeatUnit === 'week') return getWeekdayOnOrAfter(start.add(1, 'day'), end.day());
  const unit = repeatUnit ?? 'year';
  return end.isBefore(start) ? end.add(Math.ceil(start.diff(end, unit, true)), unit) : end;
}

function insertSeparators(scanner: Scanner): void {
  scanner.rewrite(
    SHORT_RANGE_PATTERN,
    (_, first, last, month) => `${first}${month}-${last}${month}`,
  );
  scanner.rewrite(DAY_PAIR_PATTERN, (phrase, first, last) =>
    parseInt(last) === parseInt(first) + 1 ? `${first}-${last}` : phrase,
  );
  scanner.rewrite(WEEKDAY_RUN_PATTERN, (weekday) => `${weekday},`);
}

export function readDates(scanner: Scanner, context: DateContext): DateReading {
  insertSeparators(scanner);
  const { text } = scanner;
  const modifiedMatches = findDates(scanner, context).map((match) =>
    applyDateModifiers(match, text, scanner),
  );
  const matches = mergeMatches(modifiedMatches, text);
  const unreadText = scanner.text;
  const vaguePeriod = readVaguePeriod(scanner, context.today);
  const isWholeMonth =
    context.isEveryWeek && matches.length === 0 && WHOLE_MONTH_PATTERN.test(text);
  if (isWholeMonth && vaguePeriod?.start) {
    // "Every Sunday in April" covers what is left of that month.
    const hasBegun = vaguePeriod.start.isSame(context.today, 'month');
    return { start: hasBegun ? context.today : vaguePeriod.start, vaguePeriod };
  }
  const reading = relateMatches(matches, vaguePeriod, text);

  const { start, end, impliedDayCount } = reading;
  if (!start) return reading;
  const isDoubtful =
    hasUnreadDateWords(unreadText, matches[0]!) ||
    (!context.isRecurring && isOutsidePeriod(start, vaguePeriod));
  if (!isDoubtful) return reading;
  return {
    conflictingDates: [start],
    impliedDayCount: end ? Math.abs(end.diff(start, 'day')) + 1 : impliedDayCount,
  };
}

/** Reads `matches` as one date, a range, a list or a conflict. */
function relateMatches(
  matches: DateMatch[],
  vaguePeriod: VaguePeriod | undefined,
  text: string,
): DateReading {
  const [first, second] = matches;
  if (!first || (!second && RETURN_PATTERN.test(text.slice(0, first.startIndex))))
    return { vaguePeriod };
  if (/within $/i.test(text.slice(0, first.startIndex))) {
    return { vaguePeriod: { phrase: `within ${text.slice(first.startIndex, first.endIndex)}` } };
  }
  // In "Fri 12th to Sun 14th Feb", the month of the end confirms that of the start.
  const namedMonth = second && !second.repeatUnit ? second.start : vaguePeriod?.start;
  const isConfirmed = first.repeatUnit === 'month' && namedMonth?.isSame(first.start, 'month');
  if (first.otherStart && !isConfirmed) {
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

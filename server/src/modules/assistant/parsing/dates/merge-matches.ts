import { getWeekdayInWeek } from '../../calendar.ts';
import { buildPattern } from '../patterns.ts';
import { RANGE_WORD } from '../vocabulary.ts';
import type { DateMatch } from './date-match.ts';

const END_WORD = String.raw`\b(?:till?|until|back|home|return\w*|end\w*|finish\w*)`;
const FILLER = String.raw`[ |]*\b(?:on|by|the|late|early|in [a-z]+)\b`;
/** The text between the dates of "Friday to Sunday" or "Friday, back late on Sunday". */
export const RANGE_GAP_PATTERN = buildPattern`(?:^[ |.]*${RANGE_WORD}|${END_WORD})(?:${FILLER})*[ |]*$`;
const ADJACENT_GAP_PATTERN = buildPattern`^[ ,|(]*(?:on |the )?$`;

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

function mergeAdjacentMatches(matches: DateMatch[], text: string): DateMatch[] {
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

/** In "next weekend, leaving Friday", the weekend only says which Friday is meant. */
function absorbWeekend(matches: DateMatch[], text: string): DateMatch[] {
  const weekend = matches.find(({ startIndex, endIndex }) =>
    /weekend/i.test(text.slice(startIndex, endIndex)),
  );
  const [day, ...laterDays] = matches.filter((match) => match !== weekend);
  if (!weekend || !day || RANGE_GAP_PATTERN.test(text.slice(weekend.endIndex, day.startIndex)))
    return matches;
  if (/\bor\b/i.test(text.slice(matches[0]!.endIndex, matches[1]!.startIndex))) return matches;
  // "For the weekend" names no particular one.
  if (/\bthe (long )?$/i.test(text.slice(0, weekend.startIndex)) && weekend.repeatUnit)
    return [day, ...laterDays];

  const start =
    day.repeatUnit === 'week' ? getWeekdayInWeek(weekend.start, day.start.day()) : day.start;
  const leadDayCount = weekend.start.diff(start, 'day');
  if (Math.abs(leadDayCount) > 2) return matches;
  const impliedDayCount = leadDayCount > 0 ? leadDayCount + 2 : undefined;
  return [{ ...day, start, impliedDayCount }, ...laterDays];
}

/** In "Easter weekend, 27-29 March", the holiday only names the occasion of the dates near it. */
function removeOccasions(matches: DateMatch[], text: string): DateMatch[] {
  const isOccasion = (holiday: DateMatch, other: DateMatch): boolean =>
    !other.isHoliday &&
    other.repeatUnit !== 'week' &&
    Math.abs(other.start.diff(holiday.start, 'day')) < 7 &&
    !RANGE_GAP_PATTERN.test(text.slice(holiday.endIndex, other.startIndex)) &&
    !RANGE_GAP_PATTERN.test(text.slice(other.endIndex, holiday.startIndex));
  return matches.filter(
    (match) => !match.isHoliday || !matches.some((other) => isOccasion(match, other)),
  );
}

/** In "Sunday lunch on the 17th" and "22-24 Jan, back on Sunday", the weekday repeats a date. */
function removeRepeatedWeekdays(matches: DateMatch[], text: string): DateMatch[] {
  const dates = matches.filter(({ repeatUnit }) => repeatUnit !== 'week');
  const repeatsDate = (weekday: DateMatch, date: DateMatch): boolean => {
    if (date.end?.day() === weekday.start.day()) return true;
    const [first, second] =
      weekday.startIndex < date.startIndex ? [weekday, date] : [date, weekday];
    const gap = text.slice(first.endIndex, second.startIndex);
    const isSeparateDay = RANGE_GAP_PATTERN.test(gap) || /\b(?:or|and)\b/i.test(gap);
    return date.start.day() === weekday.start.day() && (!isSeparateDay || date.end !== undefined);
  };
  return matches.filter(
    (match) => dates.includes(match) || !dates.some((date) => repeatsDate(match, date)),
  );
}

/** Reduces the phrases that describe the same day to one match. */
export function mergeMatches(matches: DateMatch[], text: string): DateMatch[] {
  const distinctMatches = removeOccasions(mergeAdjacentMatches(matches, text), text);
  return removeRepeatedWeekdays(absorbWeekend(distinctMatches, text), text);
}

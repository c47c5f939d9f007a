import type { Dayjs } from 'dayjs';

import { buildPattern, buildWordPattern, joinAlternatives, joinWords } from '../patterns.ts';
import { DAY_OF_MONTH, RANGE_WORD } from '../vocabulary.ts';
import type { DateMatch } from './date-match.ts';
import type { VaguePeriod } from './vague-dates.ts';

const CONNECTOR = `(?:${RANGE_WORD}|or|/|&)`;
const UNDATED_PERIOD = joinWords(`
  spring, summer, autumn, fall, winter, monsoon, holidays, school holidays, half-term, diwali,
  holi, eid, pongal, ramadan, carnival, my birthday, his birthday, her birthday`);
const QUALIFIER = joinWords(
  'after, before, following, second, third, last, not, a, any, some, one',
);
/** "16 or 23 Jan" and "after the 20th" do not start on the day that was read. */
const PREFIX_PATTERN = buildPattern`\b(?:${DAY_OF_MONTH} ?${CONNECTOR}|${QUALIFIER}) ?(?:the )?$`;
const SUFFIX = joinAlternatives(
  `${CONNECTOR} ?(?:the )?${DAY_OF_MONTH}`, // "Jan 16 or 23"
  'or (?:the )?(?:next|following|one after|week after)', // "Friday or the next"
  'week', // "Friday week"
  'after(?: ?$| ?[,;.]| that| pay ?day| exams?)', // "the Friday after"
  `(?:after|before|of|in|during|over) (?:the )?${UNDATED_PERIOD}`, // "the weekend of Holi"
);
const SUFFIX_PATTERN = buildPattern`^ ?${SUFFIX}\b`;
const SHIFT_PATTERN = buildWordPattern(`
  week after, weekend after, one after, week before, weekend before, one before, day before,
  night before, evening before, day earlier, night earlier, a day early, following week,
  following weekend, following one`);

/**
 * Whether `unreadText`, the text without the phrases that were read, still holds words that could
 * move the date of `match`. The date is then confirmed with a question.
 */
export function hasUnreadDateWords(unreadText: string, match: DateMatch): boolean {
  return (
    PREFIX_PATTERN.test(unreadText.slice(0, match.startIndex)) ||
    SUFFIX_PATTERN.test(unreadText.slice(match.endIndex)) ||
    SHIFT_PATTERN.test(unreadText)
  );
}

/** "In March, on 2/4" and "next month, tomorrow" contradict themselves. */
export function isOutsidePeriod(date: Dayjs, period: VaguePeriod | undefined): boolean {
  if (!period?.start) return false;
  return date.isBefore(period.start.startOf('month')) || date.isAfter(period.end);
}

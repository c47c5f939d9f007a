import type { Dayjs } from 'dayjs';

import { createDate } from '../../calendar.ts';
import { MONTH, parseMonth } from '../vocabulary.ts';

/** Long enough to reach the next 29 February. */
const SEARCH_YEAR_COUNT = 5;

export interface DateContext {
  today: Dayjs;
  locale: string;
  /** `locale` writes 4 March as 3/4. */
  isMonthFirst: boolean;
  /** A month after the start is then the end of the sessions. */
  isRecurring: boolean;
  /** The sessions are on named weekdays of each week, with no limit on their number. */
  isEveryWeek: boolean;
}

export interface DateValue {
  start: Dayjs;
  end?: Dayjs;
  /** The length that the phrase suggests, which a stated duration overrides. */
  impliedDayCount?: number;
  /** The phrase names only a weekday, or only a day of the month. */
  repeatUnit?: 'week' | 'month';
  isHoliday?: boolean;
  /** A second reading of the phrase. */
  otherStart?: Dayjs;
}

export interface DateMatch extends DateValue {
  startIndex: number;
  endIndex: number;
}

export interface DateRule {
  expression: RegExp;
  resolve(groups: (string | undefined)[], context: DateContext): DateValue | undefined;
}

/** Returns the date in `year`, or without one the first that is not in the past. */
export function findYearlyDate(
  getDate: (year: number) => Dayjs | undefined,
  today: Dayjs,
  year?: string,
): Dayjs | undefined {
  if (year) return getDate(Number(year.padStart(4, '20')));
  return Array.from({ length: SEARCH_YEAR_COUNT }, (_, offset) =>
    getDate(today.year() + offset),
  ).find((date) => date && !date.isBefore(today));
}

export const MONTH_PHRASE = String.raw`(?:(?:this|the|(?:the )?next) month|(?:next |this )?${MONTH}(?:[ ,/-]+20\d\d| next year)?)`;

/** Returns the first day of the month that `phrase`, a match of MONTH_PHRASE, names. */
export function resolveMonth(phrase: string, today: Dayjs): Dayjs {
  const currentMonth = today.startOf('month');
  const earliestMonth = currentMonth.add(/next(?! year)/i.test(phrase) ? 1 : 0, 'month');
  if (/month/i.test(phrase)) return earliestMonth;

  const month = parseMonth(phrase.replace(/^(next|this) /i, ''));
  const year = /next year/i.test(phrase) ? `${today.year() + 1}` : /\d{4}/.exec(phrase)?.[0];
  return findYearlyDate(
    (candidateYear) => createDate(candidateYear, month, 1),
    earliestMonth,
    year,
  )!;
}

import type { Dayjs } from 'dayjs';

import { getWeekdayInWeek, MONDAY } from '../../calendar.ts';
import { buildPattern, joinAlternatives, joinWords } from '../patterns.ts';
import type { Scanner } from '../scanner.ts';
import { NUMBER } from '../vocabulary.ts';
import { MONTH_PHRASE, resolveMonth } from './date-match.ts';

const PART = '(?:(early|beginning of|start of|mid|middle of|late|later|end of)[ -](?:in )?)';
/** Without a preposition or a year, "may", "march" and "Jan" are more likely other words. */
const AMBIGUOUS_MONTH = String.raw`(?:may|march|mar|jan)\b(?![ ,/-]+20)`;
const MONTH_PREFIX = joinAlternatives(
  `(?:in|during|for) (?:the )?${PART}?`,
  PART,
  `(?!${AMBIGUOUS_MONTH})`,
);
/** "In May" or "late June", but not "April's" or "in Mar del Plata". */
const MONTH_PATTERN = buildPattern`\b${MONTH_PREFIX}(${MONTH_PHRASE})\b(?!'s| del)`;
const WEEK_PATTERN = buildPattern`\b${PART}?(?:(this|current|the)|next|following|(?:up)?coming) (?:work(?:ing)? ?)?week\b`;
/** Seasons depend on the hemisphere, and these holidays on the country or a lunar calendar. */
const SEASON = joinWords(`
  spring, summer, autumn, winter, monsoon, diwali, holi, eid, new year, new years, new year's,
  christmas, easter`);
const UNDATED_PERIOD = joinAlternatives(
  `(?:this |next |the )?(?!winter park)${SEASON}`,
  '(?:this|next|the) (?:fall|year|holidays)',
  `(?:within|next) (?:${NUMBER}|an?|few) (?:day|week|month)s?`,
  joinWords('a few days, a few weeks, a few months, soon, some-time'),
);
const UNDATED_PATTERN = buildPattern`\b(?:in )?(${UNDATED_PERIOD})\b`;

/** A period in which the event starts on an unknown day. */
export interface VaguePeriod {
  phrase: string;
  start?: Dayjs;
  end?: Dayjs;
}

function getFirstDayOfPart(part = ''): number {
  if (/^mid/i.test(part)) return 10;
  return /^(late|end)/i.test(part) ? 18 : 1;
}

export function readVaguePeriod(scanner: Scanner, today: Dayjs): VaguePeriod | undefined {
  const monthMatch = scanner.consume(MONTH_PATTERN);
  const weekMatch = scanner.consume(WEEK_PATTERN);
  const undatedPhrase = scanner.consume(UNDATED_PATTERN)?.[1];
  if (monthMatch) {
    const month = resolveMonth(monthMatch[3]!, today);
    return {
      phrase: monthMatch[0].replace(/^(in|during|for) (the (?!month|next))?/i, ''),
      start: month.date(getFirstDayOfPart(monthMatch[1] ?? monthMatch[2])),
      end: month.date(month.daysInMonth()),
    };
  }
  if (weekMatch) {
    const start = getWeekdayInWeek(today.add(weekMatch[2] ? 0 : 1, 'week'), MONDAY);
    return { phrase: weekMatch[0], start, end: start.add(6, 'day') };
  }
  return undatedPhrase ? { phrase: undatedPhrase } : undefined;
}

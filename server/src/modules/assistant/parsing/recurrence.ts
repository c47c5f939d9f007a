import { SATURDAY, SUNDAY } from '../calendar.ts';
import { buildPattern } from './patterns.ts';
import type { Scanner } from './scanner.ts';
import { NUMBER, parseNumber, parseWeekday, WEEKDAY } from './vocabulary.ts';

const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

const DAY_NAME = `(?:${WEEKDAY}|weekend|weekday)`;
const DAY_LIST = String.raw`${DAY_NAME}s?(?:(?:,? and |, ?| ?[&/] ?)${DAY_NAME}s?)*`;
/** A list that starts with a plural, as in "Tuesdays and Thursdays". */
const PLURAL_DAY_LIST = String.raw`(?=\w+(?:day|end)s\b)${DAY_LIST}`;
/** Not the number of "in 2 weekends" or the end of a date or a time. */
const COUNT = String.raw`(?<!in |[\d/.:-])\b(?:for |over )?(${NUMBER})`;
/** "Three consecutive Saturdays" */
const COUNTED_PATTERN = buildPattern`${COUNT} (?:consecutive |(alternate) )?(${PLURAL_DAY_LIST})\b(?! from now)`;
const BEFORE_UNCOUNTED_PLURAL = `(?=${PLURAL_DAY_LIST})(?<!${NUMBER} )`;
/** "Every other Tuesday", "alternate Fridays" or "Mondays". */
const REPEATED_PATTERN = buildPattern`\b(?:(?:every|each) (other |second )?|(alternate) |${BEFORE_UNCOUNTED_PLURAL})(${DAY_LIST})\b`;
const INTERVAL_PATTERN = buildPattern`\b(?:(fortnightly|biweekly|every (?:other|two|2) weeks?)|weekly|every week|once a week)\b`;
const SESSION_COUNT_PATTERN = buildPattern`\b(?:for |over )?(${NUMBER})[ |-]+(?:sessions?|classes|lessons|parts?)\b`;
const WORKING_WEEK_PATTERN = buildPattern`\bmon(?:day)? ?(?:-|to) ?fri(?:day)?\b`;
const WEEK_COUNT_PATTERN = buildPattern`(?<!in )\b${NUMBER}[ -]weeks?\b`;
const WEEKDAY_PATTERN = new RegExp(WEEKDAY, 'gi');

export interface Recurrence {
  /** Empty for the weekday of the first session. */
  weekdays: number[];
  intervalWeeks: number;
}

/** Rewrites "Monday evenings" as "Mondays evening", so that the weekday alone shows the repetition. */
export function pluralizeWeekdays(text: string): string {
  return text.replace(/day (morning|afternoon|evening|night)s\b/gi, 'days $1');
}

function parseWeekdays(list: string): number[] {
  if (/weekend/i.test(list)) return [SATURDAY, SUNDAY];
  if (/weekday/i.test(list)) return WORKING_WEEKDAYS;
  return [...new Set(list.match(WEEKDAY_PATTERN)?.map(parseWeekday))];
}

/** Reads "three Saturdays", "every other Tuesday", "weekly" and "6 sessions". */
export function readRecurrence(scanner: Scanner): {
  recurrence?: Recurrence;
  sessionCount?: number;
} {
  // "Mon-Fri" repeats if the text also counts weeks.
  if (WEEK_COUNT_PATTERN.test(scanner.text))
    scanner.rewrite(WORKING_WEEK_PATTERN, () => 'weekdays');
  const interval = scanner.consume(INTERVAL_PATTERN);
  const counted = scanner.consume(COUNTED_PATTERN);
  const repeated = scanner.consume(REPEATED_PATTERN);
  const sessionCountText = scanner.consume(SESSION_COUNT_PATTERN)?.[1];

  const weekdays = parseWeekdays(counted?.[3] ?? repeated?.[3] ?? '');
  const isFortnightly = Boolean(interval?.[1] ?? counted?.[2] ?? repeated?.[1] ?? repeated?.[2]);
  const weekSessionCount = counted?.[1] ? parseNumber(counted[1]) * weekdays.length : undefined;
  return {
    recurrence:
      interval || weekdays.length > 0
        ? { weekdays, intervalWeeks: isFortnightly ? 2 : 1 }
        : undefined,
    sessionCount:
      (sessionCountText ? parseNumber(sessionCountText) : weekSessionCount) || undefined,
  };
}

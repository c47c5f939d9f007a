import type { Dayjs } from 'dayjs';

import { buildPattern, DAY_OF_MONTH, RANGE_WORD } from '../vocabulary.ts';
import type { DateMatch } from './date-match.ts';
import type { VaguePeriod } from './vague-dates.ts';

const CONNECTOR = `(?:${RANGE_WORD}|or|/|&)`;
const UNDATED_PERIOD =
  '(?:spring|summer|autumn|fall|winter|monsoon|(?:school )?holidays|half[ -]term|diwali|holi|eid|pongal|ramadan|carnival|(?:my|his|her) birthday)';
/** "16 or 23 Jan" and "after the 20th" do not start on the day that was read. */
const PREFIX_PATTERN = buildPattern`(?:\b${DAY_OF_MONTH} ?${CONNECTOR}|\b(?:after|before|following|second|third|last|not|a|any|some|one)) ?(?:the )?$`;
const SUFFIX_PATTERN = buildPattern`^ ?(?:${CONNECTOR} ?(?:the )?${DAY_OF_MONTH}\b|or (?:the )?(?:next|following|one after|week after)\b|week\b|after(?= ?(?:$|[,;.]|that\b|pay ?day|exams?))|(?:after|before|of|in|during|over) (?:the )?${UNDATED_PERIOD}\b)`;
const SHIFT_PATTERN = buildPattern`\b(?:(?:week|weekend|one) (?:after|before)|(?:day|night|evening) (?:before|earlier)|a day early|following (?:week|weekend|one))\b`;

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

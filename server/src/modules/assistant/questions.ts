import type { Dayjs } from 'dayjs';

import { calendarDateSchema } from '../../http/schemas.ts';
import { formatDate, FRIDAY, getWeekdayOnOrAfter, SATURDAY } from './calendar.ts';
import type { ParsedRequest } from './parsing/parse-request.ts';
import type { Schedule } from './schedule.ts';
import { MAX_DAY_COUNT, type Option, type Question } from './schemas.ts';

const DATE_OPTION_COUNT = 4;

export const GROUP_SIZE_QUESTION: Question = {
  field: 'groupSize',
  reason: 'missing',
  options: [2, 4, 6, 10, 20].map((groupSize) => ({ answers: { groupSize } })),
};

/** Distinguishes a step's question from its result. */
export function isQuestion(result: object | undefined): result is Question {
  return result !== undefined && 'reason' in result;
}

/** Returns no option for a date that the API would not accept as an answer. */
function toDateOptions(date: Dayjs): Option[] {
  const startDate = formatDate(date);
  return calendarDateSchema.safeParse(startDate).success ? [{ answers: { startDate } }] : [];
}

/** Offers each day of a short period, and otherwise the usual starting weekday of each week. */
function suggestDates(
  { dates, recurrence }: ParsedRequest,
  dayCount: number,
  today: Dayjs,
): Dayjs[] {
  const { start, end } = dates.vaguePeriod ?? {};
  if (dates.vaguePeriod && !start) return [];

  const firstDate = start?.isAfter(today) ? start : today.add(1, 'day');
  const statedWeekday = dates.weekday ?? recurrence?.weekdays[0];
  const isShortPeriod =
    statedWeekday === undefined && end !== undefined && end.diff(firstDate, 'day') < 7;
  const firstWeekday = getWeekdayOnOrAfter(
    firstDate,
    statedWeekday ?? (dayCount > 2 ? FRIDAY : SATURDAY),
  );
  const suggestions = isShortPeriod
    ? Array.from({ length: 7 }, (_, index) => firstDate.add(index, 'day'))
    : Array.from({ length: DATE_OPTION_COUNT }, (_, index) => firstWeekday.add(index, 'week'));
  return suggestions.filter((date) => !end || !date.isAfter(end));
}

function findStartDateQuestion(
  parsed: ParsedRequest,
  schedule: Schedule,
  today: Dayjs,
): Question | undefined {
  const [start] = schedule.dates;
  if (start && !start.isBefore(today)) return undefined;

  const field = 'startDate';
  const { conflictingDates, vaguePeriod } = parsed.dates;
  const options = suggestDates(parsed, schedule.dayCount ?? 1, today).flatMap(toDateOptions);
  if (start) return { field, reason: 'past', options };
  if (conflictingDates) {
    const futureDates = conflictingDates.filter((date) => !date.isBefore(today));
    return {
      field,
      reason: 'ambiguous',
      options: futureDates.slice(0, DATE_OPTION_COUNT).flatMap(toDateOptions),
    };
  }
  return {
    field,
    reason: vaguePeriod ? 'vague' : 'missing',
    subject: vaguePeriod?.phrase,
    options,
  };
}

export function listScheduleQuestions(
  parsed: ParsedRequest,
  schedule: Schedule,
  today: Dayjs,
): Question[] {
  const startDateQuestion = findStartDateQuestion(parsed, schedule, today);
  const questions = startDateQuestion ? [startDateQuestion] : [];
  if ((schedule.dayCount ?? 0) > MAX_DAY_COUNT) {
    const options = [14, 21, MAX_DAY_COUNT].map((dayCount) => ({ answers: { dayCount } }));
    questions.push({ field: 'dayCount', reason: 'tooManyDays', options });
  }
  if (schedule.conflictingDayCounts) {
    const dayCounts = schedule.conflictingDayCounts.map((count) => Math.min(count, MAX_DAY_COUNT));
    const options = [...new Set(dayCounts)].map((dayCount) => ({ answers: { dayCount } }));
    questions.push({ field: 'dayCount', reason: 'ambiguous', options });
  }
  return questions;
}

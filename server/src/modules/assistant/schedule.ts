import type { Dayjs } from 'dayjs';

import { getWeekdayInWeek, MONDAY, parseDate } from './calendar.ts';
import { isJourney, type ParsedRequest } from './parsing/parse-request.ts';
import type { Recurrence } from './parsing/recurrence.ts';
import { MAX_DAY_COUNT, type Answers } from './schemas.ts';

const DEFAULT_RECURRING_WEEK_COUNT = 4;

export interface Schedule {
  /** The date of each possible plan day, in order. Empty while the start is unknown. */
  dates: Dayjs[];
  /** Undefined if the planner is to propose it. It can exceed MAX_DAY_COUNT. */
  dayCount?: number;
  /** The lengths of a date range and of a stated duration that disagree. */
  conflictingDayCounts?: number[];
}

/** Lists one date more than a plan can have, so that a schedule that is too long is detected. */
function listDates(start: Dayjs, recurrence?: Recurrence): Dayjs[] {
  const weekdays = recurrence?.weekdays.length ? recurrence.weekdays : [start.day()];
  const dates: Dayjs[] = [];
  const getWeekIndex = (date: Dayjs): number =>
    date.diff(getWeekdayInWeek(dates[0] ?? date, MONDAY), 'week');
  for (let date = start; dates.length <= MAX_DAY_COUNT; date = date.add(1, 'day')) {
    if (
      !recurrence ||
      (weekdays.includes(date.day()) && getWeekIndex(date) % recurrence.intervalWeeks === 0)
    ) {
      dates.push(date);
    }
  }
  return dates;
}

function countSessions(
  parsed: ParsedRequest,
  recurrence: Recurrence,
  dates: Dayjs[],
): number | undefined {
  const periodDayCount =
    parsed.dayCount ?? DEFAULT_RECURRING_WEEK_COUNT * 7 * recurrence.intervalWeeks;
  const statedEnd =
    parsed.dates.end ?? (parsed.dayCount ? undefined : parsed.dates.vaguePeriod?.end);
  const end = statedEnd ?? dates[0]?.add(periodDayCount - 1, 'day');
  return dates.filter((date) => !date.isAfter(end)).length || undefined;
}

/** Combines the dates of the text with the answers, which outrank it. */
export function buildSchedule(parsed: ParsedRequest, answers: Answers): Schedule {
  const { start: statedStart, end, listedDates, impliedDayCount } = parsed.dates;
  const start = answers.startDate ? parseDate(answers.startDate) : statedStart;

  if (start && listedDates && !isJourney(parsed.type)) {
    const shiftedDates = listedDates.map((date) => date.add(start.diff(statedStart, 'day'), 'day'));
    const dates = [...shiftedDates, ...listDates(shiftedDates.at(-1)!.add(1, 'day'))];
    return { dates, dayCount: answers.dayCount ?? listedDates.length };
  }

  const dates = start ? listDates(start, parsed.recurrence) : [];
  const rangeDayCount = end && Math.abs(end.diff(statedStart, 'day')) + 1;
  // One day of difference is a way of counting, as in "Friday night to Sunday, 2 days".
  const isOpen = !answers.dayCount && !parsed.recurrence;
  if (isOpen && rangeDayCount && parsed.dayCount && Math.abs(rangeDayCount - parsed.dayCount) > 1)
    return { dates, conflictingDayCounts: [rangeDayCount, parsed.dayCount] };

  const statedDayCount = parsed.recurrence
    ? countSessions(parsed, parsed.recurrence, dates)
    : (rangeDayCount ?? parsed.dayCount ?? impliedDayCount);
  return { dates, dayCount: answers.dayCount ?? parsed.sessionCount ?? statedDayCount };
}

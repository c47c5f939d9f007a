import { DATE_FORMAT, dayjs, getCalendarDate } from '../../dates.ts';
import type { EventRow } from '../../db/tables/events.ts';
import { ValidationError } from '../../http/errors.ts';
import type { PlanInput } from './schemas.ts';

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function validatePlan({ days, agenda }: PlanInput): void {
  if (days.slice(1).some((day, index) => day.dayOffset <= days[index]!.dayOffset)) {
    throw new ValidationError('plan_days_unordered', 'dayOffset must increase from day to day');
  }
  const invalidItem = agenda.find((item) => item.dayIndex >= days.length);
  if (invalidItem) {
    throw new ValidationError(
      'agenda_day_missing',
      `agenda dayIndex ${invalidItem.dayIndex} is not below the day count ${days.length}`,
    );
  }
}

/** Days are never dropped implicitly: a request that shortens the event must also send `plan`. */
export function validateDaysWithinEvent(
  { startAt, endAt, timezone }: EventRow,
  { days }: PlanInput,
): void {
  const startDate = getCalendarDate(startAt, timezone);
  const endDate = getCalendarDate(endAt, timezone);
  const dayIndex = days.findIndex((day) => addDays(startDate, day.dayOffset) > endDate);
  if (dayIndex >= 0) {
    throw new ValidationError(
      'plan_exceeds_event',
      `plan days from dayIndex ${dayIndex} are after the end date ${endDate}`,
      { dayIndex },
    );
  }
}

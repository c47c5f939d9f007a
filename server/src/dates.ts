import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone.js';
import utcPlugin from 'dayjs/plugin/utc.js';

import { calendarDateSchema } from './http/schemas.ts';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

/** Code that calls `utc` or `tz` imports dayjs from here, where those plugins are registered. */
export { dayjs };

export const DATE_FORMAT = 'YYYY-MM-DD';

export function getCalendarDate(instant: Date | string, timezone: string): string {
  return dayjs(instant).tz(timezone).format(DATE_FORMAT);
}

/** Joins strings of digits. A two-digit `year` is in this century. Undefined for an invalid date. */
export function buildCalendarDate(year: string, month: string, day: string): string | undefined {
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).data;
}

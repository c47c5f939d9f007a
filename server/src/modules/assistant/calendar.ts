import type { Dayjs } from 'dayjs';

import { DATE_FORMAT, dayjs } from '../../dates.ts';

export const MINUTES_PER_DAY = 24 * 60;
// Weekdays are numbered from Sunday, as in `Date`.
export const SUNDAY = 0;
export const MONDAY = 1;
export const THURSDAY = 4;
export const FRIDAY = 5;
export const SATURDAY = 6;

/** A calendar date is held as midnight UTC, so that its arithmetic ignores daylight saving. */
export function parseDate(date: string): Dayjs {
  return dayjs.utc(date);
}

export function formatDate(date: Dayjs): string {
  return date.format(DATE_FORMAT);
}

export function isMonthFirst(locale: string): boolean {
  const partTypes = new Intl.DateTimeFormat(locale).formatToParts().map(({ type }) => type);
  return partTypes.indexOf('month') < partTypes.indexOf('day');
}

/** `month` is from 1 to 12. Returns undefined for a date that does not exist. */
export function createDate(year: number, month: number, day: number): Dayjs | undefined {
  const date = dayjs.utc(Date.UTC(year, month - 1, day));
  return date.month() === month - 1 && date.date() === day ? date : undefined;
}

export function getWeekdayOnOrAfter(date: Dayjs, weekday: number): Dayjs {
  return date.add((weekday - date.day() + 7) % 7, 'day');
}

/** Returns `weekday` in the week of `date`, which runs from Monday to Sunday. */
export function getWeekdayInWeek(date: Dayjs, weekday: number): Dayjs {
  return getWeekdayOnOrAfter(getWeekdayOnOrAfter(date.subtract(6, 'day'), MONDAY), weekday);
}

/** Formats minutes after midnight as HH:mm. A time after the next midnight wraps. */
export function formatTime(minutes: number): string {
  return dayjs.utc(minutes * 60_000).format('HH:mm');
}

export function toInstant(date: Dayjs, minutes: number, timezone: string): string {
  return dayjs.tz(date.add(minutes, 'minute').format('YYYY-MM-DD HH:mm'), timezone).toISOString();
}

/** Converts a duration to minutes, rounded up to a multiple of 5. */
export function toScheduleMinutes(durationS: number): number {
  return Math.ceil(durationS / 300) * 5;
}

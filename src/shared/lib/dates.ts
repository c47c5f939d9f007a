import dayjs, { type Dayjs } from 'dayjs';
import utcPlugin from 'dayjs/plugin/utc';
import { getCalendars } from 'expo-localization';

import { i18n } from '../i18n';
import { getUtcOffsetMinutes } from './timezones';

dayjs.extend(utcPlugin);

export { dayjs };

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = getCalendars()[0].uses24hourClock === false ? 'h:mm a' : 'HH:mm';

// In this file, an `instant` is an ISO 8601 timestamp, and a `date` is an instant or a calendar
// date (YYYY-MM-DD). `timezone` defaults to the device's and has no effect on a calendar date.

/** An older phone lacks the newest zone names, such as Europe/Kyiv. */
export function isTimezoneSupported(timezone: string): boolean {
  try {
    return Number.isFinite(getUtcOffsetMinutes(Date.now(), timezone));
  } catch {
    return false;
  }
}

/** Uses the device's zone if it does not support `timezone`. */
export function parseInstant(instant: string, timezone?: string): Dayjs {
  const deviceTime = dayjs(instant);
  if (!timezone) return deviceTime;
  try {
    return deviceTime.utcOffset(getUtcOffsetMinutes(deviceTime.valueOf(), timezone));
  } catch {
    return deviceTime;
  }
}

/** Returns midnight UTC of the calendar day, so that day arithmetic ignores clock changes. */
function parseDay(date: string, timezone?: string): Dayjs {
  return dayjs.utc(getCalendarDate(date, timezone));
}

function getYearFormat(day: Dayjs): string {
  return day.year() === dayjs().year() ? '' : ' YYYY';
}

export function getDeviceTimezone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function getCalendarDate(date: string, timezone?: string): string {
  if (date.length === CALENDAR_DATE_FORMAT.length) return date;
  return parseInstant(date, timezone).format(CALENDAR_DATE_FORMAT);
}

export function getToday(timezone?: string): string {
  return getCalendarDate(new Date().toISOString(), timezone);
}

export function addDays(calendarDate: string, dayCount: number): string {
  return parseDay(calendarDate).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

/** Returns 0 for the same calendar day, and a negative number if `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string, timezone?: string): number {
  return parseDay(endDate, timezone).diff(parseDay(startDate, timezone), 'day');
}

/** "08:04", or "8:04 am" on a device with a 12-hour clock. */
export function formatTime(instant: string, timezone?: string): string {
  return parseInstant(instant, timezone).format(TIME_FORMAT);
}

/** As `formatTime`, for a wall-clock time in HH:mm. */
export function formatTimeOfDay(timeOfDay: string): string {
  return dayjs.utc(`2000-01-01T${timeOfDay}`).format(TIME_FORMAT);
}

/** "15 Jan", with the year unless it is the current one. */
export function formatDate(date: string, timezone?: string): string {
  const day = parseDay(date, timezone);
  return day.format(`D MMM${getYearFormat(day)}`);
}

/** "Fri 15 Jan" */
export function formatWeekdayDate(date: string, timezone?: string): string {
  const day = parseDay(date, timezone);
  return day.format(`ddd D MMM${getYearFormat(day)}`);
}

/** "Fri 15 Jan, 08:00" */
export function formatDateTime(instant: string, timezone?: string): string {
  return `${formatWeekdayDate(instant, timezone)}, ${formatTime(instant, timezone)}`;
}

interface DateRangeOptions {
  timezone?: string;
  hasWeekdays?: boolean;
}

/** "15–18 Jan", "30 Jan – 2 Feb", or with weekdays "Fri 15 – Mon 18 Jan". */
export function formatDateRange(
  startDate: string,
  endDate: string,
  { timezone, hasWeekdays = false }: DateRangeOptions = {},
): string {
  const start = parseDay(startDate, timezone);
  const end = parseDay(endDate, timezone);
  const dayFormat = hasWeekdays ? 'ddd D' : 'D';
  if (!start.isSame(end, 'year')) {
    return [start, end].map((day) => day.format(`${dayFormat} MMM YYYY`)).join(' – ');
  }

  const endText = end.format(`${dayFormat} MMM${getYearFormat(end)}`);
  if (start.isSame(end)) return endText;
  if (!start.isSame(end, 'month')) return `${start.format(`${dayFormat} MMM`)} – ${endText}`;
  return `${start.format(dayFormat)}${hasWeekdays ? ' – ' : '–'}${endText}`;
}

/** "Today", "Yesterday", "Tomorrow" or "Fri 15 Jan". */
export function formatRelativeDay(date: string, timezone?: string): string {
  const dayOffset = countDaysBetween(getToday(timezone), date, timezone);
  if (dayOffset === 0) return i18n.t('event:dates.today');
  if (dayOffset === -1) return i18n.t('event:dates.yesterday');
  if (dayOffset === 1) return i18n.t('event:dates.tomorrow');
  return formatWeekdayDate(date, timezone);
}

/** The timestamp of a list row: "08:04" today, then "Yesterday", "Fri" and "15 Jan". */
export function formatListTimestamp(instant: string): string {
  const ageDays = countDaysBetween(instant, getToday());
  if (ageDays <= 0) return formatTime(instant);
  if (ageDays === 1) return i18n.t('event:dates.yesterday');
  return ageDays < 7 ? dayjs(instant).format('ddd') : formatDate(instant);
}

/** "now", "12 min ago", "3 h ago" or "2 days ago". */
export function formatAge(instant: string, nowMs: number = Date.now()): string {
  const now = dayjs.utc(nowMs);
  const unit = (['day', 'hour', 'minute'] as const).find((unit) => now.diff(instant, unit) >= 1);
  if (!unit) return i18n.t('event:dates.now');
  return i18n.t(`event:dates.age.${unit}`, { count: now.diff(instant, unit) });
}

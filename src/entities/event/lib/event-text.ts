import type { Event } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import {
  countDaysBetween,
  dayjs,
  formatDateRange,
  formatTime,
  formatWeekdayDate,
  parseInstant,
} from '@/shared/lib/dates';
import { formatMoney } from '@/shared/lib/money';

import { getEventPhase } from './event-phase';

/** The fields that an event shares with an invite preview. */
export type EventSummary = Pick<
  Event,
  'title' | 'type' | 'startAt' | 'endAt' | 'timezone' | 'isPaid' | 'priceMinor' | 'currency'
>;

/** "Fri 15 – Mon 18 Jan · Road trip · Free" */
export function formatEventSummary(event: EventSummary): string {
  return [
    formatDateRange(event.startAt, event.endAt, { timezone: event.timezone, hasWeekdays: true }),
    i18n.t(`event:types.${event.type}`),
    event.isPaid ? formatMoney(event.priceMinor, event.currency) : i18n.t('event:free'),
  ].join(' · ');
}

export function getOriginLabel(type: Event['type']): string {
  return i18n.t(type === 'roadTrip' || type === 'trek' ? 'event:origin' : 'event:location');
}

/** Returns "New York" for America/New_York. */
export function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** "09:00", or "09:00 Bangkok time" if the device's clock shows another time at `instant`. */
export function formatEventTime(instant: string, timezone: string): string {
  const time = formatTime(instant, timezone);
  if (parseInstant(instant, timezone).utcOffset() === dayjs(instant).utcOffset()) return time;
  return i18n.t('event:zonedTime', { time, city: getTimezoneCity(timezone) });
}

export function formatEventDateTime(instant: string, timezone: string): string {
  return `${formatWeekdayDate(instant, timezone)}, ${formatEventTime(instant, timezone)}`;
}

/** "Live · Day 1 of 4", "Tomorrow", "In 12 days" or "Ended". Days are those of the event's zone. */
export function formatEventPhase(event: Event, nowMs: number): string {
  const phase = getEventPhase(event, nowMs);
  if (phase !== 'live' && phase !== 'upcoming') return i18n.t(`event:phases.${phase}`);

  const { startAt, endAt, timezone } = event;
  const dayIndex = countDaysBetween(startAt, new Date(nowMs).toISOString(), timezone);
  if (phase === 'live') {
    const dayCount = countDaysBetween(startAt, endAt, timezone) + 1;
    if (dayCount === 1) return i18n.t('event:phases.live');
    return i18n.t('event:phases.liveDay', { dayNumber: dayIndex + 1, dayCount });
  }
  if (dayIndex === 0) return i18n.t('event:dates.today');
  if (dayIndex === -1) return i18n.t('event:dates.tomorrow');
  return i18n.t('event:phases.upcoming', { count: -dayIndex });
}

import type { MapPoint } from '@/shared/device';
import { i18n } from '@/shared/i18n';
import {
  formatAge,
  formatDateTime,
  formatTime,
  getCalendarDate,
  getToday,
} from '@/shared/lib/dates';
import { formatDistance } from '@/shared/lib/measurements';

import { calculateOffset } from './geometry';

/** Below this distance, the direction is GPS noise. */
const NEARBY_DISTANCE_M = 25;
const MIN_SHOWN_ACCURACY_M = 10;

/** "31 km east" or "nearby". */
export function formatOffset(from: MapPoint, to: MapPoint): string {
  const { distanceM, direction } = calculateOffset(from, to);
  if (distanceM < NEARBY_DISTANCE_M) return i18n.t('location:nearby');
  return i18n.t('location:offset', {
    distance: formatDistance(distanceM),
    direction: i18n.t(`location:directions.${direction}`),
  });
}

export function formatCoordinates({ lat, lng }: MapPoint): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** "±20 m", with a no-break space. */
export function formatAccuracy(accuracyM: number): string {
  return `±${formatDistance(Math.max(accuracyM, MIN_SHOWN_ACCURACY_M))}`.replace(' ', '\u00A0');
}

/** As `formatAge`, with "just now" in place of "now". */
export function formatPastAge(instant: string, nowMs: number): string {
  return nowMs - Date.parse(instant) < 60_000
    ? i18n.t('location:status.justNow')
    : formatAge(instant, nowMs);
}

/** The time, with the date unless it is today. */
export function formatRecentTime(instant: string): string {
  return getCalendarDate(instant) === getToday() ? formatTime(instant) : formatDateTime(instant);
}

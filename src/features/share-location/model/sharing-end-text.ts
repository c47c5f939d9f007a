import { i18n } from '@/shared/i18n';
import {
  countDaysBetween,
  formatDate,
  formatTime,
  getToday,
  parseInstant,
} from '@/shared/lib/dates';

/** "Until the trip ends on Monday" */
export function describeSharingEnd(endAt: string): string {
  const dayCount = countDaysBetween(getToday(), endAt);
  if (dayCount <= 0) return i18n.t('location:sharing.untilTime', { time: formatTime(endAt) });
  const day = dayCount < 7 ? parseInstant(endAt).format('dddd') : formatDate(endAt);
  return i18n.t('location:sharing.untilDay', { day });
}

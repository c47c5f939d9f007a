import type { RepeatInterval } from '@/shared/api';
import { dayjs } from '@/shared/lib/dates';

/** The number of repeats after `startDate` and up to `today`, which the server adds at once. */
export function countPastRepeats(
  startDate: string,
  interval: RepeatInterval,
  today: string,
): number {
  return Math.max(dayjs.utc(today).diff(dayjs.utc(startDate), interval), 0);
}

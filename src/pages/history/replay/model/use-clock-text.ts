import { useMemo } from 'react';

import { dayjs, formatTimeOfDay, formatWeekdayDate, parseInstant } from '@/shared/lib/dates';

/** A zone's UTC offset changes only on the half hour. */
const OFFSET_INTERVAL_S = 30 * 60;

/** Converting to a zone is too slow for every frame, so the offset is looked up once per interval. */
export function useClockText(timeS: number, timezone: string): { date: string; time: string } {
  const intervalStartS = timeS - (timeS % OFFSET_INTERVAL_S);
  const offsetMinutes = useMemo(
    () => parseInstant(dayjs.unix(intervalStartS).toISOString(), timezone).utcOffset(),
    [intervalStartS, timezone],
  );
  const wallClock = dayjs.utc(timeS * 1000).add(offsetMinutes, 'minute');
  return {
    date: formatWeekdayDate(wallClock.format('YYYY-MM-DD')),
    time: formatTimeOfDay(wallClock.format('HH:mm')),
  };
}

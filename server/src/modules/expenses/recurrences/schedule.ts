import { DATE_FORMAT, dayjs } from '../../../dates.ts';
import type { RecurrenceRow } from '../../../db/tables/expenses.ts';

type Schedule = Pick<RecurrenceRow, 'startDate' | 'interval' | 'occurrenceCount'>;

/** Counts from `startDate`, so that 31 January is followed by 28 February and then 31 March. */
export function getNextDate({ startDate, interval, occurrenceCount }: Schedule): string {
  return dayjs.utc(startDate).add(occurrenceCount, interval).format(DATE_FORMAT);
}

/** The dates up to `today` that have no occurrence yet. */
export function listDueDates(schedule: Schedule, today: string): string[] {
  const dates: string[] = [];
  for (let { occurrenceCount } = schedule; ; occurrenceCount += 1) {
    const date = getNextDate({ ...schedule, occurrenceCount });
    if (date > today) return dates;
    dates.push(date);
  }
}

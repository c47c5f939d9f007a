import { z } from 'zod';

import { getCalendarDate } from '../../../dates.ts';
import { defineJob, enqueueJob } from '../../../jobs/define-job.ts';
import { addDueOccurrences } from './add-occurrences.ts';
import { listDueRecurrences } from './repository.ts';

/** UTC+14, where each date begins first. */
const EARLIEST_TIMEZONE = 'Pacific/Kiritimati';

export const repeatExpenseJob = defineJob({
  name: 'repeat_expense',
  payload: z.object({ id: z.string(), eventId: z.string() }),
  run: (context, recurrence) => addDueOccurrences(context, recurrence, new Date()),
});

/** Enqueues one job per recurrence, so that a failing one does not delay the others. */
export const findDueRecurrencesJob = defineJob({
  name: 'find_due_recurrences',
  payload: z.object({}),
  schedule: '5 * * * *',
  async run(context) {
    const today = getCalendarDate(new Date(), EARLIEST_TIMEZONE);
    for (const { id, eventId } of await listDueRecurrences(context.db, today)) {
      await enqueueJob(context, repeatExpenseJob, { id, eventId });
    }
  },
});

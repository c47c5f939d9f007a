import dayjs from 'dayjs';

import type { ServerContext } from '../../../context.ts';
import type { ExpenseRow, RecurrenceRow } from '../../../db/tables/expenses.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { ValidationError } from '../../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../../http/pagination.ts';
import { idSchema } from '../../../http/schemas.ts';
import { enqueueJob } from '../../../jobs/define-job.ts';
import { listActiveUserIds, lockEvent, requireParticipant } from '../../access/index.ts';
import { requireEditPermission } from '../edit-service.ts';
import { endRecurrence } from './end-recurrence.ts';
import { repeatExpenseJob } from './jobs.ts';
import {
  findRecurrence,
  listRecurrenceRows,
  saveRecurrence,
  type Recurrence,
} from './repository.ts';
import { getNextDate } from './schedule.ts';
import type { StopReason } from './schemas.ts';
import { findStopReason } from './stop-reason.ts';

const MAX_START_AGE_DAYS = 366;

/** Makes `expense` the first occurrence. If its date is past, a job adds the missed ones. */
export async function startRecurrence(
  context: ServerContext,
  { id, eventId, date }: ExpenseRow,
  interval: RecurrenceRow['interval'],
): Promise<void> {
  if (dayjs().diff(date, 'day') > MAX_START_AGE_DAYS) {
    throw new ValidationError(
      'repeat_start_too_old',
      `date ${date} of a repeating expense is more than ${MAX_START_AGE_DAYS} days ago`,
    );
  }
  const schedule = { interval, startDate: date, occurrenceCount: 1 };
  await saveRecurrence(context.db, { id, eventId, ...schedule, nextDate: getNextDate(schedule) });
  await enqueueJob(context, repeatExpenseJob, { id, eventId });
}

export async function listRecurrences(
  context: ServerContext,
  userId: string,
  eventId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Recurrence & { stopReason?: StopReason }>> {
  const { event } = await requireParticipant(context, eventId, userId);
  const afterId = decodeCursor(cursor, idSchema);
  const rows = await listRecurrenceRows(context.db, eventId, { afterId, rowCount: limit + 1 });
  const activeUserIds = new Set(await listActiveUserIds(context.db, eventId));
  const recurrences = rows.map((row) => ({
    ...row,
    stopReason: findStopReason(event, row.latestExpense, activeUserIds),
  }));
  return buildPage(recurrences, limit, (recurrence) => recurrence.id);
}

/** Has no effect if the event has no such recurrence, as after an earlier stop. */
export function stopRecurrence(
  context: ServerContext,
  userId: string,
  eventId: string,
  recurrenceId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const { event, participant } = await requireParticipant(context, eventId, userId);
    await lockEvent(context.db, eventId);
    const latestExpense = (await findRecurrence(context.db, recurrenceId))?.latestExpense;
    if (latestExpense?.eventId !== eventId) return;

    requireEditPermission(participant, latestExpense);
    await endRecurrence(context, event, userId, { id: recurrenceId, latestExpense });
  });
}

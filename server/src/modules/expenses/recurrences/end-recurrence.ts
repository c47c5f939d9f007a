import type { ServerContext } from '../../../context.ts';
import type { EventRow } from '../../../db/tables/events.ts';
import { emitEventUpdate } from '../../access/index.ts';
import { postExpenseMessage } from '../expense-message.ts';
import { deleteRecurrence, type Recurrence } from './repository.ts';

/** Deletes the schedule and keeps its expenses. */
export async function endRecurrence(
  context: ServerContext,
  event: EventRow,
  actorId: string,
  { id, latestExpense }: Pick<Recurrence, 'id' | 'latestExpense'>,
): Promise<void> {
  await deleteRecurrence(context.db, id);
  emitEventUpdate(context, event.id, 'expenses');
  await postExpenseMessage(context, event, actorId, 'recurrenceStopped', latestExpense);
}

import type { EventRow } from '../../../db/tables/events.ts';
import type { ExpenseRow } from '../../../db/tables/expenses.ts';
import type { StopReason } from './schemas.ts';

/** Returns why `expense` cannot be repeated. A recurrence must not charge someone who has left. */
export function findStopReason(
  event: EventRow,
  expense: ExpenseRow,
  activeUserIds: Set<string>,
): StopReason | undefined {
  if (event.status === 'cancelled') return 'eventCancelled';
  const userIds = [expense.payerId, ...expense.splits.map((split) => split.userId)];
  return userIds.every((userId) => activeUserIds.has(userId)) ? undefined : 'participantRemoved';
}

import type { ServerContext } from '../../../context.ts';
import {
  listExpenseEntries,
  listSettlementEntries,
  reverseEntries,
} from '../balances/ledger-entries.ts';
import { postLedgerEntries } from '../post-ledger-entries.ts';
import { reassignExpense } from './reassign-expense.ts';
import {
  listUserExpenses,
  listUserSettlements,
  reassignSettlements,
  updateAssignments,
} from './repository.ts';

/** Moves every expense and settlement of `sourceId` to `targetId`. Call it under `lockEvent`. */
export async function mergeLedgerMembers(
  context: ServerContext,
  eventId: string,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const expenses = await listUserExpenses(context.db, eventId, sourceId);
  const settlements = await listUserSettlements(context.db, eventId, sourceId);
  const assignments = expenses.map((expense) => ({
    id: expense.id,
    ...reassignExpense(expense, sourceId, targetId),
  }));
  await updateAssignments(context.db, assignments);
  await reassignSettlements(context.db, eventId, sourceId, targetId);

  const expenseEntries = expenses.flatMap(listExpenseEntries);
  const keptSettlements = settlements.filter(
    ({ fromId, toId }) => ![fromId, toId].includes(targetId),
  );
  const previousEntries = [...expenseEntries, ...settlements.flatMap(listSettlementEntries)];
  const mergedEntries = [...expenseEntries, ...keptSettlements.flatMap(listSettlementEntries)].map(
    (entry) => (entry.userId === sourceId ? { ...entry, userId: targetId } : entry),
  );
  await postLedgerEntries(context, eventId, [...reverseEntries(previousEntries), ...mergedEntries]);
}

import type { ServerContext } from '../../context.ts';
import type { NewExpenseRow, NewSettlementRow } from '../../db/tables/expenses.ts';
import { listExpenseEntries, listSettlementEntries } from './balances/ledger-entries.ts';
import { postLedgerEntries } from './post-ledger-entries.ts';
import { insertExpenses } from './repository.ts';
import { insertSettlements } from './settlements/repository.ts';

/** A statement takes at most 65,535 parameters, and other requests run between the batches. */
const BATCH_SIZE = 200;

export interface LedgerRecords {
  expenses: NewExpenseRow[];
  settlements: NewSettlementRow[];
}

/** Adds valid records in bulk, in the caller's transaction. It posts no chat line or push. */
export async function addLedgerRecords(
  context: ServerContext,
  eventId: string,
  { expenses, settlements }: LedgerRecords,
): Promise<void> {
  for (let index = 0; index < Math.max(expenses.length, settlements.length); index += BATCH_SIZE) {
    await insertExpenses(context.db, expenses.slice(index, index + BATCH_SIZE));
    await insertSettlements(context.db, settlements.slice(index, index + BATCH_SIZE));
  }
  await postLedgerEntries(context, eventId, [
    ...expenses.flatMap(listExpenseEntries),
    ...settlements.flatMap(listSettlementEntries),
  ]);
}

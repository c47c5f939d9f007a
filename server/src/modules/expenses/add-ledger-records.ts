import type { ServerContext } from '../../context.ts';
import type { NewExpenseRow, NewSettlementRow } from '../../db/tables/expenses.ts';
import {
  listExpenseEntries,
  listSettlementEntries,
  sumEntries,
  type LedgerEntry,
} from './balances/ledger-entries.ts';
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
  let entries: LedgerEntry[] = [];
  for (let index = 0; index < Math.max(expenses.length, settlements.length); index += BATCH_SIZE) {
    const expenseBatch = expenses.slice(index, index + BATCH_SIZE);
    const settlementBatch = settlements.slice(index, index + BATCH_SIZE);
    await insertExpenses(context.db, expenseBatch);
    await insertSettlements(context.db, settlementBatch);
    entries = sumEntries([
      ...entries,
      ...expenseBatch.flatMap(listExpenseEntries),
      ...settlementBatch.flatMap(listSettlementEntries),
    ]);
  }
  await postLedgerEntries(context, eventId, entries);
}

import type { ServerContext } from '../../context.ts';
import type { NewExpenseRow, NewSettlementRow } from '../../db/tables/expenses.ts';
import {
  listExpenseEntries,
  listSettlementEntries,
  sumEntries,
  type LedgerEntry,
} from './balances/ledger-entries.ts';
import { insertExpenses, insertSettlements } from './bulk-repository.ts';
import { postLedgerEntries } from './post-ledger-entries.ts';

export interface LedgerRecords {
  expenses: NewExpenseRow[];
  settlements: NewSettlementRow[];
}

/** Adds valid records in bulk, in the caller's transaction. It posts no chat line or push. */
export async function addLedgerRecords(
  context: ServerContext,
  eventId: string,
  batches: Iterable<LedgerRecords> | AsyncIterable<LedgerRecords>,
): Promise<void> {
  let entries: LedgerEntry[] = [];
  for await (const { expenses, settlements } of batches) {
    await insertExpenses(context.db, expenses);
    await insertSettlements(context.db, settlements);
    entries = sumEntries([
      ...entries,
      ...expenses.flatMap(listExpenseEntries),
      ...settlements.flatMap(listSettlementEntries),
    ]);
  }
  await postLedgerEntries(context, eventId, entries);
}

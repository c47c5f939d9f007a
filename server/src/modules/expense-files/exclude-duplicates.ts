import type { Database } from '../../db/connection.ts';
import type { EventRow } from '../../db/tables/events.ts';
import { getRowKind } from './category-names.ts';
import type { IdentifiedRow } from './identify-rows.ts';
import { iterateInBatches } from './iterate-in-batches.ts';
import { readLedgerRows, type LedgerRow } from './ledger-rows.ts';
import { insertFingerprints } from './repository.ts';

function serializeLedgerRow(row: LedgerRow): string {
  const { date, kind, costMinor, currency } = row;
  const amounts = [...row.netAmountsByUserId]
    .filter(([, amountMinor]) => amountMinor !== 0)
    .map(String);
  return JSON.stringify([
    date,
    kind === 'payment' ? '' : row.title,
    costMinor,
    currency,
    amounts.sort(),
  ]);
}

async function countLedgerRows(db: Database, event: EventRow): Promise<Map<string, number>> {
  const countsByContent = new Map<string, number>();
  for await (const rows of readLedgerRows(db, event)) {
    for (const content of rows.map(serializeLedgerRow)) {
      countsByContent.set(content, (countsByContent.get(content) ?? 0) + 1);
    }
  }
  return countsByContent;
}

/** Each expense or settlement of the event matches at most one of `rows`. */
async function findRowsInLedger(
  db: Database,
  event: EventRow,
  rows: IdentifiedRow[],
  mapping: string[],
): Promise<Set<IdentifiedRow>> {
  const countsByContent = await countLedgerRows(db, event);
  const matchedRows = new Set<IdentifiedRow>();
  if (countsByContent.size === 0) return matchedRows;

  for await (const batch of iterateInBatches(rows)) {
    for (const row of batch) {
      const content = serializeLedgerRow({
        ...row,
        kind: getRowKind(row.categoryName),
        netAmountsByUserId: new Map(
          mapping.map((userId, index) => [userId, row.netAmountsMinor[index] ?? 0]),
        ),
      });
      const count = countsByContent.get(content);
      if (!count) continue;
      countsByContent.set(content, count - 1);
      matchedRows.add(row);
    }
  }
  return matchedRows;
}

/**
 * Records the fingerprints of `rows`, and returns those that the event has neither imported before
 * nor in its ledger, as it has the rows of its own export. Call it under the event's lock.
 */
export async function excludeDuplicates(
  db: Database,
  event: EventRow,
  rows: IdentifiedRow[],
  mapping: string[],
): Promise<IdentifiedRow[]> {
  const newRows: IdentifiedRow[] = [];
  for await (const batch of iterateInBatches(rows)) {
    const fingerprints = batch.map((row) => row.fingerprint);
    const newFingerprints = await insertFingerprints(db, event.id, fingerprints);
    newRows.push(...batch.filter((row) => newFingerprints.has(row.fingerprint)));
  }
  if (newRows.length === 0) return newRows;

  const matchedRows = await findRowsInLedger(db, event, rows, mapping);
  return newRows.filter((row) => !matchedRows.has(row));
}

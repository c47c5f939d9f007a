import { randomUUID } from 'node:crypto';

import { MAX_TITLE_LENGTH, type LedgerRecords } from '../expenses/index.ts';
import { getCategoryName, getRowKind } from './category-names.ts';
import { convertToExpenses, convertToPayments } from './convert-row.ts';
import type { IdentifiedRow } from './identify-rows.ts';
import { iterateInBatches } from './iterate-in-batches.ts';
import { truncateText } from './truncate-text.ts';

interface RecordOrigin {
  eventId: string;
  authorId: string;
}

function buildBatch(
  rows: IdentifiedRow[],
  userIds: string[],
  { eventId, authorId }: RecordOrigin,
): LedgerRecords {
  const records: LedgerRecords = { expenses: [], settlements: [] };
  for (const row of rows) {
    const { date } = row;
    const kind = getRowKind(row.categoryName);
    if (kind === 'payment') {
      // 10:00 UTC has the row's date in every time zone from UTC-10 to UTC+13.
      const updatedAt = `${date}T10:00:00Z`;
      for (const payment of convertToPayments(row, userIds)) {
        records.settlements.push({
          id: randomUUID(),
          eventId,
          authorId,
          status: 'confirmed',
          updatedAt,
          ...payment,
        });
      }
    } else {
      const title = truncateText(row.title, MAX_TITLE_LENGTH) || getCategoryName(kind);
      for (const amounts of convertToExpenses(row, userIds)) {
        records.expenses.push({
          id: randomUUID(),
          eventId,
          authorId,
          title,
          category: kind,
          date,
          splitMode: 'exact',
          ...amounts,
        });
      }
    }
  }
  return records;
}

/** Converts `rows` one batch at a time. `userIds` holds the user of each member column. */
export async function* buildRecords(
  rows: IdentifiedRow[],
  userIds: string[],
  origin: RecordOrigin,
): AsyncGenerator<LedgerRecords> {
  for await (const batch of iterateInBatches(rows)) yield buildBatch(batch, userIds, origin);
}

import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../context.ts';
import { requireOrganiser, requireParticipant } from '../access/index.ts';
import { postSystemMessage } from '../chats/index.ts';
import { addLedgerRecords, MAX_TITLE_LENGTH, type LedgerRecords } from '../expenses/index.ts';
import { runWithEventLock } from '../participants/index.ts';
import { getCategoryName, getRowKind } from './category-names.ts';
import { convertToExpenses, convertToPayments } from './convert-row.ts';
import {
  findAmbiguousDate,
  identifyRows,
  isImportable,
  type IdentifiedRow,
} from './identify-rows.ts';
import { iterateInBatches } from './iterate-in-batches.ts';
import { parseImportFile, sumColumns } from './parsing/parse-file.ts';
import { insertFingerprints } from './repository.ts';
import { resolveMembers } from './resolve-members.ts';
import type { ImportPreview, ImportQuery, ImportResult } from './schemas.ts';

async function buildRecords(
  rows: IdentifiedRow[],
  userIds: string[],
  origin: { eventId: string; authorId: string },
): Promise<LedgerRecords> {
  const records: LedgerRecords = { expenses: [], settlements: [] };
  await iterateInBatches(rows, (row) => {
    const kind = getRowKind(row.categoryName);
    if (kind === 'payment') {
      // 10:00 UTC has the row's date in every time zone from UTC-10 to UTC+13.
      const fields = {
        ...origin,
        status: 'confirmed' as const,
        updatedAt: `${row.date}T10:00:00Z`,
      };
      for (const payment of convertToPayments(row, userIds)) {
        records.settlements.push({ id: randomUUID(), ...fields, ...payment });
      }
    } else {
      const title = row.title.slice(0, MAX_TITLE_LENGTH) || getCategoryName(kind);
      const fields = {
        ...origin,
        title,
        category: kind,
        date: row.date,
        splitMode: 'exact' as const,
      };
      for (const amounts of convertToExpenses(row, userIds)) {
        records.expenses.push({ id: randomUUID(), ...fields, ...amounts });
      }
    }
  });
  return records;
}

export async function previewImport(
  context: ServerContext,
  userId: string,
  eventId: string,
  content: Buffer,
): Promise<ImportPreview> {
  await requireParticipant(context, eventId, userId);
  const file = await parseImportFile(content);
  const rows = file.rows.filter(isImportable);
  const paymentCount = rows.filter((row) => getRowKind(row.categoryName) === 'payment').length;

  return {
    names: file.names,
    balances: [...sumColumns(file.rows, 'netAmountsMinor')].flatMap(([currency, sums]) =>
      file.names.map((name, index) => ({ name, currency, amountMinor: sums[index] ?? 0 })),
    ),
    expenseCount: rows.length - paymentCount,
    paymentCount,
    skippedRowCount: file.rows.length - rows.length,
    ambiguousDate: findAmbiguousDate(file),
  };
}

/** Adds the rows that the event has not imported before, in one transaction. */
export async function importExpenses(
  context: ServerContext,
  authorId: string,
  eventId: string,
  content: Buffer,
  { members, dateOrder }: ImportQuery,
): Promise<ImportResult> {
  const { event } = await requireOrganiser(context, eventId, authorId, 'managePayments');
  const file = await parseImportFile(content);
  const rows = await identifyRows(file, dateOrder);

  return runWithEventLock(context, eventId, async (context) => {
    const newFingerprints = await insertFingerprints(
      context.db,
      eventId,
      rows.map((row) => row.fingerprint),
    );
    const newRows = rows.filter((row) => newFingerprints.has(row.fingerprint));
    if (newRows.length > 0) {
      const userIds = await resolveMembers(context, event, file.names, members);
      await addLedgerRecords(
        context,
        eventId,
        await buildRecords(newRows, userIds, { eventId, authorId }),
      );
      await postSystemMessage(context, event, authorId, { type: 'expensesImported' });
    }
    return { importedRowCount: newRows.length, duplicateRowCount: rows.length - newRows.length };
  });
}

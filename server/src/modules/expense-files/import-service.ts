import type { ServerContext } from '../../context.ts';
import { requireOrganiser, requireParticipant } from '../access/index.ts';
import { postSystemMessage } from '../chats/index.ts';
import { addLedgerRecords } from '../expenses/index.ts';
import { runWithEventLock } from '../participants/index.ts';
import { buildRecords } from './build-records.ts';
import { getRowKind } from './category-names.ts';
import { excludeDuplicates } from './exclude-duplicates.ts';
import { findAmbiguousDate, identifyRows, isImportable } from './identify-rows.ts';
import { parseImportFile, sumColumns } from './parsing/parse-file.ts';
import { createMappedGuests, parseMapping } from './resolve-members.ts';
import type { ImportPreview, ImportQuery, ImportResult } from './schemas.ts';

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
    const mapping = await parseMapping(context, eventId, members, file.names.length);
    const newRows = await excludeDuplicates(context.db, event, rows, mapping);
    if (newRows.length > 0) {
      const userIds = await createMappedGuests(context, event, file.names, mapping);
      await addLedgerRecords(
        context,
        eventId,
        buildRecords(newRows, userIds, { eventId, authorId }),
      );
      await postSystemMessage(context, event, authorId, { type: 'expensesImported' });
    }
    return { importedRowCount: newRows.length, duplicateRowCount: rows.length - newRows.length };
  });
}

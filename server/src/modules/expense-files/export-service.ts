import { stringify, type Options } from 'csv-stringify/sync';

import type { ServerContext } from '../../context.ts';
import { formatDecimal } from '../../money.ts';
import { requireParticipant } from '../access/index.ts';
import {
  getCalendarDate,
  listExpenseEntries,
  listSettlementEntries,
  type LedgerEntry,
} from '../expenses/index.ts';
import { getCategoryName } from './category-names.ts';
import { iterateInBatches } from './iterate-in-batches.ts';
import { listAllExpenses, listConfirmedSettlements, listMembers } from './repository.ts';

const FIXED_COLUMN_TITLES = ['Date', 'Description', 'Category', 'Cost', 'Currency'];

// Text cells are escaped. Amounts are passed as objects, so that their minus sign is not.
const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_string: true,
  cast: { object: ({ amount }) => ({ value: String(amount), escape_formulas: false }) },
};

interface ExportRow {
  date: string;
  title: string;
  categoryName: string;
  /** Undefined in a footer row. */
  amountMinor?: number;
  currency: string;
  entries: LedgerEntry[];
}

function formatRow(
  { date, title, categoryName, amountMinor, currency, entries }: ExportRow,
  userIds: string[],
): string {
  const netsByUserId = new Map(userIds.map((userId) => [userId, 0]));
  for (const { userId, total, amountMinor } of entries) {
    const sign = total === 'paid' || total === 'sent' ? 1 : -1;
    netsByUserId.set(userId, (netsByUserId.get(userId) ?? 0) + sign * amountMinor);
  }

  const [cost, ...nets] = [amountMinor, ...netsByUserId.values()].map((value) =>
    value === undefined ? null : { amount: formatDecimal(value, currency) },
  );
  return stringify([[date, title, categoryName, cost, currency, ...nets]], CSV_OPTIONS);
}

function buildFooterRows(rows: ExportRow[], date: string): ExportRow[] {
  return [...new Set(rows.map((row) => row.currency))].map((currency) => ({
    date,
    title: 'Total balance',
    categoryName: '',
    currency,
    entries: rows.filter((row) => row.currency === currency).flatMap((row) => row.entries),
  }));
}

/** The expenses and confirmed settlements in the layout that the import reads. */
export async function exportExpenses(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<string> {
  const { event } = await requireParticipant(context, eventId, userId);
  const expenses = await listAllExpenses(context.db, eventId);
  const settlements = await listConfirmedSettlements(context.db, eventId);
  const members = await listMembers(context.db, eventId);
  const namesByUserId = new Map(
    members.map((member) => [member.userId, member.displayName || 'Former member']),
  );

  const rows: ExportRow[] = [
    ...expenses.map((expense) => ({
      ...expense,
      categoryName: getCategoryName(expense.category),
      entries: listExpenseEntries(expense),
    })),
    ...settlements.map((settlement) => ({
      ...settlement,
      date: getCalendarDate(new Date(settlement.updatedAt), event.timezone),
      title: `${namesByUserId.get(settlement.fromId)} paid ${namesByUserId.get(settlement.toId)}`,
      categoryName: getCategoryName('payment'),
      entries: listSettlementEntries(settlement),
    })),
  ].sort((first, second) => first.date.localeCompare(second.date));
  const footerRows = buildFooterRows(rows, getCalendarDate(new Date(), event.timezone));

  const header = [...FIXED_COLUMN_TITLES, ...namesByUserId.values()];
  const lines = [stringify([header], { ...CSV_OPTIONS, bom: true })];
  await iterateInBatches([...rows, ...footerRows], (row) =>
    lines.push(formatRow(row, [...namesByUserId.keys()])),
  );
  return lines.join('');
}

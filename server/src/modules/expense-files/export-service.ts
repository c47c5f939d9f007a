import { stringify, type CastingContext } from 'csv-stringify/sync';

import type { ServerContext } from '../../context.ts';
import { getCalendarDate } from '../../dates.ts';
import { runTransaction } from '../../db/transaction.ts';
import { formatDecimal } from '../../money.ts';
import { requireParticipant } from '../access/index.ts';
import { getCategoryName } from './category-names.ts';
import { addToColumnSums, type ColumnSums } from './column-sums.ts';
import { readLedgerRows, type LedgerRow } from './ledger-rows.ts';
import { listMembers, startSnapshot } from './repository.ts';

const FIXED_COLUMN_TITLES = ['Date', 'Description', 'Category', 'Cost', 'Currency'];
const CURRENCY_COLUMN_INDEX = FIXED_COLUMN_TITLES.indexOf('Currency');
const BYTE_ORDER_MARK = '\ufeff';

/** A number is an amount in the minor unit of its record's currency. An array fills a column each. */
type Cell = string | number | number[] | null;
/** In column order. */
type NamesByUserId = Map<string, string>;

/** Escapes text that a spreadsheet would run as a formula, but not the minus sign of an amount. */
function formatRecords(records: Cell[][]): string {
  const formatAmount = (amountMinor: number, { records: recordIndex }: CastingContext): string =>
    formatDecimal(amountMinor, String(records[recordIndex]?.[CURRENCY_COLUMN_INDEX]));

  return stringify(records, {
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_string: true,
    cast: {
      number: formatAmount,
      // Amounts need no escaping, and checking each one is most of the work for a large group.
      object: (amountsMinor, context) => ({
        value: (amountsMinor as unknown as number[])
          .map((amount) => formatAmount(amount, context))
          .join(),
        quote: false,
        escape_formulas: false,
      }),
    },
  });
}

function getTitle(row: LedgerRow, namesByUserId: NamesByUserId): string {
  if (row.kind !== 'payment') return row.title;
  return [...row.netAmountsByUserId.keys()]
    .map((userId) => namesByUserId.get(userId))
    .join(' paid ');
}

async function formatCsv(
  rowBatches: AsyncIterable<LedgerRow[]>,
  namesByUserId: NamesByUserId,
  today: string,
): Promise<string> {
  const userIds = [...namesByUserId.keys()];
  const header = [...FIXED_COLUMN_TITLES, ...namesByUserId.values()];
  const chunks = [BYTE_ORDER_MARK, formatRecords([header])];
  const sumsByCurrency: ColumnSums = new Map();

  for await (const rows of rowBatches) {
    const records = rows.map((row): Cell[] => {
      const { date, kind, costMinor, currency } = row;
      const netAmountsMinor = userIds.map((userId) => row.netAmountsByUserId.get(userId) ?? 0);
      addToColumnSums(sumsByCurrency, currency, netAmountsMinor);
      return [
        date,
        getTitle(row, namesByUserId),
        getCategoryName(kind),
        costMinor,
        currency,
        netAmountsMinor,
      ];
    });
    chunks.push(formatRecords(records));
  }

  const footers = [...sumsByCurrency].map(([currency, sums]) => [
    today,
    'Total balance',
    '',
    null,
    currency,
    sums,
  ]);
  return chunks.join('') + formatRecords(footers);
}

/** The expenses and confirmed settlements in the layout that the import reads. */
export async function exportExpenses(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<string> {
  const { event } = await requireParticipant(context, eventId, userId);
  return runTransaction(context, async ({ db }) => {
    await startSnapshot(db);
    const members = await listMembers(db, eventId);
    const namesByUserId = new Map(
      members.map((member) => [member.userId, member.displayName || 'Former member']),
    );
    const today = getCalendarDate(new Date(), event.timezone);
    return formatCsv(readLedgerRows(db, event), namesByUserId, today);
  });
}

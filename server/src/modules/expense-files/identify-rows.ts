import { hash } from 'node:crypto';

import { ValidationError } from '../../http/errors.ts';
import { iterateInBatches } from './iterate-in-batches.ts';
import type { DateOrder } from './parsing/parse-date.ts';
import type { ImportFile, ImportRow } from './parsing/parse-file.ts';
import type { ImportPreview } from './schemas.ts';

export interface IdentifiedRow extends ImportRow {
  date: string;
  /** The same for this row in a later export, or in a copy that a spreadsheet has saved. */
  fingerprint: string;
}

/** A row that changes no balance does not say who paid, so it cannot be imported. */
export function isImportable(row: ImportRow): boolean {
  return row.netAmountsMinor.some((amountMinor) => amountMinor !== 0);
}

/** Returns a date with two readings, unless another row of the file decides the order. */
export function findAmbiguousDate({
  dateOrders,
  rows,
}: ImportFile): ImportPreview['ambiguousDate'] {
  if (dateOrders.length === 1) return undefined;
  for (const { dateText, dates } of rows) {
    const { dayFirst, monthFirst } = dates;
    if (dayFirst && monthFirst && dayFirst !== monthFirst)
      return { text: dateText, dayFirst, monthFirst };
  }
  return undefined;
}

/** Returns the importable rows. `requestedOrder` is needed only if the dates are ambiguous. */
export async function identifyRows(
  file: ImportFile,
  requestedOrder?: DateOrder,
): Promise<IdentifiedRow[]> {
  const dateOrder = findAmbiguousDate(file) ? requestedOrder : file.dateOrders[0];
  const countsByContent = new Map<string, number>();

  function identifyRow(row: ImportRow): IdentifiedRow {
    const date = dateOrder && row.dates[dateOrder];
    if (!date) {
      throw new ValidationError(
        'import_date_ambiguous',
        'the dates can be day first or month first; set dateOrder',
      );
    }
    const amounts = row.netAmounts.flatMap((amount, index) =>
      amount === 0 ? [] : `${file.names[index]}:${amount}`,
    );
    const content = JSON.stringify([date, row.title, row.currency, row.costMinor, amounts.sort()]);
    // Identical rows, such as two coffees on one day, are told apart by their count.
    const count = (countsByContent.get(content) ?? 0) + 1;
    countsByContent.set(content, count);
    return { date, fingerprint: hash('sha256', content + count, 'base64url'), ...row };
  }

  const rows: IdentifiedRow[] = [];
  for await (const batch of iterateInBatches(file.rows)) {
    rows.push(...batch.filter(isImportable).map(identifyRow));
  }
  return rows;
}

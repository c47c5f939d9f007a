import { currencySchema, MAX_AMOUNT_MINOR } from '../../../http/schemas.ts';
import { getDecimalCount } from '../../../money.ts';
import { createRowError } from './errors.ts';
import { parseDecimal } from './parse-decimal.ts';
import { FIXED_COLUMN_COUNT, type CsvRecord } from './read-records.ts';

export interface ParsedRow {
  rowNumber: number;
  dateText: string;
  title: string;
  categoryName: string;
  currency: string;
  /** Undefined in a footer row, which holds the total balances of one currency. */
  costMinor: number | undefined;
  /** What each member paid minus what they owe, exactly as in the file. */
  netAmounts: number[];
  /** The same in minor units. */
  netAmountsMinor: number[];
}

/** Removes the apostrophe that keeps a spreadsheet from reading text as a formula. */
export function unescapeText(cell: string): string {
  return cell.replace(/^'(?=[=+\-@])/, '');
}

/** Rounds the running sum and not each amount, so that amounts that sum to zero still do. */
function divideAmounts(amounts: number[], divisor: number): number[] {
  let sum = 0;
  return amounts.map((amount) => {
    const previousQuotient = Math.round(sum / divisor);
    sum += amount;
    return Math.round(sum / divisor) - previousQuotient;
  });
}

export function parseRow({ rowNumber, cells }: CsvRecord, memberCount: number): ParsedRow {
  const [dateText = '', title = '', categoryName = '', costText = '', currencyText = ''] = cells;
  if (cells.slice(FIXED_COLUMN_COUNT + memberCount).some(Boolean)) {
    throw createRowError('import_row_malformed', rowNumber, 'it has more columns than the header');
  }
  const currency = currencySchema.safeParse(currencyText.toUpperCase()).data;
  if (!currency) {
    throw createRowError(
      'import_currency_invalid',
      rowNumber,
      'expected an ISO 4217 code',
      currencyText,
    );
  }

  // Splitwise writes two decimals even for a currency that has none.
  const scale = Math.max(getDecimalCount(currency), 2);
  const unitsPerMinor = 10 ** (scale - getDecimalCount(currency));
  const isFooter = costText === '';

  function parseAmount(cell = '', maxExpectedAmount?: number): number {
    const amount = parseDecimal(cell, scale, maxExpectedAmount);
    if (
      amount === undefined ||
      (!isFooter && Math.abs(amount) > MAX_AMOUNT_MINOR * unitsPerMinor)
    ) {
      const reason = `expected a ${currency} amount with at most ${scale} decimals and ${MAX_AMOUNT_MINOR} minor units`;
      throw createRowError('import_amount_invalid', rowNumber, reason, cell);
    }
    return amount;
  }

  const cost = parseAmount(costText);
  const costMinor = isFooter ? undefined : Math.round(cost / unitsPerMinor);
  const netAmounts = Array.from({ length: memberCount }, (_, index) =>
    parseAmount(cells[FIXED_COLUMN_COUNT + index], isFooter ? undefined : Math.abs(cost)),
  );
  if (netAmounts.reduce((sum, amount) => sum + amount) !== 0) {
    throw createRowError(
      'import_row_unbalanced',
      rowNumber,
      "the members' amounts do not sum to 0",
    );
  }

  const netAmountsMinor = divideAmounts(netAmounts, unitsPerMinor);
  return {
    rowNumber,
    dateText,
    title: unescapeText(title),
    categoryName,
    currency,
    costMinor,
    netAmounts,
    netAmountsMinor,
  };
}

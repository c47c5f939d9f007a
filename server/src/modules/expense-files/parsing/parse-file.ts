import { ValidationError } from '../../../http/errors.ts';
import { MAX_LEDGER_VOLUME_MINOR } from '../../expenses/index.ts';
import { addToColumnSums, type ColumnSums } from '../column-sums.ts';
import { createRowError } from './errors.ts';
import { DATE_ORDERS, parseDate, type DateOrder, type DateReadings } from './parse-date.ts';
import { parseRow, unescapeText, type ParsedRow } from './parse-row.ts';
import { FIXED_COLUMN_COUNT, readRecords, type CsvRecord } from './read-records.ts';

/** The member mapping is a query parameter, and proxies commonly limit a URL to 8 KB. */
export const MAX_MEMBER_COUNT = 150;

export interface ImportRow extends ParsedRow {
  costMinor: number;
  dates: DateReadings;
}

export interface ImportFile {
  names: string[];
  rows: ImportRow[];
  /** The orders in which every date of the file is valid. */
  dateOrders: DateOrder[];
}

function createFormatError(): ValidationError {
  return new ValidationError(
    'import_format_unknown',
    'expected a header with date, description, category, cost, currency and one column per member',
  );
}

/** Returns no names for a line before the header, such as a note. Column titles are localised. */
function parseMemberNames({ cells }: CsvRecord): string[] {
  const names = cells.slice(FIXED_COLUMN_COUNT, cells.findLastIndex(Boolean) + 1).map(unescapeText);
  if (names.length > 0 && (names.includes('') || /\d/.test(cells[0] ?? '')))
    throw createFormatError();
  if (names.length > MAX_MEMBER_COUNT) {
    throw new ValidationError(
      'import_too_many_members',
      `the file has ${names.length} members, and the limit is ${MAX_MEMBER_COUNT}`,
      { limit: MAX_MEMBER_COUNT },
    );
  }
  return names;
}

/** Sums each member's column per currency. */
export function sumColumns(rows: ParsedRow[], field: 'netAmounts' | 'netAmountsMinor'): ColumnSums {
  const sumsByCurrency: ColumnSums = new Map();
  for (const row of rows) addToColumnSums(sumsByCurrency, row.currency, row[field]);
  return sumsByCurrency;
}

function validateTotals(rows: ImportRow[], footerRows: ParsedRow[]): void {
  let creditSum = 0;
  for (const { netAmounts } of rows) {
    for (const amount of netAmounts) creditSum += Math.max(amount, 0);
  }
  if (creditSum > MAX_LEDGER_VOLUME_MINOR) {
    throw new ValidationError(
      'ledger_limit_exceeded',
      `the amounts sum to more than ${MAX_LEDGER_VOLUME_MINOR} minor units`,
    );
  }

  const sumsByCurrency = sumColumns(rows, 'netAmounts');
  for (const { rowNumber, currency, netAmounts } of footerRows) {
    const sums = sumsByCurrency.get(currency);
    if (netAmounts.some((amount, index) => amount !== (sums?.[index] ?? 0))) {
      const reason = `it has no cost, but its amounts are not the sums of the ${currency} rows`;
      throw createRowError('import_total_mismatch', rowNumber, reason);
    }
  }
}

/** Reads a Splitwise export, also as a spreadsheet saves it. Throws 422 for the first bad row. */
export async function parseImportFile(content: Buffer): Promise<ImportFile> {
  const file: ImportFile = { names: [], rows: [], dateOrders: [...DATE_ORDERS] };
  const footerRows: ParsedRow[] = [];
  const datesByText = new Map<string, DateReadings>();

  for await (const record of readRecords(content)) {
    if (file.names.length === 0) {
      file.names = parseMemberNames(record);
      continue;
    }

    const row = parseRow(record, file.names.length);
    const { rowNumber, dateText, costMinor } = row;
    if (costMinor === undefined) {
      footerRows.push(row);
      continue;
    }

    const dates = datesByText.get(dateText) ?? parseDate(dateText);
    datesByText.set(dateText, dates);
    file.dateOrders = file.dateOrders.filter((order) => dates[order]);
    if (file.dateOrders.length === 0) {
      throw createRowError(
        'import_date_invalid',
        rowNumber,
        'expected a date in the format of the other rows',
        dateText,
      );
    }
    file.rows.push({ dates, ...row, costMinor });
  }

  if (file.names.length === 0) throw createFormatError();
  validateTotals(file.rows, footerRows);
  return file;
}

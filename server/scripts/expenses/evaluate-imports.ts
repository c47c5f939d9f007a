// Usage: npm run evaluate:imports -- <directory of Splitwise CSV exports>
// Imports each file as it is and as spreadsheets would save it, and compares the event's balances
// with the sums of the file's columns.
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import dayjs from 'dayjs';

import { postBytes } from '../../bench/support/post-bytes.ts';
import { createBenchEvent, createBenchUser } from '../../bench/support/bench-client.ts';
import { runWithBenchServer, type BenchServer } from '../../bench/support/bench-server.ts';
import { getDecimalCount } from '../../src/money.ts';

const VARIANTS = [
  { locale: 'de-DE', delimiter: ';', dateFormat: 'DD.MM.YYYY', encoding: 'utf8' },
  { locale: 'fr-FR', delimiter: ';', dateFormat: 'DD/MM/YYYY', encoding: 'utf8' },
  { locale: 'en-US', delimiter: ',', dateFormat: 'M/D/YY', encoding: 'utf8' },
  { locale: 'en-IN', delimiter: '\t', dateFormat: 'DD-MMM-YY', encoding: 'utf16le' },
] as const;

/** The non-zero balances, keyed by "<name> <currency>". */
type Balances = Record<string, number>;

function saveAsSpreadsheet(
  [header = [], ...rows]: string[][],
  variant: (typeof VARIANTS)[number],
): Buffer {
  function formatCell(cell: string, index: number): string {
    if (cell.trim() === '') return '';
    if (index === 0) return dayjs(cell).format(variant.dateFormat);
    return index === 3 || index > 4 ? Number(cell).toLocaleString(variant.locale) : cell;
  }
  const records = [header, ...rows.map((row) => row.map(formatCell))];
  const text = stringify(records, {
    delimiter: variant.delimiter,
    record_delimiter: 'windows',
    bom: true,
  });
  return Buffer.from(text, variant.encoding);
}

function sumColumns([header = [], ...rows]: string[][]): Balances {
  const balances: Balances = {};
  for (const [, , , cost = '', currency = '', ...cells] of rows) {
    if (cost.trim() === '') continue;
    for (const [index, cell] of cells.entries()) {
      const key = `${header[index + 5]} ${currency}`;
      balances[key] =
        (balances[key] ?? 0) + Math.round(Number(cell) * 10 ** getDecimalCount(currency));
    }
  }
  return Object.fromEntries(
    Object.entries(balances).filter(([, amountMinor]) => amountMinor !== 0),
  );
}

async function importIntoNewEvent(
  server: BenchServer,
  content: Buffer,
  names: string[],
): Promise<Balances> {
  const user = await createBenchUser(server);
  const path = `/events/${(await createBenchEvent(user, [])).id}`;
  const query = `members=${names.map(() => 'guest').join()}&dateOrder=dayFirst`;
  await postBytes(`${server.url}${path}/expense-imports?${query}`, user, 'text/csv', content);

  const { items } = await user.sendRequest<{ items: { userId: string; displayName: string }[] }>(
    'GET',
    `${path}/participants`,
  );
  const namesByUserId = new Map(items.map((item) => [item.userId, item.displayName]));
  const { balances } = await user.sendRequest<{
    balances: { userId: string; currency: string; amountMinor: number }[];
  }>('GET', `${path}/balances`);
  return Object.fromEntries(
    balances
      .filter((balance) => balance.amountMinor !== 0)
      .map(({ userId, currency, amountMinor }) => [
        `${namesByUserId.get(userId)} ${currency}`,
        amountMinor,
      ]),
  );
}

const [directory] = process.argv.slice(2);
if (!directory) throw new Error('expected the directory of the CSV files as the first argument');

await runWithBenchServer(async (server) => {
  const results: Record<string, Record<string, boolean>> = {};
  for (const fileName of (await readdir(directory)).filter((name) => name.endsWith('.csv'))) {
    const original = await readFile(join(directory, fileName));
    const records: string[][] = parse(original, { relax_column_count: true });
    const copies = VARIANTS.map(
      (variant) => [variant.locale, saveAsSpreadsheet(records, variant)] as const,
    );

    results[fileName] = {};
    for (const [variantName, content] of [['original', original] as const, ...copies]) {
      const balances = await importIntoNewEvent(server, content, records[0]?.slice(5) ?? []);
      results[fileName][variantName] = isDeepStrictEqual(balances, sumColumns(records));
    }
  }
  console.table(results);
});

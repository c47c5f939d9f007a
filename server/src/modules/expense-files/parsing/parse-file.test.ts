import { describe, expect, it } from 'vitest';

import { parseDate } from './parse-date.ts';
import { parseDecimal } from './parse-decimal.ts';
import { parseImportFile } from './parse-file.ts';

const HEADER = 'Date,Description,Category,Cost,Currency,Zoë,Ben';
const CSV = `${HEADER}\n\n2026-03-14,Hut,Hotel,2400.50,EUR,1200.25,-1200.25\n`;
const GERMAN_CSV = `${HEADER.replaceAll(',', ';')};\r\n;;;;;;;\r\n14.03.26;Hut;Hotel;2.400,5;EUR;1200,25;-1.200,25;\r\n`;

function parseRows(...rows) {
  return parseImportFile(Buffer.from([HEADER, ...rows].join('\n')));
}

describe('parseDecimal', () => {
  it.each([
    ['1500', 2, 150_000],
    ['-1 342,86', 2, -134_286],
    ['1,500', 2, 150_000],
    ['1,500', 3, 1500],
    ['1,234,567.8', 2, 123_456_780],
    ['(€12.00)', 2, -1200],
    ['', 2, 0],
    ['0.125', 2, undefined],
    ['12 Mar', 2, undefined],
    ['1.5E+11', 2, undefined],
  ])('reads "%s" at scale %d as %s', (cell, scale, expected) => {
    expect(parseDecimal(cell, scale)).toBe(expected);
  });
});

describe('parseDate', () => {
  it.each([
    '2025-10-05',
    '2025/10/5 00:00',
    '5.10.25',
    '05-Oct-25',
    'Oct 5, 2025',
    '5. Okt. 2025',
    '5 octobre 2025',
    '45935',
  ])('reads "%s" as 5 October 2025 in either order', (cell) => {
    expect(parseDate(cell)).toEqual({ dayFirst: '2025-10-05', monthFirst: '2025-10-05' });
  });
});

describe('parseImportFile', () => {
  it.each([
    ['a plain export', Buffer.from(CSV)],
    ['a leading note', Buffer.from(`Note: does not include group expenses\n${CSV}`)],
    ['a BOM, CRLF, semicolons and decimal commas', Buffer.from(`\ufeff${GERMAN_CSV}`)],
    ['the Windows code page', Buffer.from(GERMAN_CSV, 'latin1')],
    ['UTF-16 with tabs', Buffer.from(`\ufeff${CSV.replaceAll(',', '\t')}`, 'utf16le')],
  ])('reads %s', async (_variant, content) => {
    expect(await parseImportFile(content)).toMatchObject({
      names: ['Zoë', 'Ben'],
      rows: [
        {
          dates: { dayFirst: '2026-03-14' },
          costMinor: 240_050,
          netAmountsMinor: [120_025, -120_025],
        },
      ],
    });
  });

  it('takes the date order from a row that has only one reading', async () => {
    const file = await parseRows('3/4/2026,A,,2,EUR,1,-1', '3/14/2026,B,,2,EUR,1,-1');

    expect(file.dateOrders).toEqual(['monthFirst']);
  });

  it('rounds the fractions of a currency without decimals and keeps the row balanced', async () => {
    const file = await parseRows('2026-03-14,Tea,,501.00,JPY,250.50,-250.50');

    expect(file.rows[0].netAmountsMinor).toEqual([251, -251]);
  });

  it('refuses an unrounded share, which would exceed the cost if read as thousands', async () => {
    await expect(parseRows('2026-03-14,Tea,,12.75,EUR,6.375,-6.375')).rejects.toMatchObject({
      code: 'import_amount_invalid',
      details: { rowNumber: 2, value: '6.375' },
    });
  });

  it('reads a share with a thousands separator that is within the cost', async () => {
    const file = await parseRows('2026-03-14,Van,,12.750,EUR,6.375,-6.375');

    expect(file.rows[0].netAmountsMinor).toEqual([637_500, -637_500]);
  });

  it.each([
    ['2026-03-14,Hut,,10,EUR,5,-4', 'import_row_unbalanced'],
    ['2026-03-14,Hut,,ten,EUR,5,-5', 'import_amount_invalid'],
    ['2026-03-14,Hut,,10,BTC,5,-5', 'import_currency_invalid'],
    ['2026-02-30,Hut,,10,EUR,5,-5', 'import_date_invalid'],
    ['2026-03-14,Hut,,10,EUR,5,-5,1', 'import_row_malformed'],
    ['2026-03-14,"Hut,,10,EUR,5,-5', 'import_row_malformed'],
    ['2026-03-14,Total balance, , ,EUR,7,-7', 'import_total_mismatch'],
  ])('names the row of %s', async (row, code) => {
    await expect(parseRows('', '2026-03-13,Tea,,2,EUR,1,-1', row)).rejects.toMatchObject({
      code,
      details: { rowNumber: 4 },
    });
  });

  it.each(['', 'name,email\nZoë,zoe@example.com', '2026-03-14,Hut,Hotel,10,EUR,5,-5'])(
    'refuses %j, which has no header',
    async (text) => {
      await expect(parseImportFile(Buffer.from(text))).rejects.toMatchObject({
        code: 'import_format_unknown',
      });
    },
  );
});

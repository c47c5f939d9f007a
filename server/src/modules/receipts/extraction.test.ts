import { describe, expect, it } from 'vitest';

import { extractDate } from './extract-date.ts';
import { extractTotal } from './extract-total.ts';

describe('extractTotal', () => {
  it.each([
    ['after a subtotal and tax', ['Subtotal 40.00', 'Total Tax 3.20', 'Total $43.20'], 4320],
    ['before larger cash', ['SUMME EUR 14,99', 'Bar 15,00', 'Ruckgeld 0,01'], 1499],
    ['on the line beside its label', ['Tax 1.10', '12.10', 'TOTAL:'], 1210],
    ['after cash rounding', ['Total 31.42', 'Rounding -0.02', 'Total 31.40'], 3140],
    ['before suggested tips', ['Total 50.00', '20% Tip 10.00 Total 60.00'], 5000],
    ['with a misread label', ['T0TAL 1.204,50'], 120_450],
    ['from a card payment alone', ['Soup 6.00', 'Bread 2.00', 'VISA 8.00'], 800],
    ['as null without a label', ['Opening hours 9.00 - 18.00'], null],
  ])('reads the total %s', (_case, lines, expected) => {
    expect(extractTotal(lines, 'EUR')).toBe(expected);
  });

  it.each([
    ['JPY', '合計 ¥1,280', 1280],
    ['KWD', 'Total 4.250', 4250],
    ['IDR', 'Total 125.000', 12_500_000],
  ])('uses the decimals of %s', (currency, line, expected) => {
    expect(extractTotal([line], currency)).toBe(expected);
  });
});

describe('extractDate', () => {
  it.each([
    ['03/07/2026', 'EUR', '2026-07-03'],
    ['03/07/2026', 'USD', '2026-03-07'],
    ['25/07/2026', 'USD', '2026-07-25'],
    ['03.07.2013:42', 'EUR', '2020-07-03'],
    ['19:4203/07/26', 'EUR', '2026-07-03'],
    ['2026-07-03', 'USD', '2026-07-03'],
    ["Jul03'26 07:33PM", 'USD', '2026-07-03'],
    ['3. Okt 2025', 'EUR', '2025-10-03'],
    ['01/12/2026', 'EUR', '2026-01-12'],
    ['Valid until 03/07/2026', 'EUR', null],
  ])('reads "%s" on a %s receipt scanned on 1 August 2026', (line, currency, expected) => {
    expect(extractDate([line], currency, '2026-08-01')).toBe(expected);
  });
});

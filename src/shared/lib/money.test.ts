import fc from 'fast-check';

import { formatAmountInput, formatMoney, formatSignedMoney, parseAmount } from './money';

describe('formatMoney', () => {
  it.each([
    [8640, 'EUR', '€86.40'],
    [5, 'EUR', '€0.05'],
    [-2960, 'EUR', '−€29.60'],
    [10_000, 'JPY', '¥10,000'],
    [1_234_567, 'KWD', 'KWD\u00a01,234.567'],
    [150_000, 'HUF', 'HUF\u00a01,500.00'],
    [7_999_999_999_999_999, 'USD', '$79,999,999,999,999.99'],
  ])('formats %d %s as %s', (amountMinor, currency, expected) => {
    expect(formatMoney(amountMinor, currency)).toBe(expected);
  });
});

describe('formatSignedMoney', () => {
  it.each([
    [8640, '+€86.40'],
    [0, '€0.00'],
    [-8640, '−€86.40'],
  ])('formats %d as %s', (amountMinor, expected) => {
    expect(formatSignedMoney(amountMinor, 'EUR')).toBe(expected);
  });
});

describe.each(['.', ','])('parseAmount with the device decimal separator "%s"', (separator) => {
  it.each([
    ['86,40', 'EUR', 8640],
    ['86.4', 'EUR', 8640],
    ['1,659.84', 'EUR', 165_984],
    ['1.659,84', 'EUR', 165_984],
    ['1\u202f659,84 €', 'EUR', 165_984],
    ['chf 1’659.84', 'CHF', 165_984],
    ['₹1,23,456.50', 'INR', 12_345_650],
    ['1.234.567', 'EUR', 123_456_700],
    ['100', 'EUR', 10_000],
    ['100.', 'EUR', 10_000],
    [',5', 'EUR', 50],
    ['0', 'EUR', 0],
    ['19.99', 'EUR', 1999],
    ['١٢٫٥', 'EUR', 1250],
    ['５００', 'JPY', 500],
    ['10,000', 'JPY', 10_000],
    ['10.000', 'JPY', 10_000],
    ['0,334', 'KWD', 334],
    ['1,234.567', 'KWD', 1_234_567],
    ['10000000000', 'EUR', 10 ** 12],
  ])('reads "%s" in %s as %d', (text, currency, expected) => {
    expect(parseAmount(text, currency, separator)).toEqual({ amountMinor: expected });
  });

  it.each([
    [' ', 'EUR', 'amount_empty'],
    ['.', 'EUR', 'amount_invalid'],
    ['-5', 'EUR', 'amount_invalid'],
    ['1e3', 'EUR', 'amount_invalid'],
    ['12 50', 'EUR', 'amount_invalid'],
    ['1.2.3', 'EUR', 'amount_invalid'],
    ['1,659,84', 'EUR', 'amount_invalid'],
    ['$12', 'EUR', 'amount_invalid'],
    ['12€50', 'EUR', 'amount_invalid'],
    ['12chf50', 'CHF', 'amount_invalid'],
    ['0.125', 'EUR', 'amount_too_precise'],
    ['12.5', 'JPY', 'amount_not_whole'],
    ['10000000000.01', 'EUR', 'amount_too_large'],
  ])('refuses "%s" in %s with %s', (text, currency, expectedCode) => {
    expect(parseAmount(text, currency, separator).error?.code).toBe(expectedCode);
  });

  it('reads back every amount that formatAmountInput writes', () => {
    const amounts = fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: 10 ** 12 }));
    const currencies = fc.constantFrom('EUR', 'JPY', 'KWD');
    const property = fc.property(amounts, currencies, (amountMinor, currency) => {
      const text = formatAmountInput(amountMinor, currency, separator);

      expect(parseAmount(text, currency, separator)).toEqual({ amountMinor });
    });

    fc.assert(property, { seed: 20270108, numRuns: 1000 });
  });
});

describe('parseAmount with one separator before three digits', () => {
  it.each([
    ['1,200', 'EUR', '.', 120_000],
    ['1.200', 'EUR', ',', 120_000],
    ['1.000', 'KWD', '.', 1000],
    ['1,000', 'KWD', ',', 1000],
  ])('reads "%s" in %s on a "%s" device as %d', (text, currency, separator, expected) => {
    expect(parseAmount(text, currency, separator)).toEqual({ amountMinor: expected });
  });

  it.each([
    ['12.345', 'EUR', '.', 'amount_too_precise'],
    ['12,345', 'EUR', ',', 'amount_too_precise'],
    ['1,000', 'KWD', '.', 'amount_ambiguous'],
  ])('refuses "%s" in %s on a "%s" device with %s', (text, currency, separator, expectedCode) => {
    expect(parseAmount(text, currency, separator).error?.code).toBe(expectedCode);
  });
});

import { calculateLedgerAmount, getRateText } from './conversion';

function buildValues(amountText, currency, targetCurrency, text, source = 'rate') {
  return { amountText, currency, conversion: { isEnabled: true, targetCurrency, source, text } };
}

it.each([
  ['10000', 'JPY', 'EUR', '0,0062', 6200],
  ['10.00', 'EUR', 'JPY', '161.25', 1613],
  ['1.005', 'KWD', 'EUR', '1', 101],
  ['9999999999.99', 'USD', 'EUR', '0.999999', 999_998_999_999],
])(
  'converts %s %s to %s at the rate %s',
  (amountText, currency, targetCurrency, rate, expected) => {
    const amount = calculateLedgerAmount(buildValues(amountText, currency, targetCurrency, rate));

    expect(amount).toEqual({ amountMinor: expected, currency: targetCurrency });
  },
);

it.each([
  ['', 'conversion_missing'],
  ['1.2.3', 'rate_invalid'],
  ['16,500', 'amount_ambiguous'],
  ['0', 'amount_zero'],
  ['9'.repeat(30), 'amount_too_large'],
])('refuses the rate "%s" with %s', (rate, expectedCode) => {
  const amount = calculateLedgerAmount(buildValues('10', 'USD', 'EUR', rate));

  expect(amount.conversionError.code).toBe(expectedCode);
});

it.each([
  ['10000', 'JPY', 'EUR', '62.10', '0.00621'],
  ['3', 'USD', 'EUR', '2', '0.666667'],
  ['10', 'EUR', 'JPY', '1600', '160'],
])(
  'derives the rate of %s %s charged in %s as %s',
  (amountText, currency, targetCurrency, charged, expected) => {
    expect(
      getRateText(buildValues(amountText, currency, targetCurrency, charged, 'chargedAmount')),
    ).toBe(expected);
  },
);

it.each([
  ['999999999999', 987_654_321_987],
  ['333333333333', 329_218_107_329],
])('scales a saved charged amount to the amount %s', (amountText, expected) => {
  const values = buildValues(amountText, 'JPY', 'EUR', '9876543219.87', 'saved');
  values.conversion.savedAmountMinor = 999_999_999_999;

  expect(calculateLedgerAmount(values).amountMinor).toBe(expected);
});

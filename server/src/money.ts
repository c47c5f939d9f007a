import currencyCodes from 'currency-codes';

const decimalCountsByCurrency = new Map(
  currencyCodes.data.map(({ code, digits }) => [code, digits]),
);

/** The ISO 4217 number of decimals, which defines the currency's minor unit. */
export function getDecimalCount(currency: string): number {
  return decimalCountsByCurrency.get(currency) ?? 2;
}

/** -165984 in EUR is "-1659.84". It works on digits, because division would round large sums. */
export function formatDecimal(amountMinor: number, currency: string): `${number}` {
  const decimalCount = getDecimalCount(currency);
  const digits = String(Math.abs(amountMinor)).padStart(decimalCount + 1, '0');
  const integerLength = digits.length - decimalCount;
  const fraction = decimalCount > 0 ? `.${digits.slice(integerLength)}` : '';
  return `${amountMinor < 0 ? '-' : ''}${digits.slice(0, integerLength)}${fraction}` as `${number}`;
}

/** 165984 in EUR is "€1,659.84". */
export function formatMoney(amountMinor: number, currency: string): string {
  return new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    minimumFractionDigits: getDecimalCount(currency),
  }).format(formatDecimal(amountMinor, currency));
}

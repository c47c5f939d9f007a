import { data as currencyRecords } from 'currency-codes';

import { DEVICE_DECIMAL_SEPARATOR, parseDecimal, type DecimalProblem } from './parse-decimal';

const MAX_AMOUNT_MINOR = 10 ** 12;
const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';

const decimalCountsByCurrency = new Map(currencyRecords.map(({ code, digits }) => [code, digits]));
const symbolsByCurrency = new Map<string, string>();

/** `getErrorMessage` turns it into a sentence. */
export interface AmountError {
  code: `amount_${DecimalProblem | 'too_large' | 'zero'}`;
  details?: { currency: string; decimalCount: number; maxAmount: string };
}

type ParsedAmount =
  { amountMinor: number; error?: undefined } | { amountMinor?: undefined; error: AmountError };

/** The ISO 4217 number of decimals, which defines the currency's minor unit. */
export function getDecimalCount(currency: string): number {
  return decimalCountsByCurrency.get(currency) ?? 2;
}

/** Returns "€" for EUR, and the code for a currency without a symbol in English. */
export function getCurrencySymbol(currency: string): string {
  let symbol = symbolsByCurrency.get(currency);
  if (symbol === undefined) {
    // Hermes on iOS has no `formatToParts`, so the number is removed from a formatted amount.
    const formatter = new Intl.NumberFormat('en', { style: 'currency', currency });
    symbol = formatter.format(0).replace(/[\d.\s]/g, '');
    symbolsByCurrency.set(currency, symbol);
  }
  return symbol;
}

/** The unsigned text for an amount field: 165984 in EUR is "1659.84". */
export function formatAmountInput(
  amountMinor: number,
  currency: string,
  decimalSeparator = DEVICE_DECIMAL_SEPARATOR,
): string {
  const decimalCount = getDecimalCount(currency);
  const digits = String(Math.abs(amountMinor)).padStart(decimalCount + 1, '0');
  if (decimalCount === 0) return digits;
  return digits.slice(0, -decimalCount) + decimalSeparator + digits.slice(-decimalCount);
}

/** 165984 in EUR is "€1,659.84". It works on digits, because division would round large sums. */
export function formatMoney(amountMinor: number, currency: string): string {
  const sign = amountMinor < 0 ? MINUS_SIGN : '';
  const symbol = getCurrencySymbol(currency);
  const space = /[A-Z]$/.test(symbol) ? NO_BREAK_SPACE : '';
  const number = formatAmountInput(amountMinor, currency, '.').replace(/^\d+/, (integerDigits) =>
    integerDigits.replace(/\B(?=(\d{3})+$)/g, ','),
  );
  return sign + symbol + space + number;
}

/** As `formatMoney`, with a plus sign before a positive amount. */
export function formatSignedMoney(amountMinor: number, currency: string): string {
  return (amountMinor > 0 ? '+' : '') + formatMoney(amountMinor, currency);
}

/** Keeps an `affix` in the middle, so that "12€50" is not read as 1250. */
function removeAffix(text: string, affix: string): string {
  const trimmedText = text.trim();
  if (trimmedText.startsWith(affix)) return trimmedText.slice(affix.length);
  return trimmedText.endsWith(affix) ? trimmedText.slice(0, -affix.length) : trimmedText;
}

/** As `parseDecimal`, and ignores the currency's own code or symbol. Zero is a valid result. */
export function parseAmount(
  text: string,
  currency: string,
  deviceDecimalSeparator = DEVICE_DECIMAL_SEPARATOR,
): ParsedAmount {
  const decimalCount = getDecimalCount(currency);
  const numberText = removeAffix(
    removeAffix(text.toUpperCase(), currency),
    getCurrencySymbol(currency),
  );
  const { digits, problem } = parseDecimal(numberText, decimalCount, deviceDecimalSeparator);
  if (!problem && Number(digits) <= MAX_AMOUNT_MINOR) return { amountMinor: Number(digits) };

  const details = { currency, decimalCount, maxAmount: formatMoney(MAX_AMOUNT_MINOR, currency) };
  return { error: { code: `amount_${problem ?? 'too_large'}`, details } };
}

export function parsePositiveAmount(text: string, currency: string): ParsedAmount {
  const result = parseAmount(text, currency);
  return result.amountMinor === 0 ? { error: { code: 'amount_zero' } } : result;
}

import { data as currencyRecords } from 'currency-codes';

const MAX_AMOUNT_MINOR = 10 ** 12;
const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';
const DEVICE_DECIMAL_SEPARATOR: string = (0.5).toLocaleString().includes(',') ? ',' : '.';
/** Groups of three digits, or the Indian groups of two, with one kind of separator. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., '’])(\d{2,3}\1)*\d{3}$/;

const decimalCountsByCurrency = new Map(currencyRecords.map(({ code, digits }) => [code, digits]));
const symbolsByCurrency = new Map<string, string>();

/** `getErrorMessage` turns it into a sentence. */
export interface AmountError {
  code: `amount_${'empty' | 'invalid' | 'ambiguous' | 'too_precise' | 'not_whole' | 'too_large'}`;
  details: { currency: string; decimalCount: number; maxAmount: string };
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

/** Converts the full-width, Arabic and Persian digits and separators of keypads to ASCII. */
function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ' ');
}

/**
 * Reads an amount as people type it: "86,40", "1,659.84", "1.659,84" or "€ 1 659". One separator
 * before exactly three digits is a decimal separator if it is `deviceDecimalSeparator`, so that a
 * mistyped "12.345" is refused and not read as twelve thousand. Zero is a valid result.
 */
export function parseAmount(
  text: string,
  currency: string,
  deviceDecimalSeparator = DEVICE_DECIMAL_SEPARATOR,
): ParsedAmount {
  const decimalCount = getDecimalCount(currency);
  const createFailure = (code: AmountError['code']): ParsedAmount => {
    const maxAmount = formatMoney(MAX_AMOUNT_MINOR, currency);
    return { error: { code, details: { currency, decimalCount, maxAmount } } };
  };

  const numberText = normalizeDigits(text)
    .toUpperCase()
    .replace(currency, '')
    .replace(getCurrencySymbol(currency), '')
    .trim();
  if (numberText === '') return createFailure('amount_empty');

  const ambiguousSeparator = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(numberText)?.[1];
  const isDeviceDecimal = decimalCount > 0 && ambiguousSeparator === deviceDecimalSeparator;
  if (ambiguousSeparator && !isDeviceDecimal && decimalCount >= 3) {
    return createFailure('amount_ambiguous');
  }

  const isGroupedInteger = GROUPED_INTEGER_PATTERN.test(numberText) && !isDeviceDecimal;
  const decimalMatch = isGroupedInteger ? null : /^(.*)([.,])(\d*)$/.exec(numberText);
  const [, integerText = numberText, decimalSeparator, fractionText = ''] = decimalMatch ?? [];
  const groupSeparator = GROUPED_INTEGER_PATTERN.exec(integerText)?.[1];
  const isIntegerValid = groupSeparator
    ? groupSeparator !== decimalSeparator
    : /^\d+$/.test(integerText + fractionText);
  if (!isIntegerValid) return createFailure('amount_invalid');

  if (fractionText.length > decimalCount) {
    return createFailure(decimalCount === 0 ? 'amount_not_whole' : 'amount_too_precise');
  }
  const amountMinor = Number(
    integerText.replace(/\D/g, '') + fractionText.padEnd(decimalCount, '0'),
  );
  return amountMinor > MAX_AMOUNT_MINOR ? createFailure('amount_too_large') : { amountMinor };
}

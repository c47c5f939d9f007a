import { getLocales } from 'expo-localization';

/** That of the decimal keypad. Intl on iOS ignores a region that differs from the language's. */
export const DEVICE_DECIMAL_SEPARATOR: string =
  getLocales()[0].decimalSeparator === ',' ? ',' : '.';

/** Groups of three digits, or the Indian groups of two, with one kind of separator. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., '’])(\d{2,3}\1)*\d{3}$/;

export type DecimalProblem = 'empty' | 'invalid' | 'ambiguous' | 'too_precise' | 'not_whole';

type ParsedDecimal =
  { digits: string; problem?: undefined } | { digits?: undefined; problem: DecimalProblem };

/** Converts the full-width, Arabic and Persian digits and separators of keypads to ASCII. */
function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ' ');
}

/**
 * Reads a number as people type it ("86,40", "1,659.84", "1.659,84"), and returns its digits in
 * units of 10^-`decimalCount`. One separator before exactly three digits is a decimal separator if
 * it is `deviceDecimalSeparator`, so that a mistyped "12.345" is not read as twelve thousand.
 */
export function parseDecimal(
  text: string,
  decimalCount: number,
  deviceDecimalSeparator = DEVICE_DECIMAL_SEPARATOR,
): ParsedDecimal {
  const numberText = normalizeDigits(text).trim();
  if (numberText === '') return { problem: 'empty' };

  const ambiguousSeparator = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(numberText)?.[1];
  const isDeviceDecimal = decimalCount > 0 && ambiguousSeparator === deviceDecimalSeparator;
  if (ambiguousSeparator && !isDeviceDecimal && decimalCount >= 3) return { problem: 'ambiguous' };

  const isGroupedInteger = GROUPED_INTEGER_PATTERN.test(numberText) && !isDeviceDecimal;
  const decimalMatch = isGroupedInteger ? null : /^(.*)([.,])(\d*)$/.exec(numberText);
  const [, integerText = numberText, decimalSeparator, fractionText = ''] = decimalMatch ?? [];
  const groupSeparator = GROUPED_INTEGER_PATTERN.exec(integerText)?.[1];
  const isIntegerValid = groupSeparator
    ? groupSeparator !== decimalSeparator
    : /^\d+$/.test(integerText + fractionText);
  if (!isIntegerValid) return { problem: 'invalid' };

  if (fractionText.length > decimalCount)
    return { problem: decimalCount === 0 ? 'not_whole' : 'too_precise' };
  return { digits: integerText.replace(/\D/g, '') + fractionText.padEnd(decimalCount, '0') };
}

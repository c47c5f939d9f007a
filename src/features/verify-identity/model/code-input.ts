import { parseDigits } from 'libphonenumber-js';

export const CODE_LENGTH = 6;

/**
 * Returns the code after the field's text changed from `previousCode` to `text`. A pasted or
 * autofilled code replaces the digits that were typed before it.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = parseDigits(text);
  const insertedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  return (insertedDigits.length >= CODE_LENGTH ? insertedDigits : digits).slice(0, CODE_LENGTH);
}

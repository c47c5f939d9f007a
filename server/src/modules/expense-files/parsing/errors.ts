import { ValidationError } from '../../../http/errors.ts';

/** `rowNumber` is the one that a spreadsheet shows, and `value` is the offending cell. */
export function createRowError(
  code: string,
  rowNumber: number,
  reason: string,
  cell = '',
): ValidationError {
  const value = cell.slice(0, 40);
  const message = `row ${rowNumber}: ${reason}${value && ` ("${value}")`}`;
  return new ValidationError(code, message, { rowNumber, value });
}

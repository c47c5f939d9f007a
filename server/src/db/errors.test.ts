import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { isDatabaseFullError, isDatabaseUnavailableError } from './errors.ts';

function createQueryError(fields) {
  return new DrizzleQueryError('select 1', [], Object.assign(new Error('failed'), fields));
}

it.each([
  [{ code: '57P03' }, true],
  [{ code: 'ECONNREFUSED' }, true],
  [{ message: 'Connection terminated unexpectedly' }, true],
  [{ message: 'timeout exceeded when trying to connect' }, true],
  [{ code: '08P01' }, false],
  [{ code: '23505' }, false],
])('classifies %o as an outage: %s', (fields, expected) => {
  expect(isDatabaseUnavailableError(createQueryError(fields))).toBe(expected);
});

it('classifies SQLSTATE 53100 as a full disk', () => {
  expect(isDatabaseFullError(createQueryError({ code: '53100' }))).toBe(true);
});

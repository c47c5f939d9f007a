import { expect, it } from 'vitest';

import { instantInputSchema } from './schemas.ts';

it('normalises an instant to UTC', () => {
  expect(instantInputSchema.parse('2027-07-03T17:31:00-07:00')).toBe('2027-07-04T00:31:00.000Z');
});

it.each(['2999-12-31T23:00:00-02:00', '1900-01-01T01:00:00+02:00'])(
  'refuses %s, whose year in UTC is out of range',
  (instant) => {
    expect(instantInputSchema.safeParse(instant).success).toBe(false);
  },
);

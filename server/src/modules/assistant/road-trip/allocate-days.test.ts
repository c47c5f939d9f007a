import fc from 'fast-check';
import { expect, it } from 'vitest';

import { allocateDays, getMinDayCount } from './allocate-days.ts';

it.each([
  [8, 0, 1],
  [8.1, 0, 2],
  [4, 4, 1],
  [5, 5, 2],
  [9, 9, 4],
])(
  'needs, for %d hours out and %d back, %i days',
  (outboundHours, returnHours, expectedDayCount) => {
    expect(getMinDayCount({ outboundHours, returnHours, viaCount: 0 })).toBe(expectedDayCount);
  },
);

it('spends the spare days of a short round trip at the destination', () => {
  const allocation = allocateDays({ outboundHours: 5, returnHours: 5, viaCount: 0 }, 4);

  expect(allocation).toEqual({ outboundDayCount: 1, stayDayCount: 2, returnDayCount: 1 });
});

it('never allocates more than 8 hours of driving to a day, or a negative stay', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 90 }),
    fc.boolean(),
    fc.nat(4),
    fc.nat(10),
    (hours, isRoundTrip, viaCount, spareDayCount) => {
      const journey = { outboundHours: hours, returnHours: isRoundTrip ? hours : 0, viaCount };

      const allocation = allocateDays(journey, getMinDayCount(journey) + spareDayCount);

      expect(hours / allocation.outboundDayCount).toBeLessThanOrEqual(8);
      expect(allocation.stayDayCount).toBeGreaterThanOrEqual(0);
    },
  );

  fc.assert(property, { seed: 1 });
});

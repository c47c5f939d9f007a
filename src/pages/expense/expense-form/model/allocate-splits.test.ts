import fc from 'fast-check';

import { splitByShares, splitEqually, sumSplits } from './allocate-splits';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

const amounts = fc.oneof(fc.nat(1000), fc.integer({ min: 1, max: 10 ** 12 }));
const shareCountLists = fc.array(fc.integer({ min: 1, max: 1000 }), {
  minLength: 1,
  maxLength: 40,
});

function buildShares(shareCounts) {
  return shareCounts.map((shareCount, index) => ({ userId: `user-${index}`, shareCount }));
}

describe('splitEqually', () => {
  it.each([
    ['EUR 100.00', 10_000, [3334, 3333, 3333]],
    ['JPY 500', 500, [167, 167, 166]],
    ['KWD 1.000', 1000, [334, 333, 333]],
    ['EUR 0.01', 1, [1, 0, 0]],
  ])('assigns the remainder of %s to the first participants', (_amount, amountMinor, expected) => {
    const splits = splitEqually(amountMinor, ['user-1', 'user-2', 'user-3']);

    expect(splits.map((split) => split.amountMinor)).toEqual(expected);
  });

  it('returns no splits for no participants', () => {
    expect(splitEqually(100, [])).toEqual([]);
  });
});

describe('splitByShares', () => {
  it('rounds up the largest remainder and keeps each shareCount', () => {
    expect(splitByShares(10_000, buildShares([1, 2]))).toEqual([
      { userId: 'user-0', shareCount: 1, amountMinor: 3333 },
      { userId: 'user-1', shareCount: 2, amountMinor: 6667 },
    ]);
  });

  it('returns splits that sum to the amount', () => {
    const property = fc.property(amounts, shareCountLists, (amountMinor, shareCounts) => {
      expect(sumSplits(splitByShares(amountMinor, buildShares(shareCounts)))).toBe(amountMinor);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps each split within one minor unit of its exact proportion', () => {
    const property = fc.property(amounts, shareCountLists, (amountMinor, shareCounts) => {
      const totalShareCount = shareCounts.reduce((sum, shareCount) => sum + shareCount);

      const deviations = splitByShares(amountMinor, buildShares(shareCounts)).map((split) =>
        Math.abs(split.amountMinor - (amountMinor * split.shareCount) / totalShareCount),
      );

      expect(Math.max(...deviations)).toBeLessThan(1);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

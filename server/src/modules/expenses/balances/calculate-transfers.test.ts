import fc from 'fast-check';
import { expect, it } from 'vitest';

import { calculateTransfers } from './calculate-transfers.ts';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };

function buildBalances(amounts, currency = 'EUR') {
  return amounts.map((amountMinor, index) => ({ userId: `user-${index}`, currency, amountMinor }));
}

const zeroSumAmounts = fc
  .array(fc.oneof(fc.integer({ min: -5, max: 5 }), fc.integer({ min: -1e12, max: 1e12 })), {
    maxLength: 40,
  })
  .map((amounts) => [...amounts, amounts.reduce((rest, amount) => rest - amount, 0)]);

it('matches equal and opposite balances before the largest ones', () => {
  const transfers = calculateTransfers(buildBalances([40, 30, -30, -20, -20]));

  expect(transfers).toEqual([
    { fromId: 'user-2', toId: 'user-1', currency: 'EUR', amountMinor: 30 },
    { fromId: 'user-3', toId: 'user-0', currency: 'EUR', amountMinor: 20 },
    { fromId: 'user-4', toId: 'user-0', currency: 'EUR', amountMinor: 20 },
  ]);
});

it('matches the largest debtor with the largest creditor', () => {
  const transfers = calculateTransfers(buildBalances([2080, 8640, -2960, -7760]));

  expect(transfers).toMatchObject([
    { fromId: 'user-3', toId: 'user-1', amountMinor: 7760 },
    { fromId: 'user-2', toId: 'user-0', amountMinor: 2080 },
    { fromId: 'user-2', toId: 'user-1', amountMinor: 880 },
  ]);
});

it('does not offset one currency against another', () => {
  const balances = [...buildBalances([5000, -5000]), ...buildBalances([-5000, 5000], 'JPY')];

  expect(calculateTransfers(balances)).toEqual([
    { fromId: 'user-1', toId: 'user-0', currency: 'EUR', amountMinor: 5000 },
    { fromId: 'user-0', toId: 'user-1', currency: 'JPY', amountMinor: 5000 },
  ]);
});

it('clears any balances that sum to zero', () => {
  const property = fc.property(zeroSumAmounts, (amounts) => {
    const balances = buildBalances(amounts);
    const amountsByUserId = new Map(balances.map((entry) => [entry.userId, entry.amountMinor]));

    for (const { fromId, toId, amountMinor } of calculateTransfers(balances)) {
      amountsByUserId.set(fromId, amountsByUserId.get(fromId) + amountMinor);
      amountsByUserId.set(toId, amountsByUserId.get(toId) - amountMinor);
    }

    expect([...amountsByUserId.values()]).toEqual(amounts.map(() => 0));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('proposes fewer transfers than there are open balances', () => {
  const property = fc.property(zeroSumAmounts, (amounts) => {
    const openCount = amounts.filter((amount) => amount !== 0).length;

    expect(calculateTransfers(buildBalances(amounts)).length).toBeLessThan(Math.max(openCount, 1));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

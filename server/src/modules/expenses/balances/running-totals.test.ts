import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  createTestExpense,
  createTestLedger,
  getBalanceAmounts,
} from '../../../../test/support/test-expense.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';

const CURRENCIES = ['EUR', 'JPY', 'KWD'];

const server = await startTestServer();

const expenseHistory = fc.record({
  payerIndex: fc.nat(2),
  currency: fc.constantFrom(...CURRENCIES),
  shareAmounts: fc.array(fc.integer({ min: 1, max: 333e9 }), { minLength: 1, maxLength: 3 }),
  isDeleted: fc.boolean(),
});

async function applyExpenseHistory(event, users, history) {
  const { payerIndex, currency, shareAmounts, isDeleted } = history;
  const payer = users[payerIndex];
  const shares = Object.fromEntries(shareAmounts.map((amount, index) => [users[index].id, amount]));
  const expense = await createTestExpense(event, payer, shares, { currency });
  if (isDeleted) await payer.api.delete(`/expenses/${expense.id}`).expect(204);
}

async function recomputeBalanceAmounts(event, users, currency) {
  const { body } = await users[0].api.get(`/events/${event.id}/expenses`);
  const amountsByUserId = Object.fromEntries(users.map((user) => [user.id, 0]));
  for (const expense of body.items.filter((item) => item.currency === currency)) {
    amountsByUserId[expense.payerId] += expense.amountMinor;
    for (const split of expense.splits) amountsByUserId[split.userId] -= split.amountMinor;
  }
  return Object.values(amountsByUserId);
}

it('keeps zero-sum running totals that equal the recomputed sums after concurrent writes', async () => {
  const histories = fc.array(expenseHistory, { minLength: 4, maxLength: 12 });
  const property = fc.asyncProperty(histories, async (expenseHistories) => {
    const { event, ana, ben, cleo } = await createTestLedger(server);
    const users = [ana, ben, cleo];

    await Promise.all(
      expenseHistories.map((history) => applyExpenseHistory(event, users, history)),
    );

    for (const currency of CURRENCIES) {
      const amounts = await getBalanceAmounts(event, users, currency);
      expect(amounts).toEqual(await recomputeBalanceAmounts(event, users, currency));
      expect(amounts.reduce((sum, amount) => sum + amount)).toBe(0);
    }
  });

  await fc.assert(property, { seed: 20270108, numRuns: 15 });
});

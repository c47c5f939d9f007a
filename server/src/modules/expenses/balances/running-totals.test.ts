import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  buildExpenseInput,
  createTestExpense,
  createTestLedger,
  getBalanceAmounts,
  postSettlement,
} from '../../../../test/support/test-expense.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';

const CURRENCIES = ['EUR', 'JPY', 'KWD'];

const server = await startTestServer();

const expenseHistory = fc.record({
  payerIndex: fc.nat(2),
  currency: fc.constantFrom(...CURRENCIES),
  shareAmounts: fc.array(fc.integer({ min: 1, max: 333e9 }), { minLength: 1, maxLength: 3 }),
  actions: fc.array(fc.constantFrom('update', 'delete', 'restore', 'settle'), { maxLength: 4 }),
});

async function applyExpenseHistory(event, users, history) {
  const { payerIndex, currency, shareAmounts, actions } = history;
  const payer = users[payerIndex];
  const shares = Object.fromEntries(shareAmounts.map((amount, index) => [users[index].id, amount]));
  const expense = await createTestExpense(event, payer, shares, { currency });
  const path = `/expenses/${expense.id}`;
  const other = users[(payerIndex + 1) % users.length];
  const settlement = { fromId: other.id, toId: payer.id, currency, amountMinor: shareAmounts[0] };
  const requestsByAction = {
    update: () => payer.api.put(path).send(buildExpenseInput(other, shares)),
    delete: () => payer.api.delete(path),
    restore: () => payer.api.post(`${path}/restore`),
    settle: () => postSettlement(event, payer, { ...settlement, status: 'confirmed' }),
  };
  for (const action of actions) {
    expect((await requestsByAction[action]()).status).toBeLessThan(500);
  }
}

async function recomputeBalanceAmounts(event, users, currency) {
  const { body } = await users[0].api.get(`/events/${event.id}/expenses`);
  const amountsByUserId = Object.fromEntries(users.map((user) => [user.id, 0]));
  for (const expense of body.items.filter((item) => item.currency === currency)) {
    amountsByUserId[expense.payerId] += expense.amountMinor;
    for (const split of expense.splits) amountsByUserId[split.userId] -= split.amountMinor;
  }
  const { body: settlementPage } = await users[0].api.get(`/events/${event.id}/settlements`);
  for (const settlement of settlementPage.items.filter((item) => item.currency === currency)) {
    amountsByUserId[settlement.fromId] += settlement.amountMinor;
    amountsByUserId[settlement.toId] -= settlement.amountMinor;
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

  await fc.assert(property, { seed: 20270108, numRuns: 10 });
}, 90_000);

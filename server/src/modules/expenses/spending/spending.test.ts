import { expect, it } from 'vitest';

import { createTestExpense, createTestLedger } from '../../../../test/support/test-expense.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';

const server = await startTestServer();

/** Ana has paid for food in June and July, and for fuel in July. Ben shares only the food. */
async function createSpendingLedger() {
  const { event, ana, ben } = await createTestLedger(server);
  await createTestExpense(
    event,
    ana,
    { [ana.id]: 100, [ben.id]: 200 },
    { category: 'food', date: '2027-06-30' },
  );
  await createTestExpense(event, ana, { [ben.id]: 400 }, { category: 'food', date: '2027-07-01' });
  const fuel = await createTestExpense(
    event,
    ana,
    { [ana.id]: 500 },
    { category: 'fuel', date: '2027-07-02' },
  );
  const getSpending = async () =>
    (await ben.api.get(`/events/${event.id}/spending`).expect(200)).body;
  return { ana, fuel, getSpending };
}

it("sums each category and the caller's share of it, largest first", async () => {
  const { getSpending } = await createSpendingLedger();

  const { categories } = await getSpending();

  expect(categories).toEqual([
    { category: 'food', currency: 'EUR', amountMinor: 700, shareMinor: 600, expenseCount: 2 },
    { category: 'fuel', currency: 'EUR', amountMinor: 500, shareMinor: 0, expenseCount: 1 },
  ]);
});

it('sums each calendar month, oldest first', async () => {
  const { getSpending } = await createSpendingLedger();

  const { months } = await getSpending();

  expect(months).toMatchObject([
    { month: '2027-06', categories: [{ amountMinor: 300 }] },
    { month: '2027-07', categories: [{ amountMinor: 500 }, { amountMinor: 400 }] },
  ]);
});

it('excludes a deleted expense', async () => {
  const { ana, fuel, getSpending } = await createSpendingLedger();
  await ana.api.delete(`/expenses/${fuel.id}`).expect(204);

  const { categories } = await getSpending();

  expect(categories).toMatchObject([{ category: 'food' }]);
});

import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { createTestEvent } from './test-api';

/** Creates an expense that `payer` paid today. `shares` maps user ids to minor units. */
export function createTestExpense(event, payer, shares, overrides = {}) {
  return payer.api.post(`/events/${event.id}/expenses`, {
    id: randomUUID(),
    payerId: payer.id,
    amountMinor: Object.values(shares).reduce((sum, amountMinor) => sum + amountMinor),
    currency: 'EUR',
    title: 'Groceries',
    splitMode: 'exact',
    splits: Object.entries(shares).map(([userId, amountMinor]) => ({ userId, amountMinor })),
    date: dayjs().format('YYYY-MM-DD'),
    ...overrides,
  });
}

/** Mira has paid €90 of groceries for herself, Jonas and Priya. `path` opens the Expenses screen. */
export async function createTestLedger(expenseOverrides) {
  const { event, organiser, members } = await createTestEvent({ memberNames: ['Jonas', 'Priya'] });
  const [mira, jonas, priya] = [organiser, ...members];
  const shares = { [mira.id]: 3000, [jonas.id]: 3000, [priya.id]: 3000 };
  const expense = await createTestExpense(event, mira, shares, {
    splitMode: 'equal',
    ...expenseOverrides,
  });
  return { event, mira, jonas, expense, path: `/events/${event.id}/expenses` };
}

/** Marks €30 from `sender` to `recipient` as paid. */
export function createTestPayment(event, sender, recipient) {
  return sender.api.post(`/events/${event.id}/settlements`, {
    id: randomUUID(),
    fromId: sender.id,
    toId: recipient.id,
    amountMinor: 3000,
    currency: 'EUR',
    status: 'paid',
  });
}

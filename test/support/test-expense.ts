import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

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

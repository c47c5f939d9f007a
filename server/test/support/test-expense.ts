import { randomUUID } from 'node:crypto';

import { createTestEvent } from './test-event.ts';

/**
 * The body of POST /events/{id}/expenses. `shares` maps user ids to minor units, and the
 * amount is their sum.
 */
export function buildExpenseInput(payer, shares, overrides = {}) {
  return {
    id: randomUUID(),
    payerId: payer.id,
    amountMinor: Object.values(shares).reduce((sum, amountMinor) => sum + amountMinor, 0),
    currency: 'EUR',
    title: 'Groceries',
    splitMode: 'exact',
    splits: Object.entries(shares).map(([userId, amountMinor]) => ({ userId, amountMinor })),
    date: '2027-07-03',
    ...overrides,
  };
}

/** Creates an expense whose author is its payer. */
export async function createTestExpense(event, payer, shares, overrides = {}) {
  const { body } = await payer.api
    .post(`/events/${event.id}/expenses`)
    .send(buildExpenseInput(payer, shares, overrides))
    .expect(200);
  return body;
}

/** The balance of each of `users` in `currency`, as the first of them reads it. */
export async function getBalanceAmounts(event, users, currency = 'EUR') {
  const { body } = await users[0].api.get(`/events/${event.id}/balances`).expect(200);
  const balances = body.balances.filter((balance) => balance.currency === currency);
  return users.map((user) => balances.find(({ userId }) => userId === user.id)?.amountMinor ?? 0);
}

/** An event with an organiser, Ana, and two members, Ben and Cleo. */
export async function createTestLedger(server) {
  const { event, organiser, members } = await createTestEvent(server, { memberCount: 2 });
  return { event, ana: organiser, ben: members[0], cleo: members[1] };
}

export function postSettlement(event, author, fields) {
  const input = { id: randomUUID(), currency: 'EUR', ...fields };
  return author.api.post(`/events/${event.id}/settlements`).send(input);
}

export async function listChatPayloads(user, event, type) {
  const { body } = await user.api.get(`/chats/${event.chatId}/messages`).expect(200);
  return body.items.map((message) => message.payload).filter((payload) => payload?.type === type);
}

export async function listTestExpenses(event, user, query = {}) {
  const { body } = await user.api.get(`/events/${event.id}/expenses`).query(query).expect(200);
  return body.items;
}

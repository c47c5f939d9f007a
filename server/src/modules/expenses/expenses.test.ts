import { describe, expect, it } from 'vitest';

import { buildEventInput } from '../../../test/support/test-event.ts';
import {
  buildExpenseInput,
  createTestExpense,
  createTestLedger,
  getBalanceAmounts,
  listChatPayloads,
} from '../../../test/support/test-expense.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';
import { createTestUser } from '../../../test/support/test-user.ts';

const server = await startTestServer();

function postExpense(user, event, input) {
  return user.api.post(`/events/${event.id}/expenses`).send(input);
}

describe('POST /events/{id}/expenses', () => {
  it('acceptance 9: stores 33.34, 33.33 and 33.33 of 100.00 and updates the balances', async () => {
    const { event, ana, ben, cleo } = await createTestLedger(server);
    const shares = { [ana.id]: 3334, [ben.id]: 3333, [cleo.id]: 3333 };
    const input = buildExpenseInput(ana, shares, { amountMinor: 10_000, splitMode: 'equal' });

    const response = await postExpense(ana, event, input);

    expect(response).toMatchObject({ status: 200, body: { ...input, eventId: event.id } });
    expect(await getBalanceAmounts(event, [ana, ben, cleo])).toEqual([6666, -3333, -3333]);
  });

  it('returns 422 with both sums when the splits do not sum to the amount', async () => {
    const { event, ana, ben } = await createTestLedger(server);
    const input = buildExpenseInput(ana, { [ben.id]: 9999 }, { amountMinor: 10_000 });

    const response = await postExpense(ana, event, input);

    expect(response.status).toBe(422);
    expect(response.body).toEqual({
      code: 'splits_sum_mismatch',
      message: 'splits sum to 9999, expected amountMinor 10000',
      details: { sumMinor: 9999, amountMinor: 10_000 },
    });
  });

  it('returns 422 when the payer is not a participant', async () => {
    const { event, ana } = await createTestLedger(server);
    const nonParticipant = await createTestUser(server);

    const response = await postExpense(
      ana,
      event,
      buildExpenseInput(nonParticipant, { [ana.id]: 100 }),
    );

    expect(response).toMatchObject({ status: 422, body: { code: 'payer_not_participant' } });
  });

  it('returns 422 when a split names a non-participant', async () => {
    const { event, ana } = await createTestLedger(server);
    const nonParticipant = await createTestUser(server);

    const response = await postExpense(
      ana,
      event,
      buildExpenseInput(ana, { [nonParticipant.id]: 100 }),
    );

    expect(response).toMatchObject({ status: 422, body: { code: 'split_user_not_participant' } });
  });

  it('returns 422 when a user has two splits', async () => {
    const { event, ana, ben } = await createTestLedger(server);
    const input = buildExpenseInput(ana, { [ben.id]: 50, [ben.id.toUpperCase()]: 50 });

    const response = await postExpense(ana, event, input);

    expect(response).toMatchObject({ status: 422, body: { code: 'split_user_duplicate' } });
  });

  it.each([
    ['amountMinor', 0],
    ['amountMinor', 1.5],
    ['amountMinor', 10 ** 12 + 1],
    ['currency', 'EUX'],
    ['title', '   '],
    ['date', '2027-02-30'],
    ['splits', []],
  ])('returns 422 that names %s when it is %j', async (field, value) => {
    const { event, ana } = await createTestLedger(server);
    const input = buildExpenseInput(ana, { [ana.id]: 100 }, { [field]: value });

    const response = await postExpense(ana, event, input);

    expect(response.status).toBe(422);
    expect(response.body.details.issues[0].path).toBe(field);
  });

  it('accepts a split for a participant who was removed while the author was offline', async () => {
    const { event, ana, cleo } = await createTestLedger(server);
    await ana.api.delete(`/events/${event.id}/participants/${cleo.id}`).expect(204);

    await createTestExpense(event, ana, { [cleo.id]: 3000 });

    expect(await getBalanceAmounts(event, [ana, cleo])).toEqual([3000, -3000]);
  });

  it('counts concurrent replays once and returns the same expense to each', async () => {
    const { event, ana, ben } = await createTestLedger(server);
    const input = buildExpenseInput(ana, { [ben.id]: 500 });

    const responses = await Promise.all([1, 2, 3].map(() => postExpense(ana, event, input)));

    expect(responses).toMatchObject(Array(3).fill({ status: 200, body: responses[0].body }));
    expect(await getBalanceAmounts(event, [ana, ben])).toEqual([500, -500]);
  });

  it('posts one chat line, also after a replay', async () => {
    const { event, ana, ben } = await createTestLedger(server);
    const input = buildExpenseInput(ana, { [ben.id]: 7200 }, { title: 'Fuel' });

    await postExpense(ana, event, input).expect(200);
    await postExpense(ana, event, input).expect(200);

    expect(await listChatPayloads(ben, event, 'expenseAdded')).toMatchObject([
      { expenseId: input.id, title: 'Fuel', amountMinor: 7200, currency: 'EUR' },
    ]);
  });

  it('returns 409 when another author uses the id', async () => {
    const { event, ana, ben } = await createTestLedger(server);
    const input = buildExpenseInput(ana, { [ben.id]: 500 });
    await postExpense(ana, event, input).expect(200);

    const response = await postExpense(ben, event, input);

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('returns 409 when the author uses the id in another event', async () => {
    const { event, ana } = await createTestLedger(server);
    const { body: otherEvent } = await ana.api.post('/events').send(buildEventInput());
    const input = buildExpenseInput(ana, { [ana.id]: 500 });
    await postExpense(ana, event, input).expect(200);

    const response = await postExpense(ana, otherEvent, input);

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('emits event:update to the other participants', async () => {
    const { event, ana, ben } = await createTestLedger(server);
    const socket = await connectTestSocket(server, ben);

    await createTestExpense(event, ana, { [ben.id]: 500 });

    expect(await socket.waitForPayload('event:update')).toEqual({
      eventId: event.id,
      resource: 'expenses',
    });
  });
});

describe('GET /events/{id}/expenses', () => {
  it('pages by date, then by insertion order, latest first', async () => {
    const { event, ana } = await createTestLedger(server);
    const shares = { [ana.id]: 100 };
    await createTestExpense(event, ana, shares, { title: 'Lunch', date: '2027-07-04' });
    await createTestExpense(event, ana, shares, { title: 'Hotel', date: '2027-07-05' });
    await createTestExpense(event, ana, shares, { title: 'Dinner', date: '2027-07-04' });
    const path = `/events/${event.id}/expenses?limit=2`;

    const { body: firstPage } = await ana.api.get(path);
    const { body: secondPage } = await ana.api.get(`${path}&cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([{ title: 'Hotel' }, { title: 'Dinner' }]);
    expect(secondPage).toMatchObject({ items: [{ title: 'Lunch' }], nextCursor: null });
  });
});

describe('DELETE /expenses/{id}', () => {
  it('removes the expense from the list and from the balances', async () => {
    const { event, ana, ben } = await createTestLedger(server);
    const expense = await createTestExpense(event, ben, { [ana.id]: 500 });

    await ben.api.delete(`/expenses/${expense.id}`).expect(204);

    await ana.api.get(`/events/${event.id}/expenses`).expect({ items: [], nextCursor: null });
    await ana.api.get(`/events/${event.id}/balances`).expect({ balances: [], transfers: [] });
  });

  it('applies concurrent replays once', async () => {
    const { event, ana, ben } = await createTestLedger(server);
    await createTestExpense(event, ana, { [ben.id]: 2000 });
    const expense = await createTestExpense(event, ana, { [ben.id]: 500 });

    await Promise.all([1, 2, 3].map(() => ana.api.delete(`/expenses/${expense.id}`).expect(204)));

    expect(await getBalanceAmounts(event, [ana, ben])).toEqual([2000, -2000]);
    expect(await listChatPayloads(ben, event, 'expenseDeleted')).toHaveLength(1);
  });

  it('is not undone by a replayed create', async () => {
    const { event, ana, ben } = await createTestLedger(server);
    const input = buildExpenseInput(ana, { [ben.id]: 500 });
    await postExpense(ana, event, input).expect(200);
    await ana.api.delete(`/expenses/${input.id}`).expect(204);

    await postExpense(ana, event, input).expect(200);

    expect(await getBalanceAmounts(event, [ana, ben])).toEqual([0, 0]);
  });

  it.each([
    ['author', 'ben'],
    ['payer', 'cleo'],
    ['organiser', 'ana'],
  ])('is allowed for the %s', async (_role, userKey) => {
    const ledger = await createTestLedger(server);
    const input = buildExpenseInput(ledger.cleo, { [ledger.ben.id]: 500 });
    await postExpense(ledger.ben, ledger.event, input).expect(200);

    const response = await ledger[userKey].api.delete(`/expenses/${input.id}`);

    expect(response.status).toBe(204);
  });

  it('returns 403 for any other member', async () => {
    const { event, ben, cleo } = await createTestLedger(server);
    const expense = await createTestExpense(event, ben, { [cleo.id]: 500 });

    const response = await cleo.api.delete(`/expenses/${expense.id}`);

    expect(response).toMatchObject({ status: 403, body: { code: 'expense_not_editable' } });
  });
});

describe('access', () => {
  async function listStatuses(user, event, expense) {
    const responses = await Promise.all([
      postExpense(user, event, buildExpenseInput(user, { [user.id]: 100 })),
      user.api.get(`/events/${event.id}/expenses`),
      user.api.get(`/events/${event.id}/balances`),
      user.api.delete(`/expenses/${expense.id}`),
    ]);
    return responses.map((response) => response.status);
  }

  it('returns 404 on every route when the caller is not a participant', async () => {
    const { event, ana, ben } = await createTestLedger(server);
    const expense = await createTestExpense(event, ana, { [ben.id]: 500 });
    const nonParticipant = await createTestUser(server);

    expect(await listStatuses(nonParticipant, event, expense)).toEqual([404, 404, 404, 404]);
  });

  it('returns 404 on every route to a removed participant without a balance', async () => {
    const { event, ana, ben, cleo } = await createTestLedger(server);
    const expense = await createTestExpense(event, ana, { [ben.id]: 500 });
    await ana.api.delete(`/events/${event.id}/participants/${cleo.id}`).expect(204);

    expect(await listStatuses(cleo, event, expense)).toEqual([404, 404, 404, 404]);
  });
});

import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createTestExpense,
  createTestLedger,
  getBalanceAmounts,
  postSettlement,
} from '../../../../test/support/test-expense.ts';
import { startTestServer, waitForJobs } from '../../../../test/support/test-server.ts';
import { createTestUser } from '../../../../test/support/test-user.ts';

const server = await startTestServer();

/** Ben and Cleo each owe Ana 30.00, and Ben's settlement has reached `status`. */
async function createSettlement(status, amountMinor = 3000) {
  const ledger = await createTestLedger(server);
  const { event, ana, ben, cleo } = ledger;
  await createTestExpense(event, ana, { [ana.id]: 3000, [ben.id]: 3000, [cleo.id]: 3000 });
  const isSentByBen = status === 'paid' || status === 'disputed';
  const input = {
    fromId: ben.id,
    toId: ana.id,
    amountMinor,
    status: isSentByBen ? 'paid' : status,
  };
  const { body } = await postSettlement(event, isSentByBen ? ben : ana, input).expect(200);
  const path = `/settlements/${body.id}`;
  if (status === 'disputed') await ana.api.patch(path).send({ status }).expect(200);
  return { ...ledger, path, input: { ...input, id: body.id } };
}

async function listSettlements(event, user) {
  const { body } = await user.api.get(`/events/${event.id}/settlements`).expect(200);
  return body.items;
}

async function listPushBodies(user) {
  await waitForJobs(server);
  const pushes = server.pushGateway.listPushes(user.id);
  return pushes.filter((push) => push.data.type === 'settlement').map((push) => push.body);
}

describe('status changes', () => {
  it.each([
    ['proposed', 'ben', 'paid', 200],
    ['proposed', 'ben', 'confirmed', 409],
    ['paid', 'ana', 'confirmed', 200],
    ['paid', 'ana', 'disputed', 200],
    ['paid', 'ben', 'confirmed', 409],
    ['paid', 'cleo', 'confirmed', 403],
    ['disputed', 'ben', 'paid', 200],
    ['disputed', 'ana', 'confirmed', 200],
    ['confirmed', 'ben', 'disputed', 409],
  ])('from %s, %s setting %s gets %d', async (from, userKey, status, expectedStatus) => {
    const ledger = await createSettlement(from);

    const response = await ledger[userKey].api.patch(ledger.path).send({ status });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['proposed', 'ben', 204],
    ['disputed', 'ana', 204],
    ['paid', 'ben', 409],
    ['confirmed', 'ana', 409],
  ])('withdrawing a %s settlement as %s gets %d', async (status, userKey, expectedStatus) => {
    const ledger = await createSettlement(status);

    const response = await ledger[userKey].api.delete(ledger.path);

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses a sender who creates a settlement as confirmed', async () => {
    const { event, ben, input } = await createSettlement('paid');

    const response = await postSettlement(event, ben, {
      ...input,
      id: randomUUID(),
      status: 'confirmed',
    });

    expect(response.status).toBe(409);
  });

  it('returns 404 when the caller is not a participant', async () => {
    const { path } = await createSettlement('paid');
    const nonParticipant = await createTestUser(server);

    const response = await nonParticipant.api.patch(path).send({ status: 'confirmed' });

    expect(response.status).toBe(404);
  });

  it('pushes each change once, to the other person', async () => {
    const { event, ana, ben, path, input } = await createSettlement('paid');

    await postSettlement(event, ben, input).expect(200);
    await ana.api.patch(path).send({ status: 'confirmed' }).expect(200);

    expect(await listPushBodies(ana)).toEqual([
      'Member 1 paid Organiser €30.00. Please confirm that it arrived.',
    ]);
    expect(await listPushBodies(ben)).toEqual(['Organiser confirmed €30.00 from Member 1']);
  });
});

describe('balances', () => {
  it.each([
    ['proposed', -3000],
    ['paid', -3000],
    ['disputed', -3000],
    ['confirmed', 0],
  ])("with a %s settlement, the sender's balance is %d", async (status, expected) => {
    const { event, ben } = await createSettlement(status);

    expect(await getBalanceAmounts(event, [ben])).toEqual([expected]);
  });

  it('counts concurrent confirmations once', async () => {
    const { event, ana, ben, path } = await createSettlement('paid');

    await Promise.all(
      [1, 2, 3].map(() => ana.api.patch(path).send({ status: 'confirmed' }).expect(200)),
    );

    expect(await getBalanceAmounts(event, [ana, ben])).toEqual([3000, 0]);
  });

  it('reverses a confirmation that the recipient disputes', async () => {
    const { event, ana, ben, path } = await createSettlement('confirmed');

    await ana.api.patch(path).send({ status: 'disputed' }).expect(200);

    expect(await getBalanceAmounts(event, [ben])).toEqual([-3000]);
  });

  it('proposes only the rest after a part is marked paid', async () => {
    const { event, ben, cleo } = await createSettlement('paid', 1000);

    const { body } = await ben.api.get(`/events/${event.id}/balances`);

    expect(body.transfers).toMatchObject([
      { fromId: cleo.id, amountMinor: 3000 },
      { fromId: ben.id, amountMinor: 2000 },
    ]);
  });

  it('does not count a settlement as spending', async () => {
    const { event, ben } = await createSettlement('confirmed');

    const { body } = await ben.api.get(`/events/${event.id}/spending`);

    expect(body.categories).toMatchObject([
      { category: 'other', currency: 'EUR', amountMinor: 9000, expenseCount: 1 },
    ]);
  });
});

describe('proposals', () => {
  it('replaces the amount when the balances change', async () => {
    const { event, ana, ben } = await createSettlement('proposed');

    await createTestExpense(event, ana, { [ben.id]: 500 });

    expect(await listSettlements(event, ben)).toMatchObject([
      { status: 'proposed', amountMinor: 3500 },
    ]);
  });

  it('withdraws a proposal whose sender no longer owes', async () => {
    const { event, ana, ben } = await createSettlement('proposed');

    await createTestExpense(event, ben, { [ana.id]: 3000 });

    expect(await listSettlements(event, ben)).toEqual([]);
  });

  it('records the amount that was paid on a proposal that has since been replaced', async () => {
    const { event, ana, ben, path } = await createSettlement('proposed');
    await createTestExpense(event, ben, { [ana.id]: 3000 });

    await ben.api.patch(path).send({ status: 'paid', amountMinor: 2500 }).expect(200);

    expect(await listSettlements(event, ben)).toMatchObject([
      { status: 'paid', amountMinor: 2500 },
    ]);
  });

  it('refuses a second proposal of the same transfer', async () => {
    const { event, ana, input } = await createSettlement('proposed');

    const response = await postSettlement(event, ana, { ...input, id: randomUUID() });

    expect(response).toMatchObject({ status: 409, body: { code: 'transfer_not_planned' } });
  });
});

describe('lists', () => {
  it.each([
    ['proposed', [0, 1]],
    ['paid', [1, 0]],
    ['disputed', [0, 1]],
    ['confirmed', [0, 0]],
  ])('a %s settlement waits for [recipient, sender] %j times', async (status, expected) => {
    const { ana, ben } = await createSettlement(status);

    const responses = await Promise.all([ana, ben].map((user) => user.api.get('/me/settlements')));

    expect(responses.map((response) => response.body.items.length)).toEqual(expected);
  });

  it('lets a removed participant settle, and shows them only their own settlement', async () => {
    const { event, ana, cleo, input } = await createSettlement('paid');
    await ana.api.delete(`/events/${event.id}/participants/${cleo.id}`).expect(204);

    await postSettlement(event, cleo, { ...input, id: randomUUID(), fromId: cleo.id }).expect(200);

    expect(await listSettlements(event, cleo)).toMatchObject([{ fromId: cleo.id, status: 'paid' }]);
  });
});

describe('GET /events/{id}/settlement-plan', () => {
  it('omits the amount that a disputed settlement stands for', async () => {
    const { event, ben } = await createSettlement('disputed', 1000);

    const { body } = await ben.api.get(`/events/${event.id}/settlement-plan`);

    expect(body.transfers[0]).toMatchObject({ fromId: ben.id, amountMinor: 2000 });
  });

  it('names only their own counterparts to a removed participant', async () => {
    const { event, ana, ben, cleo } = await createTestLedger(server);
    await createTestExpense(event, ana, { [ana.id]: 3000, [ben.id]: 3000, [cleo.id]: 3000 });
    await ana.api.delete(`/events/${event.id}/participants/${cleo.id}`).expect(204);

    const { body } = await cleo.api.get(`/events/${event.id}/settlement-plan`);

    expect(body).toMatchObject({
      eventTitle: 'Alps road trip',
      transfers: [{ fromId: cleo.id, amountMinor: 3000, recipient: { displayName: 'Organiser' } }],
    });
  });

  it('returns 404 when the caller is not a participant', async () => {
    const { event } = await createTestLedger(server);
    const nonParticipant = await createTestUser(server);

    const response = await nonParticipant.api.get(`/events/${event.id}/settlement-plan`);

    expect(response.status).toBe(404);
  });
});

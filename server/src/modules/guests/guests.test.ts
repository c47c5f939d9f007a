import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTestEvent } from '../../../test/support/test-event.ts';
import {
  buildExpenseInput,
  createTestExpense,
  createTestLedger,
  getBalanceAmounts,
  listTestExpenses,
  postSettlement,
} from '../../../test/support/test-expense.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';
import { users } from '../../db/tables/users.ts';

const server = await startTestServer();

/** Ana has paid 90.00 for herself, Ben and a guest. */
async function createGuestLedger() {
  const ledger = await createTestLedger(server);
  const { event, ana, ben } = ledger;
  const guest = { id: randomUUID(), displayName: 'Oma' };
  await ana.api.post(`/events/${event.id}/guests`).send(guest).expect(204);
  const shares = { [ana.id]: 3000, [ben.id]: 3000, [guest.id]: 3000 };
  const expense = await createTestExpense(event, ana, shares, { splitMode: 'equal' });

  const linkPath = `/events/${event.id}/guests/${guest.id}/claim-link`;
  const { body } = await ana.api.get(linkPath).expect(200);
  const claimPath = `/claims/${body.url.split('/claim/')[1]}`;
  const acceptClaim = (user) => user.api.post(`${claimPath}/accept`);
  return { ...ledger, guest, expense, linkPath, claimPath, acceptClaim };
}

describe('guests', () => {
  it('lists a guest once after a replayed request', async () => {
    const { event, ana, guest } = await createGuestLedger();

    await ana.api.post(`/events/${event.id}/guests`).send(guest).expect(204);

    const { body } = await ana.api.get(`/events/${event.id}/participants`);
    expect(body.items.slice(3)).toMatchObject([
      { displayName: 'Oma', role: 'guest', isPlaceholder: true },
    ]);
  });

  it("returns 409 for an existing user's id", async () => {
    const { event, ana } = await createTestLedger(server);
    const { id } = await createTestUser(server);

    const response = await ana.api
      .post(`/events/${event.id}/guests`)
      .send({ id, displayName: 'Oma' });

    expect(response.status).toBe(409);
  });

  it("erases a guest's name when the event is deleted", async () => {
    const { event, ana, guest, expense } = await createGuestLedger();
    await ana.api.delete(`/expenses/${expense.id}`).expect(204);

    await ana.api.delete(`/events/${event.id}`).expect(204);

    const rows = await server.context.db.select().from(users).where(eq(users.id, guest.id));
    expect(rows).toMatchObject([{ displayName: '' }]);
  });

  it('keeps the name of a claimant when the event is deleted', async () => {
    const { event, ana, ben, expense, acceptClaim } = await createGuestLedger();
    await ana.api.delete(`/expenses/${expense.id}`).expect(204);
    await acceptClaim(ben).expect(200);

    await ana.api.delete(`/events/${event.id}`).expect(204);

    expect((await ben.api.get('/me')).body.displayName).toBe(ben.displayName);
  });

  it('does not show the claim link to a member', async () => {
    const { ben, linkPath } = await createGuestLedger();

    expect((await ben.api.get(linkPath)).status).toBe(403);
  });

  it('returns 409 for the claim link of a draft event', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0, status: 'draft' });
    const guest = { id: randomUUID(), displayName: 'Oma' };
    await organiser.api.post(`/events/${event.id}/guests`).send(guest).expect(204);

    const response = await organiser.api.get(`/events/${event.id}/guests/${guest.id}/claim-link`);

    expect(response).toMatchObject({ status: 409, body: { code: 'event_not_published' } });
  });

  it.each([
    ['an organiser', 'ana', 200],
    ['a member', 'cleo', 403],
  ])('answers %s who pays for the guest', async (_role, userKey, expectedStatus) => {
    const ledger = await createGuestLedger();
    const input = {
      fromId: ledger.guest.id,
      toId: ledger.ben.id,
      amountMinor: 100,
      status: 'paid',
    };

    const response = await postSettlement(ledger.event, ledger[userKey], input);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('claims', () => {
  it("previews the guest's name and balance", async () => {
    const { claimPath } = await createGuestLedger();
    const user = await createTestUser(server);

    const { body } = await user.api.get(claimPath);

    expect(body).toMatchObject({
      guestName: 'Oma',
      balances: [{ currency: 'EUR', amountMinor: -3000 }],
    });
  });

  it("gives a new person the guest's join order and balance, also after the event", async () => {
    const { event, ana, guest, acceptClaim } = await createGuestLedger();
    await postSettlement(event, ana, {
      fromId: guest.id,
      toId: ana.id,
      amountMinor: 1000,
      status: 'confirmed',
    });
    await ana.api
      .patch(`/events/${event.id}`)
      .send({ endAt: dayjs().subtract(1, 'hour') })
      .expect(200);
    const user = await createTestUser(server);

    const { body } = await acceptClaim(user);

    expect(body).toMatchObject({ userId: user.id, joinIndex: 3, status: 'active' });
    expect(await getBalanceAmounts(event, [user, guest, ana])).toEqual([-2000, 0, 5000]);
  });

  it('merges the splits of someone who already takes part', async () => {
    const { event, ana, ben, acceptClaim } = await createGuestLedger();

    await acceptClaim(ben).expect(200);

    const [expense] = await listTestExpenses(event, ana);
    expect(expense.splits).toEqual([
      { userId: ana.id, amountMinor: 3000 },
      { userId: ben.id, amountMinor: 6000 },
    ]);
    expect(await getBalanceAmounts(event, [ana, ben])).toEqual([6000, -6000]);
  });

  it('drops a settlement between the guest and the claimant', async () => {
    const { event, ben, guest, acceptClaim } = await createGuestLedger();
    await postSettlement(event, ben, {
      fromId: guest.id,
      toId: ben.id,
      amountMinor: 700,
      status: 'confirmed',
    }).expect(200);

    await acceptClaim(ben).expect(200);

    const { body } = await ben.api.get(`/events/${event.id}/balances`);
    expect(body.balances[1]).toMatchObject({ amountMinor: -6000, sentMinor: 0, receivedMinor: 0 });
  });

  it('reassigns a deleted expense, so that it can be restored', async () => {
    const { event, ana, cleo, expense, acceptClaim } = await createGuestLedger();
    await ana.api.delete(`/expenses/${expense.id}`).expect(204);
    await acceptClaim(cleo).expect(200);

    await ana.api.post(`/expenses/${expense.id}/restore`).expect(200);

    expect(await getBalanceAmounts(event, [cleo])).toEqual([-3000]);
  });

  it('still answers the replay of an expense that named the guest', async () => {
    const { event, ana, cleo, expense, acceptClaim } = await createGuestLedger();
    await acceptClaim(cleo).expect(200);

    const response = await ana.api.post(`/events/${event.id}/expenses`).send(expense);

    expect(response.status).toBe(200);
  });

  it('accepts one of two concurrent claimants', async () => {
    const { ben, cleo, acceptClaim } = await createGuestLedger();

    const responses = await Promise.all([acceptClaim(ben), acceptClaim(cleo)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 410]);
  });

  it('accepts a replay by the claimant', async () => {
    const { ben, acceptClaim } = await createGuestLedger();
    await acceptClaim(ben).expect(200);

    expect((await acceptClaim(ben)).status).toBe(200);
  });

  it('refuses a removed participant', async () => {
    const { event, ana, cleo, acceptClaim } = await createGuestLedger();
    await ana.api.delete(`/events/${event.id}/participants/${cleo.id}`).expect(204);

    expect(await acceptClaim(cleo)).toMatchObject({
      status: 403,
      body: { code: 'participant_removed' },
    });
  });
});

describe('an expense that arrives after its guest was claimed', () => {
  it("gives the guest's split to a new claimant", async () => {
    const { event, ana, guest, acceptClaim } = await createGuestLedger();
    const claimant = await createTestUser(server);
    await acceptClaim(claimant).expect(200);

    const expense = await createTestExpense(event, ana, { [guest.id]: 500 });

    expect(expense.splits).toEqual([{ userId: claimant.id, amountMinor: 500 }]);
  });

  it("adds the guest's split to that of the claimant", async () => {
    const { event, ana, ben, guest, acceptClaim } = await createGuestLedger();
    await acceptClaim(ben).expect(200);

    const expense = await createTestExpense(
      event,
      ana,
      { [ben.id]: 500, [guest.id]: 500 },
      { splitMode: 'equal' },
    );

    expect(expense).toMatchObject({
      splitMode: 'exact',
      splits: [{ userId: ben.id, amountMinor: 1000 }],
    });
  });

  it('credits the claimant with what the guest paid', async () => {
    const { event, ana, cleo, guest, acceptClaim } = await createGuestLedger();
    await acceptClaim(cleo).expect(200);

    await createTestExpense(event, ana, { [ana.id]: 500 }, { payerId: guest.id });

    expect(await getBalanceAmounts(event, [cleo])).toEqual([-2500]);
  });

  it('is reassigned when it is an edit', async () => {
    const { event, ana, cleo, guest, expense, acceptClaim } = await createGuestLedger();
    await acceptClaim(cleo).expect(200);

    await ana.api
      .put(`/expenses/${expense.id}`)
      .send(buildExpenseInput(ana, { [guest.id]: 500 }))
      .expect(200);

    expect(await getBalanceAmounts(event, [cleo])).toEqual([-500]);
  });

  it('returns 422 when the guest belonged to another event', async () => {
    const { ben, guest, acceptClaim } = await createGuestLedger();
    await acceptClaim(ben).expect(200);
    const { event, ana } = await createTestLedger(server);

    const response = await ana.api
      .post(`/events/${event.id}/expenses`)
      .send(buildExpenseInput(ana, { [guest.id]: 500 }));

    expect(response).toMatchObject({
      status: 422,
      body: { message: `userId ${guest.id} in splits is not a participant` },
    });
  });
});

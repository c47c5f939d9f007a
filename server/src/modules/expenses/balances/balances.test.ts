import { describe, expect, it } from 'vitest';

import { buildEventInput, joinTestEvent } from '../../../../test/support/test-event.ts';
import {
  buildExpenseInput,
  createTestExpense,
  createTestLedger,
  getBalanceAmounts,
} from '../../../../test/support/test-expense.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { postLedgerEntries } from '../post-ledger-entries.ts';
import { listExpenseEntries } from './ledger-entries.ts';

const server = await startTestServer();

async function createSharedEvent(organiser, member, title) {
  const { body: event } = await organiser.api.post('/events').send(buildEventInput({ title }));
  await joinTestEvent(event, organiser, member);
  return event;
}

/** Has the effect of thousands of expenses of the largest amount, without the requests. */
function addLedgerVolume(event, payer, debtor, amountMinor) {
  const entries = listExpenseEntries(buildExpenseInput(payer, { [debtor.id]: amountMinor }));
  return postLedgerEntries(server.context, event.id, entries);
}

describe('GET /events/{id}/balances', () => {
  it('keeps each currency separate', async () => {
    const { event, ana, ben } = await createTestLedger(server);
    const shares = { [ana.id]: 5000, [ben.id]: 5000 };
    await createTestExpense(event, ana, shares, { currency: 'EUR' });
    await createTestExpense(event, ben, shares, { currency: 'JPY' });

    const { body } = await ana.api.get(`/events/${event.id}/balances`);

    expect(body).toMatchObject({
      balances: [
        { userId: ana.id, currency: 'EUR', amountMinor: 5000, paidMinor: 10_000, shareMinor: 5000 },
        { userId: ben.id, currency: 'EUR', amountMinor: -5000, paidMinor: 0, shareMinor: 5000 },
        { userId: ana.id, currency: 'JPY', amountMinor: -5000 },
        { userId: ben.id, currency: 'JPY', amountMinor: 5000 },
      ],
      transfers: [
        { fromId: ben.id, toId: ana.id, currency: 'EUR', amountMinor: 5000 },
        { fromId: ana.id, toId: ben.id, currency: 'JPY', amountMinor: 5000 },
      ],
    });
  });

  it('returns only their own balance and transfers to a removed participant', async () => {
    const { event, ana, ben, cleo } = await createTestLedger(server);
    await createTestExpense(event, ana, { [ana.id]: 3000, [ben.id]: 3000, [cleo.id]: 3000 });
    await ana.api.delete(`/events/${event.id}/participants/${cleo.id}`).expect(204);

    const { body } = await cleo.api.get(`/events/${event.id}/balances`);

    expect(body).toMatchObject({
      balances: [{ userId: cleo.id, amountMinor: -3000 }],
      transfers: [{ fromId: cleo.id, toId: ana.id, amountMinor: 3000 }],
    });
  });

  it('is exact to one minor unit at the ledger limit', async () => {
    const { event, ana, ben } = await createTestLedger(server);
    await addLedgerVolume(event, ana, ben, 7_999_000_000_000_000);

    await createTestExpense(event, ana, { [ana.id]: 1, [ben.id]: 999_999_999_999 });

    expect(await getBalanceAmounts(event, [ana, ben])).toEqual([
      7_999_999_999_999_999, -7_999_999_999_999_999,
    ]);
  });

  it('refuses an expense past the ledger limit and stores none of it', async () => {
    const { event, ana, ben, cleo } = await createTestLedger(server);
    await addLedgerVolume(event, ana, ben, 8_000_000_000_000_000);

    const response = await ana.api
      .post(`/events/${event.id}/expenses`)
      .send(buildExpenseInput(cleo, { [ben.id]: 1 }));

    expect(response).toMatchObject({ status: 422, body: { code: 'ledger_limit_exceeded' } });
    expect(await getBalanceAmounts(event, [cleo])).toEqual([0]);
  });
});

describe('GET /me/balances', () => {
  it('pages events with an open balance before the others', async () => {
    const { event, ana, ben } = await createTestLedger(server);
    await createTestExpense(event, ana, { [ben.id]: 500 });
    await createSharedEvent(ana, ben, 'Older');
    await createSharedEvent(ana, ben, 'Newer');

    const { body: firstPage } = await ben.api.get('/me/balances?limit=2');
    const { body: secondPage } = await ben.api.get(`/me/balances?cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([
      { eventId: event.id, balances: [{ currency: 'EUR', amountMinor: -500 }] },
      { title: 'Newer', balances: [] },
    ]);
    expect(secondPage).toMatchObject({ items: [{ title: 'Older' }], nextCursor: null });
  });

  it('lists an event after removal only while the balance is open', async () => {
    const { event, ana, ben, cleo } = await createTestLedger(server);
    await createTestExpense(event, ana, { [ben.id]: 500 });
    await ana.api.delete(`/events/${event.id}/participants/${ben.id}`).expect(204);
    await ana.api.delete(`/events/${event.id}/participants/${cleo.id}`).expect(204);

    const { body: debtorPage } = await ben.api.get('/me/balances');
    const { body: otherPage } = await cleo.api.get('/me/balances');

    expect(debtorPage.items).toMatchObject([{ eventId: event.id, isRemoved: true }]);
    expect(otherPage.items).toEqual([]);
  });
});

describe('GET /me/balance-totals', () => {
  it('sums credits and debts separately in each currency', async () => {
    const { event, ana, ben } = await createTestLedger(server);
    const otherEvent = await createSharedEvent(ana, ben, 'Flat');
    await createTestExpense(event, ana, { [ben.id]: 500 });
    await createTestExpense(otherEvent, ben, { [ana.id]: 200 });
    await createTestExpense(otherEvent, ben, { [ana.id]: 900 }, { currency: 'JPY' });

    const { body } = await ana.api.get('/me/balance-totals');

    expect(body.totals).toEqual([
      { currency: 'EUR', owedMinor: 500, owingMinor: 200 },
      { currency: 'JPY', owedMinor: 0, owingMinor: 900 },
    ]);
  });
});

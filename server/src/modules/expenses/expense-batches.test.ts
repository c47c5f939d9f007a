import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';

import {
  buildExpenseInput,
  createTestExpense,
  createTestLedger,
  getBalanceAmounts,
  listChatPayloads,
  listTestExpenses,
  postSettlement,
} from '../../../test/support/test-expense.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { ledgerTotals, recurrences, settlements } from '../../db/tables/expenses.ts';
import { createExpense } from './create-expense.ts';
import { MAX_LEDGER_VOLUME_MINOR } from './post-ledger-entries.ts';

const server = await startTestServer();
const { db } = server.context;

let event, ana, ben, cleo;
beforeEach(async () => {
  ({ event, ana, ben, cleo } = await createTestLedger(server));
});

/** An expense that `author` paid for Cleo. */
function buildRequest(author, amountMinor, fields = {}) {
  return { author, input: buildExpenseInput(author, { [cleo.id]: amountMinor }, fields) };
}

/**
 * Queues `requests` behind a non-participant's request, so that they form one batch. Each result is
 * an expense or an error.
 */
async function createBatch(requests) {
  const [, ...results] = await Promise.all(
    [buildRequest({ id: randomUUID() }, 1), ...requests].map(({ author, input }) =>
      createExpense(server.context, author.id, event.id, input).catch((error) => error),
    ),
  );
  return results;
}

it('returns to each author their own expense', async () => {
  const results = await createBatch([buildRequest(ana, 100), buildRequest(ben, 20)]);

  expect(results).toMatchObject([
    { authorId: ana.id, amountMinor: 100 },
    { authorId: ben.id, amountMinor: 20 },
  ]);
});

it('adds every expense to the balances of its currency', async () => {
  await createBatch([
    buildRequest(ana, 100),
    buildRequest(ben, 20),
    buildRequest(ana, 3, { currency: 'JPY' }),
  ]);

  expect(await getBalanceAmounts(event, [ana, ben, cleo])).toEqual([100, 20, -120]);
  expect(await getBalanceAmounts(event, [ana, ben, cleo], 'JPY')).toEqual([3, 0, -3]);
});

it('lists the expenses and their chat lines in the order of arrival, latest first', async () => {
  await createBatch([buildRequest(ana, 1), buildRequest(ben, 2), buildRequest(ana, 3)]);

  const expectedItems = [{ amountMinor: 3 }, { amountMinor: 2 }, { amountMinor: 1 }];
  expect(await listTestExpenses(event, ana)).toMatchObject(expectedItems);
  expect(await listChatPayloads(ana, event, 'expenseAdded')).toMatchObject(expectedItems);
});

it.each([
  ['splits_sum_mismatch', { amountMinor: 21 }],
  ['media_not_uploaded', { receiptKey: randomUUID() }],
  ['repeat_start_too_old', { repeatInterval: 'week', date: '2000-01-01' }],
])('rejects only the request with %s', async (code, fields) => {
  const results = await createBatch([
    buildRequest(ana, 100),
    buildRequest(ben, 20, fields),
    buildRequest(ana, 3),
  ]);

  expect(results).toMatchObject([{ amountMinor: 100 }, { code }, { amountMinor: 3 }]);
  expect(await getBalanceAmounts(event, [ana, ben, cleo])).toEqual([103, 0, -103]);
});

it('returns the stored expense to a replay, and adds the others', async () => {
  const request = buildRequest(ana, 100);
  const [storedExpense] = await createBatch([request]);

  const results = await createBatch([buildRequest(ben, 20), request]);

  expect(results[1]).toEqual(storedExpense);
  expect(await getBalanceAmounts(event, [ana, ben, cleo])).toEqual([100, 20, -120]);
});

it('returns 404 to the replay of an author who was removed', async () => {
  const request = buildRequest(ben, 20);
  await createBatch([request]);
  await ana.api.delete(`/events/${event.id}/participants/${ben.id}`).expect(204);

  const results = await createBatch([buildRequest(ana, 100), request]);

  expect(results).toMatchObject([{ amountMinor: 100 }, { status: 404 }]);
});

it('keeps the first of two requests of one author with the same id', async () => {
  const id = randomUUID();

  const results = await createBatch([
    buildRequest(ana, 100, { id }),
    buildRequest(ana, 20, { id }),
  ]);

  expect(results).toMatchObject([{ amountMinor: 100 }, { amountMinor: 100 }]);
  expect(await getBalanceAmounts(event, [ana, cleo])).toEqual([100, -100]);
});

it('returns 409 to the second of two authors with the same id', async () => {
  const id = randomUUID();

  const results = await createBatch([
    buildRequest(ana, 100, { id }),
    buildRequest(ben, 20, { id }),
  ]);

  expect(results).toMatchObject([{ amountMinor: 100 }, { code: 'id_conflict' }]);
});

it('rejects only the expense that exceeds the ledger limit', async () => {
  const volumeMinor = MAX_LEDGER_VOLUME_MINOR - 103;
  await db.insert(ledgerTotals).values({
    eventId: event.id,
    userId: ana.id,
    currency: 'JPY',
    paidMinor: volumeMinor,
    shareMinor: volumeMinor,
    sentMinor: 0,
    receivedMinor: 0,
  });

  const results = await createBatch(
    [100, 20, 3].map((amountMinor) => buildRequest(ana, amountMinor)),
  );

  expect(results).toMatchObject([
    { amountMinor: 100 },
    { code: 'ledger_limit_exceeded' },
    { amountMinor: 3 },
  ]);
});

it('starts a recurrence only for the expense that repeats', async () => {
  const request = buildRequest(ben, 20, { repeatInterval: 'month', date: '2900-01-01' });

  await createBatch([buildRequest(ana, 100), request]);

  const rows = await db.select().from(recurrences).where(eq(recurrences.eventId, event.id));
  expect(rows).toMatchObject([{ id: request.input.id, interval: 'month' }]);
});

it('gives a proposal the amount that is owed after the whole batch', async () => {
  await createTestExpense(event, ana, { [cleo.id]: 100 });
  const proposal = { fromId: cleo.id, toId: ana.id, amountMinor: 100, status: 'proposed' };
  await postSettlement(event, ana, proposal).expect(200);

  await createBatch([buildRequest(ana, 20), buildRequest(ana, 3)]);

  const rows = await db.select().from(settlements).where(eq(settlements.eventId, event.id));
  expect(rows).toMatchObject([{ amountMinor: 123, withdrawnAt: null }]);
});

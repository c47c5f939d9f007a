import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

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

const server = await startTestServer();

/** Ana has paid 60.00 for herself and Ben. */
async function createExpense(overrides) {
  const ledger = await createTestLedger(server);
  const { event, ana, ben } = ledger;
  const expense = await createTestExpense(
    event,
    ana,
    { [ana.id]: 3000, [ben.id]: 3000 },
    overrides,
  );
  return { ...ledger, expense, path: `/expenses/${expense.id}` };
}

async function uploadReceipt(event, user) {
  const content = await readFile(new URL('../../../dev/demo/receipt.jpg', import.meta.url));
  const upload = {
    id: randomUUID(),
    purpose: 'receipt',
    eventId: event.id,
    mime: 'image/jpeg',
    bytes: content.length,
  };
  const { body } = await user.api.post('/media/uploads').send(upload).expect(200);
  await user.api.put(body.target).type('jpeg').send(content).expect(200);
  return upload.id;
}

describe('PUT /expenses/{id}', () => {
  it('reverses the debt when a settled expense of 60 becomes 40', async () => {
    const { event, ana, ben, path } = await createExpense();
    await postSettlement(event, ana, {
      fromId: ben.id,
      toId: ana.id,
      amountMinor: 3000,
      status: 'confirmed',
    });

    await ana.api.put(path).send(buildExpenseInput(ana, { [ana.id]: 2000, [ben.id]: 2000 }));

    expect(await getBalanceAmounts(event, [ana, ben])).toEqual([-1000, 1000]);
  });

  it('edits an expense that names a removed participant', async () => {
    const { event, ana, ben, path } = await createExpense();
    await ana.api.delete(`/events/${event.id}/participants/${ben.id}`).expect(204);

    await ana.api.put(path).send(buildExpenseInput(ana, { [ben.id]: 4500 }));

    expect(await getBalanceAmounts(event, [ben])).toEqual([-4500]);
  });

  it('returns 422 when the splits do not sum to the amount', async () => {
    const { ana, expense, path } = await createExpense();

    const response = await ana.api.put(path).send({ ...expense, amountMinor: 6001 });

    expect(response).toMatchObject({ status: 422, body: { code: 'splits_sum_mismatch' } });
  });

  it('returns 403 for a member who is neither its author nor its payer', async () => {
    const { ben, expense, path } = await createExpense();

    const response = await ben.api.put(path).send({ ...expense, title: 'Mine' });

    expect(response.status).toBe(403);
  });

  it('posts one chat line, also after a replay', async () => {
    const { event, ana, expense, path } = await createExpense();

    await ana.api
      .put(path)
      .send({ ...expense, title: 'Dinner' })
      .expect(200);
    await ana.api
      .put(path)
      .send({ ...expense, title: 'Dinner' })
      .expect(200);

    expect(await listChatPayloads(ana, event, 'expenseUpdated')).toMatchObject([
      { title: 'Dinner' },
    ]);
  });

  it('does not restore a deleted expense', async () => {
    const { event, ana, expense, path } = await createExpense();
    await ana.api.delete(path).expect(204);

    const response = await ana.api.put(path).send({ ...expense, title: 'Late edit' });

    expect(response).toMatchObject({ status: 409, body: { code: 'expense_deleted' } });
    expect(await listTestExpenses(event, ana)).toEqual([]);
  });
});

it('restores a deleted expense once', async () => {
  const { event, ana, ben, path } = await createExpense();
  await ana.api.delete(path).expect(204);

  await Promise.all([1, 2].map(() => ana.api.post(`${path}/restore`).expect(200)));

  expect(await getBalanceAmounts(event, [ana, ben])).toEqual([3000, -3000]);
});

it('keeps the original amount of a converted expense out of the balances', async () => {
  const { event, ben, path } = await createExpense({
    originalAmountMinor: 9600,
    originalCurrency: 'JPY',
  });

  const { body } = await ben.api.get(path);

  expect(body).toMatchObject({
    amountMinor: 6000,
    originalAmountMinor: 9600,
    originalCurrency: 'JPY',
  });
  expect(await getBalanceAmounts(event, [ben], 'JPY')).toEqual([0]);
});

describe('receipts', () => {
  it("keeps another member's receipt through an edit", async () => {
    const { event, ana, ben } = await createTestLedger(server);
    const receiptKey = await uploadReceipt(event, ben);
    const expense = await createTestExpense(event, ben, { [ana.id]: 100 }, { receiptKey });

    await ana.api
      .put(`/expenses/${expense.id}`)
      .send({ ...expense, title: 'Dinner' })
      .expect(200);

    expect((await ana.api.get(`/media/${receiptKey}`)).status).toBe(200);
  });

  it('deletes the photo when an edit removes the receipt', async () => {
    const { event, ana } = await createTestLedger(server);
    const receiptKey = await uploadReceipt(event, ana);
    const expense = await createTestExpense(event, ana, { [ana.id]: 100 }, { receiptKey });

    await ana.api
      .put(`/expenses/${expense.id}`)
      .send({ ...expense, receiptKey: null })
      .expect(200);

    expect((await ana.api.get(`/media/${receiptKey}`)).status).toBe(404);
  });

  it('keeps the newer receipt when a late edit names the replaced one', async () => {
    const { event, ana, ben } = await createTestLedger(server);
    const [oldKey, newKey] = [await uploadReceipt(event, ben), await uploadReceipt(event, ana)];
    const expense = await createTestExpense(event, ben, { [ana.id]: 100 }, { receiptKey: oldKey });
    const path = `/expenses/${expense.id}`;
    await ana.api
      .put(path)
      .send({ ...expense, receiptKey: newKey })
      .expect(200);

    const { body } = await ben.api.put(path).send({ ...expense, title: 'Dinner' });

    expect(body).toMatchObject({ title: 'Dinner', receiptKey: newKey });
  });

  it("returns 422 for another user's upload", async () => {
    const { event, ana, ben, expense, path } = await createExpense();
    const receiptKey = await uploadReceipt(event, ben);

    const response = await ana.api.put(path).send({ ...expense, receiptKey });

    expect(response).toMatchObject({ status: 422, body: { code: 'media_not_uploaded' } });
  });
});

describe('list filters', () => {
  it('matches a part of the title as plain text, ignoring case', async () => {
    const { event, ana } = await createExpense({ title: 'Tip of 100' });
    await createTestExpense(event, ana, { [ana.id]: 100 }, { title: 'Tip of 10%' });

    expect(await listTestExpenses(event, ana, { search: 'OF 10%' })).toMatchObject([
      { title: 'Tip of 10%' },
    ]);
  });

  it('matches the expenses that a person paid or shares', async () => {
    const { event, ana, cleo } = await createExpense();
    await createTestExpense(event, cleo, { [ana.id]: 100 }, { title: 'Paid' });
    await createTestExpense(event, ana, { [cleo.id]: 100 }, { title: 'Shared' });

    expect(await listTestExpenses(event, ana, { userId: cleo.id })).toMatchObject([
      { title: 'Shared' },
      { title: 'Paid' },
    ]);
  });
});

import { describe, expect, it } from 'vitest';

import {
  createTestExpense,
  createTestLedger,
  getBalanceAmounts,
  listTestExpenses,
  postSettlement,
} from '../../../test/support/test-expense.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';

const HEADER = 'Date,Description,Category,Cost,Currency,Ana,Ben,Oma';
const CSV = `${HEADER}
2026-03-01,Coffee,Dining out,9.00,EUR,6.00,-3.00,-3.00
2026-03-01,Coffee,Dining out,9.00,EUR,6.00,-3.00,-3.00
2026-03-02,Souvenir,Gifts,5.00,EUR,0.00,0.00,0.00
2026-03-03,Ben paid Ana,Payment,2.00,EUR,-2.00,2.00,0.00
2026-03-04,Total balance, , ,EUR,10.00,-4.00,-6.00`;

const server = await startTestServer();

async function createImporter() {
  const ledger = await createTestLedger(server);
  const { event, ana, ben } = ledger;
  const path = `/events/${event.id}/expense-imports`;
  const members = `${ana.id},${ben.id},guest`;
  return {
    ...ledger,
    previewCsv: (csv, user = ben) => user.api.post(`${path}/preview`).type('text/csv').send(csv),
    importCsv: (csv, query, user = ana) =>
      user.api
        .post(path)
        .query({ members, ...query })
        .type('text/csv')
        .send(csv),
    countParticipants: async () =>
      (await ana.api.get(`/events/${event.id}/participants`)).body.items.length,
  };
}

describe('preview', () => {
  it('returns the balances and the row counts', async () => {
    const { previewCsv } = await createImporter();

    const { body } = await previewCsv(CSV);

    expect(body).toEqual({
      names: ['Ana', 'Ben', 'Oma'],
      balances: [
        { name: 'Ana', currency: 'EUR', amountMinor: 1000 },
        { name: 'Ben', currency: 'EUR', amountMinor: -400 },
        { name: 'Oma', currency: 'EUR', amountMinor: -600 },
      ],
      expenseCount: 2,
      paymentCount: 1,
      skippedRowCount: 1,
    });
  });

  it('returns 413 for a file over 10 MB', async () => {
    const { previewCsv } = await createImporter();

    expect((await previewCsv(CSV.padEnd(10 * 1024 * 1024 + 1))).status).toBe(413);
  });

  it('returns 404 when the caller is not a participant', async () => {
    const { previewCsv } = await createImporter();

    expect((await previewCsv(CSV, await createTestUser(server))).status).toBe(404);
  });
});

describe('import', () => {
  it("results in the footer's balances, with a guest for an unmatched name", async () => {
    const { event, ana, importCsv } = await createImporter();

    await importCsv(CSV).expect(200);

    const { body } = await ana.api.get(`/events/${event.id}/balances`);
    expect(body.balances.map((balance) => balance.amountMinor)).toEqual([1000, -400, -600]);
  });

  it('adds no row and no guest when it is repeated from a spreadsheet copy', async () => {
    const { importCsv, countParticipants } = await createImporter();
    await importCsv(CSV).expect(200);

    const { body } = await importCsv(CSV.replaceAll(',', ';').replaceAll('.00', ''));

    expect(body).toEqual({ importedRowCount: 0, duplicateRowCount: 3 });
    expect(await countParticipants()).toBe(4);
  });

  it('adds no row when a person was renamed in a later file', async () => {
    const { importCsv } = await createImporter();
    const csv = `${HEADER}\n2026-03-01,Tea,,2.00,EUR,1.00,-1.00,0.00`;
    await importCsv(csv).expect(200);

    const { body } = await importCsv(csv.replace('Ben', 'Benjamin'));

    expect(body).toEqual({ importedRowCount: 0, duplicateRowCount: 1 });
  });

  it('skips only as many equal rows as the ledger has', async () => {
    const { event, ana, ben, importCsv } = await createImporter();
    await createTestExpense(event, ana, { [ben.id]: 200 }, { title: 'Tea', date: '2026-03-01' });
    const row = '2026-03-01,Tea,,2.00,EUR,2.00,-2.00,0.00';

    const { body } = await importCsv([HEADER, row, row].join('\n'));

    expect(body).toEqual({ importedRowCount: 1, duplicateRowCount: 1 });
  });

  it('shortens a long title without splitting an emoji', async () => {
    const { event, ana, importCsv } = await createImporter();

    await importCsv(`${HEADER}\n2026-03-01,${'a'.repeat(119)}🍕,,2,EUR,1,-1,0`).expect(200);

    expect(await listTestExpenses(event, ana)).toMatchObject([{ title: 'a'.repeat(119) }]);
  });

  it('turns a row with two creditors into one expense for each', async () => {
    const { event, ana, ben, importCsv } = await createImporter();

    await importCsv(`${HEADER}\n2026-03-01,Cabin,Hotel,90.00,EUR,20.00,10.00,-30.00`).expect(200);

    expect(await listTestExpenses(event, ana)).toMatchObject([
      { payerId: ben.id, amountMinor: 4000, category: 'lodging' },
      { payerId: ana.id, amountMinor: 5000 },
    ]);
    expect(await getBalanceAmounts(event, [ana, ben])).toEqual([2000, 1000]);
  });

  it('stores nothing when a late row is bad', async () => {
    const { event, ana, importCsv } = await createImporter();

    const response = await importCsv(`${CSV}\n2026-03-05,Taxi,,9.00,EUR,6.00,-3.00,0.00`);

    expect(response).toMatchObject({ status: 422, body: { details: { rowNumber: 7 } } });
    expect(await listTestExpenses(event, ana)).toEqual([]);
  });

  it('can be repeated after a failure in its transaction', async () => {
    const { event, ana, importCsv } = await createImporter();
    await ana.api.patch(`/events/${event.id}`).send({ capacity: 4 }).expect(200);
    await importCsv(CSV, { members: 'guest,guest,guest' }).expect(409);

    const { body } = await importCsv(CSV);

    expect(body).toEqual({ importedRowCount: 3, duplicateRowCount: 0 });
  });

  it('returns 422 when two names are matched to one person', async () => {
    const { ana, importCsv } = await createImporter();

    const response = await importCsv(CSV, { members: `${ana.id},${ana.id},guest` });

    expect(response).toMatchObject({ status: 422, body: { code: 'import_mapping_invalid' } });
  });

  it('needs dateOrder when the dates are ambiguous', async () => {
    const { event, ana, importCsv } = await createImporter();
    const csv = `${HEADER}\n3/4/2026,Tea,,2,EUR,1,-1,0`;
    await importCsv(csv).expect(422);

    await importCsv(csv, { dateOrder: 'monthFirst' }).expect(200);

    expect(await listTestExpenses(event, ana)).toMatchObject([{ date: '2026-03-04' }]);
  });

  it('returns 403 for a member', async () => {
    const { ben, importCsv } = await createImporter();

    expect((await importCsv(CSV, {}, ben)).status).toBe(403);
  });
});

describe('export', () => {
  it('escapes a formula in a title and leaves negative amounts as numbers', async () => {
    const { event, ana, ben } = await createTestLedger(server);
    await createTestExpense(event, ana, { [ben.id]: 1250 }, { title: '=1+1' });

    const { text } = await ben.api.get(`/events/${event.id}/expense-export`);

    expect(text.split('\r\n')[1]).toBe(
      `"2027-07-03","'=1+1","General",12.50,"EUR",12.50,-12.50,0.00`,
    );
  });

  it("writes each row with its currency's decimals", async () => {
    const { event, ana, ben } = await createTestLedger(server);
    await createTestExpense(event, ana, { [ben.id]: 1250 }, { currency: 'JPY' });
    await createTestExpense(event, ana, { [ben.id]: 1250 }, { currency: 'KWD' });

    const { text } = await ben.api.get(`/events/${event.id}/expense-export`);

    expect(text.split('\r\n').slice(1, 3)).toEqual([
      '"2027-07-03","Groceries","General",1250,"JPY",1250,-1250,0',
      '"2027-07-03","Groceries","General",1.250,"KWD",1.250,-1.250,0.000',
    ]);
  });

  it('has every row of a ledger that spans several batches', async () => {
    const { event, ana, importCsv, previewCsv } = await createImporter();
    await importCsv(HEADER + '\n2026-03-01,Tea,,2,EUR,1,-1,0'.repeat(2000)).expect(200);
    const { text } = await ana.api.get(`/events/${event.id}/expense-export`);

    const { body } = await previewCsv(text);

    expect(body.expenseCount).toBe(2000);
  });

  it('adds nothing when it is imported into the event that it came from', async () => {
    const { event, ana, ben, cleo, importCsv } = await createImporter();
    await createTestExpense(event, ana, { [ana.id]: 500, [ben.id]: 500 });
    const payment = { fromId: ben.id, toId: ana.id, amountMinor: 200, status: 'confirmed' };
    await postSettlement(event, ana, payment).expect(200);
    const { text } = await ana.api.get(`/events/${event.id}/expense-export`);

    const { body } = await importCsv(text, { members: [ana.id, ben.id, cleo.id].join() });

    expect(body).toEqual({ importedRowCount: 0, duplicateRowCount: 2 });
  });

  it('previews to the balances of the event that it came from', async () => {
    const { event, ana, importCsv, previewCsv } = await createImporter();
    await importCsv(CSV).expect(200);
    const { text } = await ana.api.get(`/events/${event.id}/expense-export`);

    const { body } = await previewCsv(text);

    expect(body.balances.map((balance) => balance.amountMinor)).toEqual([1000, -400, 0, -600]);
  });
});

import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  createTestExpense,
  createTestLedger,
  postSettlement,
} from '../../../../test/support/test-expense.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';

const server = await startTestServer();

async function listSettlements(event, user) {
  const { body } = await user.api.get(`/events/${event.id}/settlements`).expect(200);
  return body.items.map(({ status, amountMinor }) => [status, amountMinor]);
}

it('does not propose an amount that a disputed settlement covers', async () => {
  const { event, ana, ben } = await createTestLedger(server);
  await createTestExpense(event, ana, { [ben.id]: 3000 });
  const parties = { fromId: ben.id, toId: ana.id };
  const { body: payment } = await postSettlement(event, ben, {
    ...parties,
    amountMinor: 1000,
    status: 'paid',
  });
  await ana.api.patch(`/settlements/${payment.id}`).send({ status: 'disputed' }).expect(200);

  await postSettlement(event, ana, { ...parties, amountMinor: 2000, status: 'proposed' }).expect(
    200,
  );

  expect(await listSettlements(event, ben)).toEqual([
    ['proposed', 2000],
    ['disputed', 1000],
  ]);
});

it("keeps one proposal when a claim merges the guest's with the claimant's", async () => {
  const { event, ana, ben } = await createTestLedger(server);
  const guest = { id: randomUUID(), displayName: 'Oma' };
  await ana.api.post(`/events/${event.id}/guests`).send(guest).expect(204);
  await createTestExpense(event, ana, { [ben.id]: 3000, [guest.id]: 3000 });
  for (const { id: fromId } of [ben, guest]) {
    await postSettlement(event, ana, {
      fromId,
      toId: ana.id,
      amountMinor: 3000,
      status: 'proposed',
    }).expect(200);
  }
  const { body } = await ana.api.get(`/events/${event.id}/guests/${guest.id}/claim-link`);

  await ben.api.post(`/claims/${body.url.split('/claim/')[1]}/accept`).expect(200);

  expect(await listSettlements(event, ben)).toEqual([['proposed', 6000]]);
});

import { describe, expect, it } from 'vitest';

import { createTestExpense, createTestLedger } from '../../../../test/support/test-expense.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { createTestUser } from '../../../../test/support/test-user.ts';

const server = await startTestServer();

describe('GET /events/{id}/settlement-plan', () => {
  it('names only their own counterparts to a removed participant', async () => {
    const { event, ana, ben, cleo } = await createTestLedger(server);
    await createTestExpense(event, ana, { [ana.id]: 3000, [ben.id]: 3000, [cleo.id]: 3000 });
    await ana.api.delete(`/events/${event.id}/participants/${cleo.id}`).expect(204);

    const { body } = await cleo.api.get(`/events/${event.id}/settlement-plan`);

    expect(body).toMatchObject({
      eventTitle: 'Alps road trip',
      transfers: [{ fromId: cleo.id, toId: ana.id, amountMinor: 3000 }],
      members: [{ userId: ana.id, displayName: ana.displayName }, { userId: cleo.id }],
    });
  });

  it('returns 404 when the caller is not a participant', async () => {
    const { event } = await createTestLedger(server);
    const outsider = await createTestUser(server);

    const response = await outsider.api.get(`/events/${event.id}/settlement-plan`);

    expect(response.status).toBe(404);
  });
});

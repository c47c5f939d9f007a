import { describe, expect, it } from 'vitest';

import { buildEventInput, createTestEvent } from '../../../test/support/test-event.ts';
import { createTestExpense } from '../../../test/support/test-expense.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';

const server = await startTestServer();

async function listEvents(user, query = {}) {
  const { body } = await user.api.get('/events').query(query).expect(200);
  return body;
}

describe('GET /events', () => {
  it('omits the events of other users', async () => {
    await createTestEvent(server);

    expect(await listEvents(await createTestUser(server))).toEqual({ items: [], nextCursor: null });
  });

  it('counts the active participants and previews the first four', async () => {
    const { event, organiser, members } = await createTestEvent(server, { memberCount: 5 });
    await organiser.api.delete(`/events/${event.id}/participants/${members[0].id}`).expect(204);

    const [item] = (await listEvents(organiser)).items;

    expect(item.participantCount).toBe(5);
    expect(item.participantPreviews.map((preview) => preview.joinIndex)).toEqual([0, 2, 3, 4]);
  });

  it("carries the caller's balance", async () => {
    const { event, organiser, members } = await createTestEvent(server);
    await createTestExpense(event, organiser, { [members[0].id]: 3000 });

    const [item] = (await listEvents(members[0])).items;

    expect(item.balances).toEqual([{ currency: 'EUR', amountMinor: -3000 }]);
  });

  it('reports a published event as ended after its endAt', async () => {
    const dates = { startAt: '2020-05-01T08:00:00Z', endAt: '2020-05-02T08:00:00Z' };
    const { organiser } = await createTestEvent(server, { memberCount: 0, ...dates });

    const [item] = (await listEvents(organiser)).items;

    expect(item.status).toBe('ended');
  });

  it('pages by descending endAt without skipping events that share one', async () => {
    const user = await createTestUser(server);
    for (const year of ['2091', '2092', '2093', '2092']) {
      const input = buildEventInput({ title: year, endAt: `${year}-01-01T00:00:00Z` });
      await user.api.post('/events').send(input).expect(200);
    }

    const firstPage = await listEvents(user, { limit: 2 });
    const secondPage = await listEvents(user, { limit: 2, cursor: firstPage.nextCursor });

    const titles = [...firstPage.items, ...secondPage.items].map((item) => item.title);
    expect(titles).toEqual(['2093', '2092', '2092', '2091']);
    expect(secondPage.nextCursor).toBeNull();
  });
});

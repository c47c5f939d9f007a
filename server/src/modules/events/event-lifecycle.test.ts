import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildEventInput, createTestEvent } from '../../../test/support/test-event.ts';
import { buildExpenseInput } from '../../../test/support/test-expense.ts';
import { listSystemPayloads, putPayment } from '../../../test/support/test-participants.ts';
import { startTestServer, waitForJobs } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';

const server = await startTestServer();

function patchStatus(user, event, status) {
  return user.api.patch(`/events/${event.id}`).send({ status });
}

function postDebt(event, payer, debtor) {
  return payer.api
    .post(`/events/${event.id}/expenses`)
    .send(buildExpenseInput(payer, { [debtor.id]: 3000 }));
}

function postText(event, user) {
  return user.api
    .post(`/chats/${event.chatId}/messages`)
    .send({ id: randomUUID(), kind: 'text', body: 'Hello' });
}

describe('ending an event', () => {
  it('moves endAt to now', async () => {
    const { event, organiser } = await createTestEvent(server);

    const { body } = await patchStatus(organiser, event, 'ended').expect(200);

    expect(body.status).toBe('ended');
    expect(Date.parse(body.endAt)).toBeLessThanOrEqual(Date.now());
  });

  it('returns 409 before the start', async () => {
    const dates = { startAt: '2090-01-01T00:00:00Z', endAt: '2091-01-01T00:00:00Z' };
    const { event, organiser } = await createTestEvent(server, dates);

    const { body } = await patchStatus(organiser, event, 'ended').expect(409);

    expect(body.code).toBe('event_not_started');
  });

  it.each(['ended', 'cancelled'])('keeps chat and expenses writable when %s', async (status) => {
    const { event, organiser, members } = await createTestEvent(server);
    await patchStatus(organiser, event, status).expect(200);

    const responses = await Promise.all([
      postText(event, members[0]),
      postDebt(event, members[0], organiser),
    ]);

    expect(responses.map((response) => response.status)).toEqual([200, 200]);
  });
});

describe('cancelling an event', () => {
  it('tells the other participants once, in the chat and by push', async () => {
    const { event, organiser, members } = await createTestEvent(server);

    await patchStatus(organiser, event, 'cancelled').expect(200);
    await patchStatus(organiser, event, 'cancelled').expect(200);

    await waitForJobs(server);
    expect(server.pushGateway.listPushes(members[0].id)).toHaveLength(1);
    expect(await listSystemPayloads(members[0], event)).toContainEqual({ type: 'eventCancelled' });
  });

  it('cannot be undone', async () => {
    const { event, organiser } = await createTestEvent(server);
    await patchStatus(organiser, event, 'cancelled').expect(200);

    const { body } = await patchStatus(organiser, event, 'published').expect(409);

    expect(body.code).toBe('event_cancelled');
  });
});

describe('DELETE /events/{id}', () => {
  it('deletes the event and its chat', async () => {
    const { event, organiser } = await createTestEvent(server);
    await postDebt(event, organiser, organiser).expect(200);

    await organiser.api.delete(`/events/${event.id}`).expect(204);

    expect((await organiser.api.get('/events')).body.items).toEqual([]);
    expect((await organiser.api.get('/chats')).body.items).toEqual([]);
  });

  it('sends former participants nothing from a new event with the same id', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    const socket = await connectTestSocket(server, members[0]);
    await organiser.api.delete(`/events/${event.id}`).expect(204);

    const { body } = await organiser.api.post('/events').send(buildEventInput({ id: event.id }));
    await postText(body, organiser).expect(200);

    // Socket events arrive in order, so an update of a later event marks the end of the wait.
    const { body: laterEvent } = await members[0].api.post('/events').send(buildEventInput());
    await socket.waitForPayload('event:update', (update) => update.eventId === laterEvent.id);
    expect(socket.listPayloads('message:new')).toEqual([]);
  });

  it('returns 409 while a balance is open', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    await postDebt(event, organiser, members[0]).expect(200);

    const { body } = await organiser.api.delete(`/events/${event.id}`).expect(409);

    expect(body.code).toBe('event_has_open_balance');
  });

  it.each([
    { status: 'published', expectedStatus: 409 },
    { status: 'cancelled', expectedStatus: 409 },
    { status: 'ended', expectedStatus: 204 },
  ])(
    'returns $expectedStatus for a $status event with a paid fee',
    async ({ status, expectedStatus }) => {
      const { event, organiser, members } = await createTestEvent(server, {
        isPaid: true,
        priceMinor: 5000,
      });
      await putPayment(organiser, event, members[0], 5000).expect(204);
      await patchStatus(organiser, event, status).expect(200);

      const response = await organiser.api.delete(`/events/${event.id}`);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('never deletes an expense that was accepted concurrently', { repeats: 4 }, async () => {
    const { event, organiser, members } = await createTestEvent(server);

    const responses = await Promise.all([
      postDebt(event, members[0], organiser),
      organiser.api.delete(`/events/${event.id}`),
    ]);

    expect(responses.map((response) => response.status)).toBeOneOf([
      [200, 409],
      [404, 204],
    ]);
  });
});

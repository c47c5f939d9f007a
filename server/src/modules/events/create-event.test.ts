import { describe, expect, it } from 'vitest';

import { buildEventInput } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';
import { createTestUser } from '../../../test/support/test-user.ts';

const server = await startTestServer();

function postEvent(user, overrides) {
  return user.api.post('/events').send(buildEventInput(overrides));
}

describe('POST /events', () => {
  it('stores the event with the caller as its organiser', async () => {
    const user = await createTestUser(server);
    const input = buildEventInput({ meetup: { label: 'Gate 1', lat: 48, lng: 11 }, capacity: 8 });

    await postEvent(user, input).expect(200);

    const { body } = await user.api.get(`/events/${input.id}`).expect(200);
    expect(body).toMatchObject({ ...input, ownerId: user.id, role: 'organiser' });
  });

  it('creates an empty chat', async () => {
    const user = await createTestUser(server);

    const { body: event } = await postEvent(user).expect(200);

    const { body } = await user.api.get(`/chats/${event.chatId}/messages`).expect(200);
    expect(body.items).toEqual([]);
  });

  it("adds the caller's open sockets to the event's room", async () => {
    const user = await createTestUser(server);
    const socket = await connectTestSocket(server, user);

    const { body: event } = await postEvent(user).expect(200);
    await user.api.patch(`/events/${event.id}`).send({ title: 'Renamed' }).expect(200);

    expect(await socket.waitForPayload('message:new')).toMatchObject({ chatId: event.chatId });
  });

  it('returns the stored event to concurrent replays', async () => {
    const user = await createTestUser(server);
    const input = buildEventInput();

    const [first, second] = await Promise.all([
      postEvent(user, input).expect(200),
      postEvent(user, input).expect(200),
    ]);

    expect(second.body).toEqual(first.body);
  });

  it("returns 409 for the id of another user's event", async () => {
    const { body: event } = await postEvent(await createTestUser(server)).expect(200);

    const { body } = await postEvent(await createTestUser(server), { id: event.id }).expect(409);

    expect(body.code).toBe('id_conflict');
  });

  it('accepts an event that lasts a year', async () => {
    const dates = { startAt: '2030-01-01T00:00:00.000Z', endAt: '2031-01-01T00:00:00.000Z' };

    const { body } = await postEvent(await createTestUser(server), dates).expect(200);

    expect(body).toMatchObject(dates);
  });

  it('accepts an endAt that equals startAt', async () => {
    const dates = { startAt: '2030-05-01T10:00:00+02:00', endAt: '2030-05-01T08:00:00Z' };

    const { body } = await postEvent(await createTestUser(server), dates).expect(200);

    expect(body.startAt).toBe('2030-05-01T08:00:00.000Z');
  });

  it.each([
    ['end_before_start', { startAt: '2030-05-02T08:00:00Z', endAt: '2030-05-01T08:00:00Z' }],
    ['price_required', { isPaid: true, priceMinor: 0, status: 'draft' }],
    ['invalid_input', { title: '   ' }],
    ['invalid_input', { title: 'x'.repeat(81) }],
    ['invalid_input', { timezone: 'Mars/Olympus' }],
    ['invalid_input', { capacity: 501 }],
  ])('returns 422 %s for %j', async (expectedCode, overrides) => {
    const { body } = await postEvent(await createTestUser(server), overrides).expect(422);

    expect(body.code).toBe(expectedCode);
  });

  it('stores no price for a free event', async () => {
    const { body } = await postEvent(await createTestUser(server), { priceMinor: 500 }).expect(200);

    expect(body.priceMinor).toBe(0);
  });

  it.each([
    { verification: 'none', status: 'published', expectedStatus: 403 },
    { verification: 'pending', status: 'published', expectedStatus: 403 },
    { verification: 'rejected', status: 'published', expectedStatus: 403 },
    { verification: 'verified', status: 'published', expectedStatus: 200 },
    { verification: 'none', status: 'draft', expectedStatus: 200 },
  ])(
    'returns $expectedStatus for a paid $status event when verification is $verification',
    async ({ verification, status, expectedStatus }) => {
      const user = await createTestUser(server, { verification });

      const response = await postEvent(user, { isPaid: true, priceMinor: 2500, status });

      expect(response.status).toBe(expectedStatus);
    },
  );
});

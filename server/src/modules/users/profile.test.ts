import { describe, expect, it } from 'vitest';

import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';
import { createAnonymousClient, createTestUser } from '../../../test/support/test-user.ts';

const MUNICH = { label: 'Munich', lat: 48.1374, lng: 11.5755 };

const server = await startTestServer();

describe('GET /me', () => {
  it("returns the caller's account without internal columns", async () => {
    const avatarKey = '11111111-1111-4111-8111-111111111111';
    const user = await createTestUser(server, { displayName: 'Mira', avatarKey });

    const { body } = await user.api.get('/me');

    expect(body).toEqual({
      id: user.id,
      displayName: 'Mira',
      avatarUrl: `/media/${avatarKey}`,
      homeCity: null,
      homePlace: null,
      phone: null,
      email: user.email,
      profileComplete: true,
      verification: 'none',
      isStaff: false,
      createdAt: expect.any(String),
    });
  });

  it('returns 401 without a session', async () => {
    const response = await createAnonymousClient(server).get('/me');

    expect(response).toMatchObject({ status: 401, body: { code: 'not_signed_in' } });
  });
});

describe('PUT /me', () => {
  it('gives access to events by completing the profile', async () => {
    const { api } = await createTestUser(server, { displayName: '' });
    await api.get('/events').expect(403);

    const { body } = await api.put('/me').send({ displayName: 'Mira' });

    expect(body.profileComplete).toBe(true);
    await api.get('/events').expect(200);
  });

  it.each([
    ['  Mira \n Sharma ', 'Mira Sharma'],
    ['\u202eMira', 'Mira'],
    ["<b>O'Neil</b>", "<b>O'Neil</b>"],
    ['李', '李'],
    ['👩‍🚀', '👩‍🚀'],
  ])('stores displayName %j as %j', async (displayName, expectedName) => {
    const { api } = await createTestUser(server);

    const { body } = await api.put('/me').send({ displayName });

    expect(body.displayName).toBe(expectedName);
  });

  it.each(['', '   ', '\u200b\u3164', 'a'.repeat(51), null])(
    'returns 422 for displayName %j',
    async (displayName) => {
      const { api } = await createTestUser(server);

      const response = await api.put('/me').send({ displayName });

      expect(response).toMatchObject({
        status: 422,
        body: { message: expect.stringContaining('displayName') },
      });
    },
  );

  it.each([
    { changes: {}, homeCity: 'Munich', homePlace: MUNICH },
    { changes: { homePlace: null }, homeCity: null, homePlace: null },
    { changes: { homeCity: 'Pune' }, homeCity: 'Pune', homePlace: null },
  ])('has homeCity $homeCity after $changes', async ({ changes, ...expectedHome }) => {
    const { api } = await createTestUser(server);
    await api.put('/me').send({ displayName: 'Mira', homePlace: MUNICH });

    const { body } = await api.put('/me').send({ displayName: 'Mira', ...changes });

    expect(body).toMatchObject(expectedHome);
  });

  it('ignores the fields that a user cannot set', async () => {
    const { api, email } = await createTestUser(server);

    const { body } = await api.put('/me').send({
      displayName: 'Mira',
      isStaff: true,
      verification: 'verified',
      email: 'other@example.com',
    });

    expect(body).toMatchObject({ isStaff: false, verification: 'none', email });
  });

  it("notifies the other participants of the user's events", async () => {
    const { event, organiser, members } = await createTestEvent(server);
    const { waitForPayload } = await connectTestSocket(server, organiser);

    await members[0].api.put('/me').send({ displayName: 'Jonas' });

    expect(await waitForPayload('event:update')).toEqual({
      eventId: event.id,
      resource: 'participants',
    });
  });
});

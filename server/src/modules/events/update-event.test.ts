import { describe, expect, it } from 'vitest';

import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';

const server = await startTestServer();

function patchEvent(user, event, changes) {
  return user.api.patch(`/events/${event.id}`).send(changes);
}

describe('PATCH /events/{id}', () => {
  it('changes only the given fields', async () => {
    const { event, organiser } = await createTestEvent(server, { capacity: 5 });

    await patchEvent(organiser, event, { title: 'Dolomites' }).expect(200);

    const { body } = await organiser.api.get(`/events/${event.id}`).expect(200);
    expect(body).toEqual({ ...event, title: 'Dolomites' });
  });

  it('clears an optional field that is null', async () => {
    const { event, organiser } = await createTestEvent(server, { capacity: 5 });

    const { body } = await patchEvent(organiser, event, { capacity: null }).expect(200);

    expect(body.capacity).toBeNull();
  });

  it('keeps both of two concurrent changes', async () => {
    const { event, organiser } = await createTestEvent(server);

    await Promise.all([
      patchEvent(organiser, event, { title: 'Dolomites' }).expect(200),
      patchEvent(organiser, event, { capacity: 9 }).expect(200),
    ]);

    const { body } = await organiser.api.get(`/events/${event.id}`).expect(200);
    expect(body).toMatchObject({ title: 'Dolomites', capacity: 9 });
  });

  it('emits event:update to the participants', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    const socket = await connectTestSocket(server, members[0]);

    await patchEvent(organiser, event, { title: 'Dolomites' }).expect(200);

    const update = await socket.waitForPayload('event:update');
    expect(update).toEqual({ eventId: event.id, resource: 'event' });
  });

  it('posts one system message for a change that is sent twice', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });
    const changes = { title: 'Dolomites', origin: event.origin };

    await patchEvent(organiser, event, changes).expect(200);
    await patchEvent(organiser, event, changes).expect(200);

    const { body } = await organiser.api.get(`/chats/${event.chatId}/messages`).expect(200);
    expect(body.items).toMatchObject([{ payload: { type: 'eventUpdated', fields: ['title'] } }]);
  });

  it.each([
    { type: 'trek', nextType: 'family', expectedRole: 'familyMember' },
    { type: 'family', nextType: 'trek', expectedRole: 'member' },
  ])('assigns $expectedRole for the type $nextType', async ({ type, nextType, expectedRole }) => {
    const { event, organiser } = await createTestEvent(server, { type });

    await patchEvent(organiser, event, { type: nextType }).expect(200);

    const { body } = await organiser.api.get(`/events/${event.id}/participants`).expect(200);
    expect(body.items.map((item) => item.role)).toEqual(['organiser', expectedRole]);
  });

  it.each([
    [422, 'end_before_start', { endAt: '2020-01-01T00:00:00Z' }],
    [422, 'end_before_start', { startAt: '2090-01-01T00:00:00Z' }],
    [422, 'capacity_too_low', { capacity: 1 }],
    [409, 'event_already_published', { status: 'draft' }],
    [403, 'verification_required', { isPaid: true, priceMinor: 2500 }],
  ])('returns %i %s for %j', async (expectedStatus, expectedCode, changes) => {
    const { event, organiser } = await createTestEvent(server);

    const { body } = await patchEvent(organiser, event, changes).expect(expectedStatus);

    expect(body.code).toBe(expectedCode);
  });

  it('acceptance 5: keeps the paid draft of an unverified owner unpublished', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0, status: 'draft' });
    await patchEvent(organiser, event, { isPaid: true, priceMinor: 2500 }).expect(200);

    const { body } = await patchEvent(organiser, event, { status: 'published' }).expect(403);

    expect(body.code).toBe('verification_required');
    expect((await organiser.api.get(`/events/${event.id}`)).body.status).toBe('draft');
  });
});

import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';

const server = await startTestServer();

function postInvite(user, event, id = randomUUID()) {
  return user.api.post(`/events/${event.id}/invites`).send({ id });
}

async function listInvites(user, event, query = {}) {
  const { body } = await user.api.get(`/events/${event.id}/invites`).query(query).expect(200);
  return body;
}

describe('POST /events/{id}/invites', () => {
  it('returns a link that expires at the end of the event', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });

    const { body } = await postInvite(organiser, event).expect(200);

    expect(body).toMatchObject({ eventId: event.id, expiresAt: event.endAt, revoked: false });
    expect(body.url).toBe(`${server.context.config.PUBLIC_URL}/join/${body.token}`);
  });

  it('returns the stored invite to a replay', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });
    const { body: invite } = await postInvite(organiser, event).expect(200);

    const { body } = await postInvite(organiser, event, invite.id).expect(200);

    expect(body).toEqual(invite);
  });

  it("returns 409 for the id of another event's invite", async () => {
    const first = await createTestEvent(server, { memberCount: 0 });
    const second = await createTestEvent(server, { memberCount: 0 });
    const { body: invite } = await postInvite(first.organiser, first.event).expect(200);

    const { body } = await postInvite(second.organiser, second.event, invite.id).expect(409);

    expect(body.code).toBe('id_conflict');
  });

  it('returns 409 for a draft', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0, status: 'draft' });

    const { body } = await postInvite(organiser, event).expect(409);

    expect(body.code).toBe('event_not_published');
  });
});

describe('GET /events/{id}/invites', () => {
  it('lets a member page through the invites, the newest first', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    const { items: olderInvites } = await listInvites(organiser, event);
    const { body: newestInvite } = await postInvite(organiser, event).expect(200);

    const firstPage = await listInvites(members[0], event, { limit: 1 });
    const secondPage = await listInvites(members[0], event, { cursor: firstPage.nextCursor });

    expect(firstPage.items).toEqual([newestInvite]);
    expect(secondPage.items).toEqual(olderInvites);
  });

  it('acceptance 4: moves expiresAt when the end moves 2 days later', async () => {
    const { event, organiser } = await createTestEvent(server, { endAt: '2090-05-01T18:00:00Z' });

    await organiser.api
      .patch(`/events/${event.id}`)
      .send({ endAt: '2090-05-03T18:00:00Z' })
      .expect(200);

    const { items } = await listInvites(organiser, event);
    expect(items).toMatchObject([{ expiresAt: '2090-05-03T18:00:00.000Z' }]);
  });
});

describe('DELETE /events/{id}/invites/{inviteId}', () => {
  it('removes the invite from the list', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });
    const { body: invite } = await postInvite(organiser, event).expect(200);

    await organiser.api.delete(`/events/${event.id}/invites/${invite.id}`).expect(204);

    expect((await listInvites(organiser, event)).items).toEqual([]);
  });

  it("returns 404 for another event's invite", async () => {
    const first = await createTestEvent(server, { memberCount: 0 });
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });
    const { body: invite } = await postInvite(first.organiser, first.event).expect(200);

    const response = await organiser.api.delete(`/events/${event.id}/invites/${invite.id}`);

    expect(response.body.code).toBe('invite_not_found');
  });
});

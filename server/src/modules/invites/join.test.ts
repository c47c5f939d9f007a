import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';
import { createAnonymousClient, createTestUser } from '../../../test/support/test-user.ts';
import { events, participants } from '../../db/tables/events.ts';
import { users } from '../../db/tables/users.ts';

const server = await startTestServer();

async function createTestInvite(eventOverrides = {}) {
  const testEvent = await createTestEvent(server, { memberCount: 0, ...eventOverrides });
  const { body: invite } = await testEvent.organiser.api
    .post(`/events/${testEvent.event.id}/invites`)
    .send({ id: randomUUID() })
    .expect(200);
  return { ...testEvent, invite, invitee: await createTestUser(server) };
}

function previewInvite(invite) {
  return createAnonymousClient(server).get(`/invites/${invite.token}`);
}

function acceptInvite(user, invite) {
  return user.api.post(`/invites/${invite.token}/accept`);
}

describe('GET /invites/{token}', () => {
  it('shows a signed-out caller the summary of the event and nothing else', async () => {
    const { event, invite } = await createTestInvite();

    const { body } = await previewInvite(invite).expect(200);

    expect(body).toEqual({
      eventId: event.id,
      title: 'Alps road trip',
      type: 'roadTrip',
      startAt: event.startAt,
      endAt: event.endAt,
      timezone: 'Europe/Berlin',
      isPaid: false,
      priceMinor: 0,
      currency: 'EUR',
      originLabel: 'Munich',
      organiserName: 'Organiser',
      participantCount: 1,
      isFull: false,
      expiresAt: event.endAt,
    });
  });

  it('lists the session dates of a workshop', async () => {
    const days = [0, 7].map((dayOffset) => ({
      dayOffset,
      startTime: '10:00',
      stops: [],
      notes: '',
    }));
    const { invite } = await createTestInvite({
      type: 'workshop',
      startAt: '2090-05-06T08:00:00Z',
      endAt: '2090-05-13T14:00:00Z',
      plan: { days, agenda: [] },
    });

    const { body } = await previewInvite(invite).expect(200);

    expect(body.sessionDates).toEqual(['2090-05-06', '2090-05-13']);
  });

  it('reports a full event', async () => {
    const { invite } = await createTestInvite({ capacity: 1 });

    const { body } = await previewInvite(invite).expect(200);

    expect(body.isFull).toBe(true);
  });

  it('returns 404 for an unknown token', async () => {
    const { body } = await previewInvite({ token: 'unknown' }).expect(404);

    expect(body.code).toBe('invite_not_found');
  });
});

describe('POST /invites/{token}/accept', () => {
  it.each([
    { type: 'trek', expectedRole: 'member' },
    { type: 'family', expectedRole: 'familyMember' },
  ])('joins a $type event as $expectedRole', async ({ type, expectedRole }) => {
    const { invite, invitee } = await createTestInvite({ type });

    const { body } = await acceptInvite(invitee, invite).expect(200);

    expect(body).toMatchObject({ role: expectedRole, joinIndex: 1, joinedVia: invite.id });
  });

  it("adds the caller's open sockets to the event's room", async () => {
    const { invite, invitee } = await createTestInvite();
    const socket = await connectTestSocket(server, invitee);

    await acceptInvite(invitee, invite).expect(200);

    const message = await socket.waitForPayload('message:new');
    expect(message).toMatchObject({ senderId: invitee.id, payload: { type: 'participantJoined' } });
  });

  it('accepts a replay for the last seat without a second system message', async () => {
    const { event, invite, invitee } = await createTestInvite({ capacity: 2 });

    await acceptInvite(invitee, invite).expect(200);
    await acceptInvite(invitee, invite).expect(200);

    const { body } = await invitee.api.get(`/chats/${event.chatId}/messages`).expect(200);
    expect(body.items).toHaveLength(1);
  });

  it('acceptance 3: refuses the link of an event that ended yesterday', async () => {
    const { event, invite, invitee } = await createTestInvite({
      startAt: dayjs().subtract(3, 'day').toISOString(),
      endAt: dayjs().subtract(1, 'day').toISOString(),
    });

    await previewInvite(invite).expect(410);
    const { body } = await acceptInvite(invitee, invite).expect(410);

    expect(body.code).toBe('invite_expired');
    await invitee.api.get(`/events/${event.id}`).expect(404);
  });

  it('returns 410 for a revoked invite', async () => {
    const { event, organiser, invite, invitee } = await createTestInvite();
    await organiser.api.delete(`/events/${event.id}/invites/${invite.id}`).expect(204);

    const { body } = await acceptInvite(invitee, invite).expect(410);

    expect(body.code).toBe('invite_revoked');
  });

  it('returns 410 for a cancelled event', async () => {
    const { event, invite, invitee } = await createTestInvite();
    const { db } = server.context;
    await db.update(events).set({ status: 'cancelled' }).where(eq(events.id, event.id));

    const { body } = await acceptInvite(invitee, invite).expect(410);

    expect(body.code).toBe('event_cancelled');
  });

  it('admits one of several users who race for the last seat', async () => {
    const { invite } = await createTestInvite({ capacity: 2 });
    const users = await Promise.all([1, 2, 3, 4].map(() => createTestUser(server)));

    const responses = await Promise.all(users.map((user) => acceptInvite(user, invite)));

    const outcomes = responses.map(({ body }) => body.code ?? body.status).sort();
    expect(outcomes).toEqual(['active', 'event_full', 'event_full', 'event_full']);
  });

  it('refuses participant 501 of an event without a capacity', async () => {
    const { event, invite, invitee } = await createTestInvite();
    const userRows = Array.from({ length: 499 }, () => ({ id: randomUUID() }));
    await server.context.db.insert(users).values(userRows);
    await server.context.db.insert(participants).values(
      userRows.map(({ id }, index) => ({
        eventId: event.id,
        userId: id,
        joinIndex: index + 1,
        role: 'member',
      })),
    );

    const { body } = await acceptInvite(invitee, invite).expect(409);

    expect(body).toMatchObject({ code: 'event_full', details: { limit: 500 } });
  });

  it('reuses the seat of a removed participant, but not the joinIndex', async () => {
    const testInvite = await createTestInvite({ memberCount: 1, capacity: 2 });
    const { event, organiser, members, invite, invitee } = testInvite;
    await organiser.api.delete(`/events/${event.id}/participants/${members[0].id}`).expect(204);

    const { body } = await acceptInvite(invitee, invite).expect(200);

    expect(body.joinIndex).toBe(2);
  });

  it('returns 403 to a removed participant who uses another link', async () => {
    const { event, organiser, members, invite } = await createTestInvite({ memberCount: 1 });
    await organiser.api.delete(`/events/${event.id}/participants/${members[0].id}`).expect(204);

    const { body } = await acceptInvite(members[0], invite).expect(403);

    expect(body.code).toBe('participant_removed');
  });

  it('returns 403 to a user with an incomplete profile', async () => {
    const { invite } = await createTestInvite();
    const user = await createTestUser(server, { displayName: '' });

    const { body } = await acceptInvite(user, invite).expect(403);

    expect(body.code).toBe('profile_incomplete');
  });
});

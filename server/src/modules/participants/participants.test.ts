import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { buildEventInput, createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';
import { participants } from '../../db/tables/events.ts';

const server = await startTestServer();

async function listParticipants(user, event, query = {}) {
  const { body } = await user.api.get(`/events/${event.id}/participants`).query(query).expect(200);
  return body;
}

function removeParticipant(caller, event, user) {
  return caller.api.delete(`/events/${event.id}/participants/${user.id}`);
}

function updateParticipantRow(user, changes) {
  return server.context.db
    .update(participants)
    .set(changes)
    .where(eq(participants.userId, user.id));
}

describe('GET /events/{id}/participants', () => {
  it('pages in join order', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 2 });

    const firstPage = await listParticipants(organiser, event, { limit: 2 });
    const secondPage = await listParticipants(organiser, event, { cursor: firstPage.nextCursor });

    expect(firstPage.items.map((item) => item.displayName)).toEqual(['Organiser', 'Member 1']);
    expect(secondPage.items.map((item) => item.displayName)).toEqual(['Member 2']);
  });

  it("shows a member neither another person's contact details nor their payment", async () => {
    const { event, organiser, members } = await createTestEvent(server);

    const { items } = await listParticipants(members[0], event);

    expect(items[0]).toEqual({
      eventId: event.id,
      userId: organiser.id,
      displayName: 'Organiser',
      avatarUrl: null,
      joinIndex: 0,
      joinedVia: null,
      role: 'organiser',
      status: 'active',
      hasLeft: false,
      isPlaceholder: false,
    });
  });

  it('shows a payment to the person and to the organiser', async () => {
    const { event, organiser, members } = await createTestEvent(server);

    for (const viewer of [members[0], organiser]) {
      const { items } = await listParticipants(viewer, event);
      expect(items[1]).toMatchObject({ paymentStatus: 'none', amountPaidMinor: 0 });
    }
  });
});

describe('DELETE /events/{id}/participants/{userId}', () => {
  it('keeps the participant in the list with the status removed', async () => {
    const { event, organiser, members } = await createTestEvent(server);

    await removeParticipant(organiser, event, members[0]).expect(204);

    const { items } = await listParticipants(organiser, event);
    expect(items.map((item) => item.status)).toEqual(['active', 'removed']);
  });

  it("tells the removed user's client to refetch the event", async () => {
    const { event, organiser, members } = await createTestEvent(server);
    const socket = await connectTestSocket(server, members[0]);

    await removeParticipant(organiser, event, members[0]).expect(204);

    const update = await socket.waitForPayload('event:update');
    expect(update).toEqual({ eventId: event.id, resource: 'event' });
  });

  it("sends no further messages to the removed user's socket", async () => {
    const { event, organiser, members } = await createTestEvent(server);
    const socket = await connectTestSocket(server, members[0]);

    await removeParticipant(organiser, event, members[0]).expect(204);
    await organiser.api.patch(`/events/${event.id}`).send({ title: 'Renamed' }).expect(200);

    // Socket events arrive in order, so an update of a later event marks the end of the wait.
    const laterEvent = buildEventInput();
    await members[0].api.post('/events').send(laterEvent).expect(200);
    await socket.waitForPayload('event:update', (update) => update.eventId === laterEvent.id);
    expect(socket.listPayloads('message:new')).toEqual([]);
  });

  it('posts one system message for a removal that is sent twice', async () => {
    const { event, organiser, members } = await createTestEvent(server);

    await removeParticipant(organiser, event, members[0]).expect(204);
    await removeParticipant(organiser, event, members[0]).expect(204);

    const { body } = await organiser.api.get(`/chats/${event.chatId}/messages`).expect(200);
    const removals = body.items.filter(({ payload }) => payload.type === 'participantRemoved');
    expect(removals).toMatchObject([
      { senderId: organiser.id, payload: { userId: members[0].id } },
    ]);
  });

  it('returns 409 for a participant who has paid an entry fee', async () => {
    const paidEvent = { isPaid: true, priceMinor: 2500 };
    const { event, organiser, members } = await createTestEvent(server, paidEvent);
    await updateParticipantRow(members[0], { paymentStatus: 'paid', amountPaidMinor: 2500 });

    const { body } = await removeParticipant(organiser, event, members[0]).expect(409);

    expect(body.code).toBe('refund_required');
  });
});

import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { postTestMessage } from '../../../test/support/chat-messages.ts';
import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer, waitForJobs } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';

const server = await startTestServer();

async function countPushes(users, type) {
  await waitForJobs(server);
  return users.map(
    ({ id }) => server.pushGateway.listPushes(id).filter(({ data }) => data.type === type).length,
  );
}

describe('blocks', () => {
  it('lists a blocked person once, without contact details', async () => {
    const { organiser, members } = await createTestEvent(server);

    await members[0].api.put(`/me/blocks/${organiser.id}`).expect(204);
    await members[0].api.put(`/me/blocks/${organiser.id}`).expect(204);

    const { body } = await members[0].api.get('/me/blocks');
    expect(body.items).toEqual([
      { userId: organiser.id, displayName: 'Organiser', avatarUrl: null },
    ]);
  });

  it("stops the blocked person's message pushes for the blocker only", async () => {
    const { event, organiser, members } = await createTestEvent(server, { memberCount: 2 });
    await members[0].api.put(`/me/blocks/${organiser.id}`);

    await postTestMessage(organiser, event.chatId);

    expect(await countPushes(members, 'message')).toEqual([0, 1]);
  });

  it('sends pushes again after an unblock', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    await members[0].api.put(`/me/blocks/${organiser.id}`);
    await members[0].api.delete(`/me/blocks/${organiser.id}`).expect(204);

    await postTestMessage(organiser, event.chatId);

    expect(await countPushes(members, 'message')).toEqual([1]);
  });

  it('returns 404 for someone who shares no event with the caller', async () => {
    const [user, otherUser] = [await createTestUser(server), await createTestUser(server)];

    expect(await user.api.put(`/me/blocks/${otherUser.id}`)).toMatchObject({ status: 404 });
  });
});

describe('notification settings', () => {
  it('keeps the categories that a change omits', async () => {
    const { api } = await createTestUser(server);
    await api.patch('/me/notification-settings').send({ calls: false });

    const { body } = await api.patch('/me/notification-settings').send({ events: false });

    expect(body).toEqual({ messages: true, events: false, expenses: true, calls: false });
  });

  it('stops only the pushes of a category that is off', async () => {
    const { event, organiser, members } = await createTestEvent(server, { memberCount: 2 });
    await members[0].api.patch('/me/notification-settings').send({ messages: false });
    await members[1].api.patch('/me/notification-settings').send({ calls: false });

    await postTestMessage(organiser, event.chatId);

    expect(await countPushes(members, 'message')).toEqual([0, 1]);
  });
});

it('sends an SOS despite a block, a muted chat and every category being off', async () => {
  const { event, organiser, members } = await createTestEvent(server);
  const { api } = members[0];
  await api.put(`/me/blocks/${organiser.id}`).expect(204);
  await api.put(`/chats/${event.chatId}/mute`).send({ isMuted: true }).expect(204);
  await api
    .patch('/me/notification-settings')
    .send({ messages: false, events: false, expenses: false, calls: false })
    .expect(200);

  await organiser.api
    .post(`/events/${event.id}/sos`)
    .send({ id: randomUUID(), at: new Date().toISOString() })
    .expect(200);

  expect(await countPushes(members, 'sos')).toEqual([1]);
});

import { describe, expect, it } from 'vitest';

import { postTestMessage } from '../../../test/support/chat-messages.ts';
import { buildEventInput, createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';

const server = await startTestServer();

async function getChat(user, chatId) {
  const response = await user.api.get(`/chats/${chatId}`).expect(200);
  return response.body;
}

function markChatRead(user, chatId, sequence) {
  return user.api.put(`/chats/${chatId}/read-marker`).send({ sequence }).expect(204);
}

describe('GET /chats', () => {
  it('pages through the chats, latest activity first', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0, title: 'A' });
    await organiser.api
      .post('/events')
      .send(buildEventInput({ title: 'B' }))
      .expect(200);
    await organiser.api
      .post('/events')
      .send(buildEventInput({ title: 'C' }))
      .expect(200);
    await postTestMessage(organiser, event.chatId);

    const { body: firstPage } = await organiser.api.get('/chats').query({ limit: 2 });
    const { body: lastPage } = await organiser.api
      .get('/chats')
      .query({ cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ title: 'A' }, { title: 'C' }]);
    expect(lastPage).toMatchObject({ items: [{ title: 'B', preview: null }], nextCursor: null });
  });

  it('previews the last message with its sender', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    const message = await postTestMessage(members[0], event.chatId);

    const { body } = await organiser.api.get('/chats');

    expect(body.items[0].preview).toEqual({ message, senderName: 'Member 1', subjectName: null });
  });

  it('names the person that a system message is about', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    await organiser.api.delete(`/events/${event.id}/participants/${members[0].id}`).expect(204);

    const { body } = await organiser.api.get('/chats');

    expect(body.items[0].preview).toMatchObject({
      senderName: 'Organiser',
      subjectName: 'Member 1',
    });
  });
});

describe('unread counts', () => {
  it("counts neither system messages nor the caller's own", async () => {
    const { event, organiser, members } = await createTestEvent(server);
    await postTestMessage(members[0], event.chatId);
    await postTestMessage(members[0], event.chatId);
    await postTestMessage(organiser, event.chatId);

    expect(await getChat(organiser, event.chatId)).toMatchObject({ unreadCount: 2 });
  });

  it('counts only the messages after the read marker', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    await postTestMessage(members[0], event.chatId);
    const ownMessage = await postTestMessage(organiser, event.chatId);
    await postTestMessage(members[0], event.chatId);

    await markChatRead(organiser, event.chatId, ownMessage.sequence);

    expect(await getChat(organiser, event.chatId)).toMatchObject({ unreadCount: 1 });
  });

  it('never moves the marker back', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    await postTestMessage(members[0], event.chatId);
    await markChatRead(organiser, event.chatId, 2);

    await markChatRead(organiser, event.chatId, 1);

    expect(await getChat(organiser, event.chatId)).toMatchObject({
      readSequence: 2,
      unreadCount: 0,
    });
  });

  it('does not mark future messages as read', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    await markChatRead(organiser, event.chatId, 1000);

    await postTestMessage(members[0], event.chatId);

    expect(await getChat(organiser, event.chatId)).toMatchObject({
      readSequence: 1,
      unreadCount: 1,
    });
  });

  it('reaches 0 after markers and posts that ran concurrently', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    await Promise.all(
      Array.from({ length: 10 }, async () => {
        const { sequence } = await postTestMessage(members[0], event.chatId);
        await Promise.all([
          markChatRead(organiser, event.chatId, sequence),
          postTestMessage(organiser, event.chatId),
        ]);
      }),
    );

    await markChatRead(organiser, event.chatId, 21);

    expect(await getChat(organiser, event.chatId)).toMatchObject({
      lastSequence: 21,
      unreadCount: 0,
    });
  });

  it("tells the reader's other devices", async () => {
    const { event, organiser } = await createTestEvent(server);
    const socket = await connectTestSocket(server, organiser);

    await markChatRead(organiser, event.chatId, 1);

    expect(await socket.waitForPayload('chat:update')).toEqual({
      chatId: event.chatId,
      readSequence: 1,
    });
  });
});

describe('PUT /chats/{id}/mute', () => {
  it("tells the caller's other devices", async () => {
    const { event, organiser } = await createTestEvent(server);
    const socket = await connectTestSocket(server, organiser);

    await organiser.api.put(`/chats/${event.chatId}/mute`).send({ isMuted: true }).expect(204);

    expect(await socket.waitForPayload('chat:update')).toEqual({
      chatId: event.chatId,
      isMuted: true,
    });
  });
});

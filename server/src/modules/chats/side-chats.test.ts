import { describe, expect, it } from 'vitest';

import {
  buildTextInput,
  getMessagePage,
  listMessagePushes,
  postTestMessage,
} from '../../../test/support/chat-messages.ts';
import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';

const server = await startTestServer();

async function createParentMessage() {
  const { event, organiser, members } = await createTestEvent(server);
  const message = await postTestMessage(organiser, event.chatId, 'Lunch?');
  const getParentMessage = async () => (await getMessagePage(organiser, event.chatId)).items[0];
  return { event, organiser, member: members[0], message, getParentMessage };
}

describe('side chats', () => {
  it('counts concurrent first replies on the parent message, and a replay once', async () => {
    const { member, message, getParentMessage } = await createParentMessage();
    const replayedInput = buildTextInput();

    await Promise.all(
      [buildTextInput(), buildTextInput(), replayedInput, replayedInput].map((input) =>
        member.api.post(`/chats/${message.id}/messages`).send(input).expect(200),
      ),
    );

    expect(await getParentMessage()).toMatchObject({ id: message.id, replyCount: 3 });
  });

  it('lists a side chat with its parent message and its own unread count', async () => {
    const { event, organiser, member, message } = await createParentMessage();

    await postTestMessage(member, message.id);

    expect((await organiser.api.get('/chats')).body.items).toMatchObject([
      {
        id: message.id,
        parentChatId: event.chatId,
        parentMessage: { body: 'Lunch?' },
        unreadCount: 1,
      },
      { id: event.chatId, parentMessage: null, unreadCount: 0 },
    ]);
  });

  it('does not list a side chat that was opened but has no messages', async () => {
    const { event, member, message } = await createParentMessage();

    await member.api.get(`/chats/${message.id}`).expect(200);

    expect((await member.api.get('/chats')).body.items).toMatchObject([{ id: event.chatId }]);
  });

  it('links its push to the side chat', async () => {
    const { organiser, member, message } = await createParentMessage();

    await postTestMessage(member, message.id);

    expect(await listMessagePushes(server, organiser)).toMatchObject([
      { title: 'Side chat · Alps road trip', data: { path: `/chats/${message.id}` } },
    ]);
  });

  it('accepts a late reply to a deleted message', async () => {
    const { organiser, member, message, getParentMessage } = await createParentMessage();
    await organiser.api.delete(`/messages/${message.id}`).expect(200);

    await postTestMessage(member, message.id);

    expect(await getParentMessage()).toMatchObject({ body: '', replyCount: 1 });
  });

  it('returns 404 for the side chat of a reply', async () => {
    const { member, message } = await createParentMessage();
    const reply = await postTestMessage(member, message.id);

    const response = await member.api.get(`/chats/${reply.id}`);

    expect(response.status).toBe(404);
  });
});

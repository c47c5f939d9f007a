import { describe, expect, it } from 'vitest';

import { getMessagePage, postTestMessage } from '../../../test/support/chat-messages.ts';
import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';

const server = await startTestServer();

async function createTestMessage() {
  const { event, organiser, members } = await createTestEvent(server, { memberCount: 2 });
  const [sender, otherMember] = members;
  const message = await postTestMessage(sender, event.chatId, 'At 8');
  return { event, organiser, sender, otherMember, message, path: `/messages/${message.id}` };
}

describe('PATCH /messages/{id}', () => {
  it('emits message:update with the same sequence and the next revision', async () => {
    const { sender, otherMember, message, path } = await createTestMessage();
    const socket = await connectTestSocket(server, otherMember);

    await sender.api.patch(path).send({ body: 'At 9' }).expect(200);

    expect(await socket.waitForPayload('message:update')).toEqual({
      ...message,
      body: 'At 9',
      revision: message.revision + 1,
      editedAt: expect.any(String),
    });
  });

  it('takes no revision on a replay', async () => {
    const { sender, path } = await createTestMessage();
    const { body: editedMessage } = await sender.api.patch(path).send({ body: 'At 9' }).expect(200);

    const response = await sender.api.patch(path).send({ body: 'At 9' });

    expect(response.body).toEqual(editedMessage);
  });

  it('does not restore a deleted message', async () => {
    const { sender, path } = await createTestMessage();
    await sender.api.delete(path).expect(200);

    const response = await sender.api.patch(path).send({ body: 'At 9' });

    expect(response.body).toMatchObject({ body: '', deletedAt: expect.any(String) });
  });

  it('returns 403 to an organiser who is not the sender', async () => {
    const { organiser, path } = await createTestMessage();

    const response = await organiser.api.patch(path).send({ body: 'At 9' });

    expect(response).toMatchObject({ status: 403, body: { code: 'message_not_editable' } });
  });
});

describe('DELETE /messages/{id}', () => {
  it.each(['sender', 'organiser'])('lets the %s erase the content', async (actorName) => {
    const fixture = await createTestMessage();

    await fixture[actorName].api.delete(fixture.path).expect(200);

    const { items } = await getMessagePage(fixture.otherMember, fixture.event.chatId);
    expect(items[0]).toMatchObject({
      id: fixture.message.id,
      body: '',
      deletedAt: expect.any(String),
    });
  });

  it('returns 403 to another member', async () => {
    const { otherMember, path } = await createTestMessage();

    const response = await otherMember.api.delete(path);

    expect(response).toMatchObject({ status: 403, body: { code: 'message_not_deletable' } });
  });

  it('returns 403 for a system message', async () => {
    const { event, organiser } = await createTestEvent(server);
    const { items } = await getMessagePage(organiser, event.chatId);

    const response = await organiser.api.delete(`/messages/${items[0].id}`);

    expect(response.status).toBe(403);
  });
});

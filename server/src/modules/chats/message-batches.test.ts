import { beforeEach, expect, it } from 'vitest';

import {
  buildTextInput,
  getMessagePage,
  listMessagePushes,
  postTestMessage,
} from '../../../test/support/chat-messages.ts';
import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';
import { requireChatAccess } from './chat-access.ts';
import { writeMessage } from './write-message.ts';

const server = await startTestServer();

let event, ana, ben, cleo;
beforeEach(async () => {
  ({
    event,
    organiser: ana,
    members: [ben, cleo],
  } = await createTestEvent(server, { memberCount: 2 }));
});

function buildRequest(user, body, fields = {}) {
  const sender = { userId: user.id, displayName: 'Sender' };
  return { sender, input: { ...buildTextInput(body), ...fields } };
}

/**
 * Queues `requests` behind a media message without an upload, so that they form one batch. Each
 * result is a message or an error.
 */
async function writeBatch(requests, chatId = event.chatId) {
  const access = await requireChatAccess(server.context, chatId, ana.id);
  const [, ...results] = await Promise.all(
    [buildRequest(ana, '', { kind: 'media' }), ...requests].map((request) =>
      writeMessage(server.context, chatId, { ...request, access }).catch((error) => error),
    ),
  );
  return results;
}

it('continues the sequences and revisions of the chat, in the order of arrival', async () => {
  const { id } = await postTestMessage(ana, event.chatId);
  await ana.api.delete(`/messages/${id}`).expect(200);

  const results = await writeBatch([buildRequest(ben, 'First'), buildRequest(ana, 'Second')]);
  const nextMessage = await postTestMessage(ana, event.chatId, 'Third');

  expect([...results, nextMessage]).toMatchObject([
    { senderId: ben.id, body: 'First', sequence: 4, revision: 5 },
    { senderId: ana.id, body: 'Second', sequence: 5, revision: 6 },
    { senderId: ana.id, body: 'Third', sequence: 6, revision: 7 },
  ]);
});

it("counts only other people's messages as unread", async () => {
  await writeBatch([ana, ben, ana].map((user) => buildRequest(user, 'Hello')));

  const responses = await Promise.all(
    [ana, ben, cleo].map((user) => user.api.get(`/chats/${event.chatId}`)),
  );

  expect(responses.map(({ body }) => body.unreadCount)).toEqual([1, 2, 3]);
});

it('emits message:new for each message, in order', async () => {
  const socket = await connectTestSocket(server, cleo);

  await writeBatch([buildRequest(ana, 'First'), buildRequest(ben, 'Second')]);

  await socket.waitForPayload('message:new', ({ body }) => body === 'Second');
  expect(socket.listPayloads('message:new')).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
});

it('sends each push to everyone but its sender', async () => {
  await writeBatch([buildRequest(ana, 'First'), buildRequest(ben, 'Second')]);

  expect(await listMessagePushes(server, ana)).toMatchObject([{ body: 'Sender: Second' }]);
  expect(await listMessagePushes(server, ben)).toMatchObject([{ body: 'Sender: First' }]);
  expect(await listMessagePushes(server, cleo)).toHaveLength(2);
});

it("adds every message of a side chat to its parent's replyCount", async () => {
  const { id } = await postTestMessage(ana, event.chatId);

  await writeBatch([buildRequest(ana, 'First'), buildRequest(ben, 'Second')], id);

  const { items } = await getMessagePage(ana, event.chatId);
  expect(items[0]).toMatchObject({ id, replyCount: 2 });
});

it('rejects only the invalid message, and leaves no gap in the sequences', async () => {
  const results = await writeBatch([
    buildRequest(ana, 'First'),
    buildRequest(ben, '', { kind: 'media' }),
    buildRequest(ana, 'Second'),
  ]);

  expect(results).toMatchObject([{ sequence: 3 }, { code: 'media_not_uploaded' }, { sequence: 4 }]);
});

it('stores the first of two messages with the same id', async () => {
  const request = buildRequest(ana, 'First');

  await writeBatch([request, buildRequest(ana, 'Second', { id: request.input.id })]);

  const { items } = await getMessagePage(ana, event.chatId, { afterRevision: 2 });
  expect(items).toMatchObject([{ body: 'First', sequence: 3 }]);
});

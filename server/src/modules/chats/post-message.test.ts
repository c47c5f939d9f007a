import { describe, expect, it } from 'vitest';

import {
  buildTextInput,
  getMessagePage,
  listMessagePushes,
  postTestMessage,
} from '../../../test/support/chat-messages.ts';
import { buildEventInput, createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';

const server = await startTestServer();

describe('POST /chats/{id}/messages', () => {
  it('stores the trimmed text with the first sequence and revision', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });

    const message = await postTestMessage(organiser, event.chatId, "  <b>It's 8</b>\n");

    expect(message).toMatchObject({
      chatId: event.chatId,
      senderId: organiser.id,
      kind: 'text',
      body: "<b>It's 8</b>",
      state: 'sent',
      sequence: 1,
      revision: 1,
    });
  });

  it("emits message:new to the event's participants", async () => {
    const { event, organiser, members } = await createTestEvent(server);
    const socket = await connectTestSocket(server, members[0]);

    const message = await postTestMessage(organiser, event.chatId);

    expect(await socket.waitForPayload('message:new')).toEqual(message);
  });

  it('gives concurrent posts consecutive sequences in the order of sentAt', async () => {
    const { event, members } = await createTestEvent(server, { memberCount: 3 });
    const senders = Array.from({ length: 30 }, (_, index) => members[index % 3]);

    await Promise.all(senders.map((sender) => postTestMessage(sender, event.chatId)));

    const { items } = await getMessagePage(members[0], event.chatId, { afterRevision: 0 });
    const sentAts = items.map((message) => message.sentAt);
    expect(items.map((message) => message.sequence)).toEqual(
      Array.from({ length: 33 }, (_, index) => index + 1),
    );
    expect(sentAts).toEqual(sentAts.toSorted());
  });

  it.each([
    ['blank text', { body: ' \n ' }],
    ['4,001 characters', { body: 'a'.repeat(4001) }],
    ['a NUL character', { body: 'a\0b' }],
    ['the system kind', { kind: 'system', payload: { type: 'participantJoined' } }],
  ])('returns 422 for %s', async (_name, fields) => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });

    const response = await organiser.api
      .post(`/chats/${event.chatId}/messages`)
      .send({ ...buildTextInput(), ...fields });

    expect(response.status).toBe(422);
  });
});

describe('a reused message id', () => {
  it('returns the stored message to concurrent replays, and uses up no sequence', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });
    const input = buildTextInput();

    const responses = await Promise.all(
      [1, 2, 3].map(() => organiser.api.post(`/chats/${event.chatId}/messages`).send(input)),
    );
    const nextMessage = await postTestMessage(organiser, event.chatId);

    expect(responses.map(({ body }) => body.sequence)).toEqual([1, 1, 1]);
    expect(nextMessage).toMatchObject({ sequence: 2, revision: 2 });
  });

  it('sends no second socket event or push on a replay', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    const socket = await connectTestSocket(server, members[0]);
    const input = buildTextInput('First');

    await organiser.api.post(`/chats/${event.chatId}/messages`).send(input).expect(200);
    await organiser.api.post(`/chats/${event.chatId}/messages`).send(input).expect(200);
    await postTestMessage(organiser, event.chatId, 'Second');

    await socket.waitForPayload('message:new', ({ body }) => body === 'Second');
    expect(socket.listPayloads('message:new').map(({ body }) => body)).toEqual(['First', 'Second']);
    expect(await listMessagePushes(server, members[0])).toHaveLength(2);
  });

  it('returns 409 to another sender', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    const { id } = await postTestMessage(organiser, event.chatId);

    const response = await members[0].api
      .post(`/chats/${event.chatId}/messages`)
      .send({ ...buildTextInput(), id });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('returns 409 to the same sender in another event', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });
    const { body: otherEvent } = await organiser.api.post('/events').send(buildEventInput());
    const { id } = await postTestMessage(organiser, event.chatId);

    const response = await organiser.api
      .post(`/chats/${otherEvent.chatId}/messages`)
      .send({ ...buildTextInput(), id });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });
});

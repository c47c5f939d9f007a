import { describe, expect, it } from 'vitest';

import { listMessagePushes, postTestMessage } from '../../../test/support/chat-messages.ts';
import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';

const server = await startTestServer();

const ITEMS = [
  { id: 'a', text: 'Tent' },
  { id: 'b', text: 'Hut' },
];

function setMute(user, chatId, isMuted) {
  return user.api.put(`/chats/${chatId}/mute`).send({ isMuted }).expect(204);
}

describe('message pushes', () => {
  it('sends the sender, a preview and the deep link to the other participants', async () => {
    const { event, organiser, members } = await createTestEvent(server);

    await postTestMessage(organiser, event.chatId, 'Leaving in ten');

    expect(await listMessagePushes(server, members[0])).toEqual([
      {
        title: 'Alps road trip',
        body: 'Organiser: Leaving in ten',
        data: { type: 'message', path: `/chats/${event.chatId}`, senderId: organiser.id },
      },
    ]);
  });

  it('sends none to the sender', async () => {
    const { event, organiser } = await createTestEvent(server);

    await postTestMessage(organiser, event.chatId);

    expect(await listMessagePushes(server, organiser)).toEqual([]);
  });

  it('sends none to a removed participant', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    await organiser.api.delete(`/events/${event.id}/participants/${members[0].id}`).expect(204);

    await postTestMessage(organiser, event.chatId);

    expect(await listMessagePushes(server, members[0])).toEqual([]);
  });

  it.each([
    ['Poll · Where?', 'poll', '', { question: 'Where?', options: ITEMS, multi: false }],
    ['Checklist · Kit', 'checklist', 'Kit', { items: ITEMS }],
    ['Checklist · Tent, Hut', 'checklist', '', { items: ITEMS }],
    ['Location', 'location', '', { lat: 48, lng: 11, isLive: false }],
    ['Live location', 'location', '', { lat: null, lng: null, isLive: true }],
  ])('previews "%s"', async (expectedPreview, kind, body, payload) => {
    const { event, organiser, members } = await createTestEvent(server);

    await postTestMessage(organiser, event.chatId, body, { kind, payload });

    expect(await listMessagePushes(server, members[0])).toMatchObject([
      { body: `Organiser: ${expectedPreview}` },
    ]);
  });
});

describe('PUT /chats/{id}/mute', () => {
  it("stops the caller's pushes for the chat and its side chats, and nobody else's", async () => {
    const { event, organiser, members } = await createTestEvent(server, { memberCount: 2 });
    await setMute(members[0], event.chatId, true);

    const message = await postTestMessage(organiser, event.chatId);
    await postTestMessage(organiser, message.id);

    expect(await listMessagePushes(server, members[0])).toEqual([]);
    expect(await listMessagePushes(server, members[1])).toHaveLength(2);
  });

  it("reports isMuted in the caller's chat", async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });

    await setMute(organiser, event.chatId, true);

    expect((await organiser.api.get(`/chats/${event.chatId}`)).body.isMuted).toBe(true);
  });

  it('resumes the pushes after an unmute', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    await setMute(members[0], event.chatId, true);
    await setMute(members[0], event.chatId, false);

    await postTestMessage(organiser, event.chatId);

    expect(await listMessagePushes(server, members[0])).toHaveLength(1);
  });
});

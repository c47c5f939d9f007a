import { describe, expect, it } from 'vitest';

import { buildTextInput, postTestMessage } from '../../../test/support/chat-messages.ts';
import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';

const server = await startTestServer();
const { event, organiser, members } = await createTestEvent(server);
const [removedMember] = members;
const message = await postTestMessage(removedMember, event.chatId);
await organiser.api.delete(`/events/${event.id}/participants/${removedMember.id}`).expect(204);
const nonParticipant = await createTestUser(server);

describe.each([
  ['a non-participant', nonParticipant],
  ['a removed participant', removedMember],
])('%s', (_name, user) => {
  it.each([
    ['get', '/chats/{chatId}', undefined],
    ['get', '/chats/{chatId}/messages', undefined],
    ['post', '/chats/{chatId}/messages', buildTextInput()],
    ['put', '/chats/{chatId}/read-marker', { sequence: 1 }],
    ['patch', '/messages/{messageId}', { body: 'Edited' }],
    ['delete', '/messages/{messageId}', undefined],
    ['put', '/messages/{messageId}/vote', { optionIds: [] }],
    ['put', '/messages/{messageId}/items/1', { isDone: true }],
    ['put', '/messages/{messageId}/reaction', { type: 'like' }],
    ['get', '/chats/{chatId}/pinned-messages', undefined],
    ['put', '/chats/{chatId}/mute', { isMuted: true }],
    ['get', '/chats/{messageId}', undefined],
    ['post', '/chats/{messageId}/messages', buildTextInput()],
  ])('gets 404 from %s %s', async (method, pathTemplate, body) => {
    const path = pathTemplate.replace('{chatId}', event.chatId).replace('{messageId}', message.id);

    const response = await user.api[method](path).send(body);

    expect(response.status).toBe(404);
    expect(response.body.code).toMatch(/^(chat|message)_not_found$/);
  });

  it('gets an empty list from GET /chats', async () => {
    const response = await user.api.get('/chats');

    expect(response.body).toEqual({ items: [], nextCursor: null });
  });
});

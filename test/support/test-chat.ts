import { randomUUID } from 'node:crypto';

import { createTestEvent } from './test-api';

/** Creates an event of Mira and Jonas, with helpers for its chat. */
export async function createTestChat(options) {
  const { event, organiser, members } = await createTestEvent(options);
  const path = `/chats/${event.chatId}`;

  /** Oldest first, without system messages. */
  async function listStoredMessages() {
    const { items } = await organiser.api.get(`${path}/messages`);
    return items.filter(({ kind }) => kind !== 'system').reverse();
  }

  return {
    event,
    path,
    mira: organiser,
    jonas: members[0],
    postMessage: (user, body, fields) =>
      user.api.post(`${path}/messages`, { id: randomUUID(), kind: 'text', body, ...fields }),
    listStoredMessages,
    listStoredBodies: async () => (await listStoredMessages()).map(({ body }) => body),
  };
}

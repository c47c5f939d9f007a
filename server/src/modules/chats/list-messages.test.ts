import { describe, expect, it } from 'vitest';

import { getMessagePage, postTestMessage } from '../../../test/support/chat-messages.ts';
import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';

const server = await startTestServer();

const listBodies = (page) => page.items.map((message) => message.body);

async function createTestChat(bodies) {
  const { event, organiser } = await createTestEvent(server, { memberCount: 0 });
  const messages = [];
  for (const body of bodies) messages.push(await postTestMessage(organiser, event.chatId, body));
  return { chatId: event.chatId, user: organiser, messages };
}

describe('GET /chats/{id}/messages', () => {
  it('pages through the history, newest first', async () => {
    const { chatId, user } = await createTestChat(['a', 'b', 'c']);

    const firstPage = await getMessagePage(user, chatId, { limit: 2 });
    const lastPage = await getMessagePage(user, chatId, { limit: 2, cursor: firstPage.nextCursor });

    expect([firstPage, lastPage].map(listBodies)).toEqual([['c', 'b'], ['a']]);
    expect(lastPage).toMatchObject({ nextCursor: null, revision: 3 });
  });

  it('starts before beforeSequence', async () => {
    const { chatId, user } = await createTestChat(['a', 'b', 'c']);

    const page = await getMessagePage(user, chatId, { beforeSequence: 3 });

    expect(listBodies(page)).toEqual(['b', 'a']);
  });

  it.each([{ cursor: 'abc' }, { afterRevision: -1 }, { afterRevision: 2 ** 31 }, { limit: 201 }])(
    'returns 422 for %o',
    async (query) => {
      const { chatId, user } = await createTestChat([]);

      const response = await user.api.get(`/chats/${chatId}/messages`).query(query);

      expect(response.status).toBe(422);
    },
  );
});

describe('GET /chats/{id}/messages?afterRevision=', () => {
  it('returns edits, deletions and new messages in the order of their changes', async () => {
    const { chatId, user, messages } = await createTestChat(['a', 'b', 'c']);
    await user.api.patch(`/messages/${messages[1].id}`).send({ body: 'b2' }).expect(200);
    await postTestMessage(user, chatId, 'd');
    await user.api.delete(`/messages/${messages[0].id}`).expect(200);

    const page = await getMessagePage(user, chatId, { afterRevision: 3 });

    expect(page.items).toMatchObject([
      { sequence: 2, revision: 4, body: 'b2' },
      { sequence: 4, revision: 5, body: 'd' },
      { sequence: 1, revision: 6, body: '', deletedAt: expect.any(String) },
    ]);
  });

  it("reports a partial page's own revision, and continues from its cursor", async () => {
    const { chatId, user } = await createTestChat(['a', 'b', 'c']);
    const query = { afterRevision: 0, limit: 2 };

    const firstPage = await getMessagePage(user, chatId, query);
    const lastPage = await getMessagePage(user, chatId, { ...query, cursor: firstPage.nextCursor });

    expect(firstPage.revision).toBe(2);
    expect([firstPage, lastPage].map(listBodies)).toEqual([['a', 'b'], ['c']]);
  });

  it('returns no items at the current revision', async () => {
    const { chatId, user } = await createTestChat(['a']);

    const page = await getMessagePage(user, chatId, { afterRevision: 1 });

    expect(page).toEqual({ items: [], nextCursor: null, revision: 1 });
  });

  it('skips no message for a reader that polls during concurrent posts', async () => {
    const { chatId, user } = await createTestChat([]);
    const posts = Promise.all(Array.from({ length: 40 }, () => postTestMessage(user, chatId)));

    const sequences = [];
    let afterRevision = 0;
    while (afterRevision < 40) {
      const page = await getMessagePage(user, chatId, { afterRevision });
      sequences.push(...page.items.map((message) => message.sequence));
      afterRevision = page.revision;
    }
    await posts;

    expect(sequences).toEqual(Array.from({ length: 40 }, (_, index) => index + 1));
  });
});

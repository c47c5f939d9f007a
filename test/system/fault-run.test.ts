import { randomUUID } from 'node:crypto';

import { create as createAxios } from 'axios';

import { startAppClient } from './app-client';
import { startBackend } from './backend';
import { runFaults, waitUntil } from './run-faults';
import { calculateBalances, createWriteModel } from './write-model';

const seed = Number(process.env.FAULT_SEED ?? 1);

async function postPoll(api, chatId) {
  const options = ['Lake', 'Hut', 'Town'].map((text) => ({ id: randomUUID(), text }));
  const payload = { question: 'Where to?', options, multi: false };
  const { data } = await api.post(`/chats/${chatId}/messages`, {
    id: randomUUID(),
    kind: 'poll',
    body: '',
    payload,
  });
  return data;
}

/** Oldest first. */
async function listStoredMessages(api, chatId, cursor) {
  const { data } = await api.get(`/chats/${chatId}/messages`, { params: { cursor, limit: 200 } });
  const olderMessages = data.nextCursor
    ? await listStoredMessages(api, chatId, data.nextCursor)
    : [];
  return [...olderMessages, ...data.items.reverse()];
}

describe(`after the fault run with seed ${seed}`, () => {
  const clients = [];
  let backend, models, faultCounts, storedMessages, storedBalances;

  const listMessagesByUser = (predicate) =>
    backend.users.map(({ id }) =>
      storedMessages.filter((message) => message.senderId === id && predicate(message)),
    );

  beforeAll(async () => {
    // Responses and socket events arrive outside `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    backend = await startBackend();
    const { url, event, users } = backend;
    const api = createAxios({
      baseURL: url,
      headers: { Authorization: `Bearer ${users[0].token}` },
    });
    const poll = await postPoll(api, event.chatId);
    for (const user of users) clients.push(await startAppClient(backend, user));
    models = users.map((user) => createWriteModel(backend, poll, user));

    faultCounts = await runFaults({ seed, backend, clients, models });

    storedMessages = await listStoredMessages(api, event.chatId);
    storedBalances = (await api.get(`/events/${event.id}/balances`)).data;
  });

  afterAll(async () => {
    for (const client of clients) await client.close();
    await backend?.close();
  });

  it('responses were dropped and apps were restarted', () => {
    expect(faultCounts.droppedResponseCount).toBeGreaterThan(100);
    expect(faultCounts.restartCount).toBeGreaterThan(20);
  });

  it("the server has each user's messages once, in order and with their last edit", () => {
    const messagesByUser = listMessagesByUser(({ kind }) => kind === 'text');

    expect(messagesByUser).toMatchObject(models.map(({ expected }) => expected.messages));
  });

  it("the server applied each user's expense changes once and in order", () => {
    const changesByUser = listMessagesByUser(({ payload }) => payload?.expenseId).map((messages) =>
      messages.map(({ payload }) => `${payload.type} ${payload.title}`),
    );

    expect(changesByUser).toEqual(models.map(({ expected }) => expected.expenseChanges));
  });

  it("the server has each user's last vote", () => {
    const { options } = storedMessages.find(({ kind }) => kind === 'poll').payload;

    const votesByUser = backend.users.map((user) =>
      options.filter(({ voterIds }) => voterIds.includes(user.id)).map(({ id }) => id),
    );

    expect(votesByUser).toEqual(models.map(({ expected }) => expected.votedOptionIds));
  });

  it("the server's balances are those of the remaining expenses", () => {
    const balances = storedBalances.balances.map(({ userId, amountMinor }) => [
      userId,
      amountMinor,
    ]);

    expect(Object.fromEntries(balances)).toEqual(
      calculateBalances(models.flatMap(({ expected }) => expected.expenses)),
    );
  });

  it("every client shows the server's balances", async () => {
    for (const client of clients) {
      await waitUntil(() => expect(client.getQueryData().balances).toEqual(storedBalances));
    }
  });

  it("every client shows the server's chat list, with its preview and unread count", async () => {
    for (const client of clients) {
      const { items } = await client.app.listChats();
      await waitUntil(() => expect(client.getQueryData().chats).toEqual(items));
    }
  });

  it("every client shows the server's chat", async () => {
    const lastRevision = Math.max(...storedMessages.map(({ revision }) => revision));

    for (const client of clients) {
      const getCache = () => client.getQueryData().messageCache;
      await waitUntil(async () => {
        await client.app.loadOlderMessages(backend.event.chatId);
        const { startSequence, revision } = getCache();
        expect({ startSequence, revision }).toEqual({ startSequence: 1, revision: lastRevision });
      });
      expect(getCache().messages).toEqual(storedMessages);
    }
  });
});

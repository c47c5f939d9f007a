import './persisted-stores';

import { join } from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';
import { create as createAxios } from 'axios';

import { outbox } from '@/shared/outbox';

import { renderApp } from '../support';
import { startServerProcess, stopServerProcess } from '../support/server-process';
import { RELEASES, restorePhone } from './released-phone';

describe.each(RELEASES)('reconnect with the storage and database of release %s', (release) => {
  const directory = join(__dirname, 'releases', release);
  const phone = require(join(directory, 'signed-in-phone.json'));
  const signedOutPhone = require(join(directory, 'signed-out-phone.json'));
  const { token, userId } = phone.secureStore.session;
  const eventPath = `/events/${phone.eventId}`;
  const chatPath = `/chats/${phone.chatId}`;
  let server;

  async function fetchBody(path, bearerToken = token) {
    const headers = { Authorization: `Bearer ${bearerToken}` };
    return (await createAxios({ baseURL: server.url, headers }).get(path)).data;
  }

  /** Oldest first. */
  async function listMessages(kind) {
    const { items } = await fetchBody(`${chatPath}/messages`);
    return items.filter((message) => message.kind === kind).reverse();
  }

  async function reconnectPhone(storedPhone) {
    const device = { ...(await restorePhone(storedPhone)), apiUrl: server.url };
    const app = await renderApp({ device });
    await app.setOnline(true);
  }

  beforeAll(async () => {
    const dumpPath = join(directory, 'database.sql');
    server = await startServerProcess('test/upgrade/upgraded-main.ts', release, dumpPath);
  });

  afterAll(() => stopServerProcess(server.serverProcess));

  it('revokes the session of an offline sign-out', async () => {
    const [pendingToken] = signedOutPhone.secureStore.pendingRevocations;
    await fetchBody('/me', pendingToken);

    await reconnectPhone(signedOutPhone);

    await waitFor(() => expect(fetchBody('/me', pendingToken)).rejects.toThrow('401'));
  });

  describe('outbox', () => {
    let remainingEntries;

    beforeAll(async () => {
      await reconnectPhone(phone);
      await outbox.flush();
      remainingEntries = outbox.state.getState().entries;
      screen.unmount();
    });

    it('keeps only the entry that was rejected before the upgrade', () => {
      expect(remainingEntries).toMatchObject([
        { status: 'rejected', payload: { expense: { title: 'Diesel' } } },
      ]);
    });

    it('sends each message once, although the server already had the first', async () => {
      expect((await listMessages('text')).slice(4)).toMatchObject([
        { body: 'Losing signal' },
        { body: 'No signal up here' },
      ]);
    });

    it.each([
      ['reaction', 'text', 0, { reactions: [{ userId, type: 'love' }] }],
      ['edit', 'text', 1, { body: 'We leave at 9' }],
      ['deletion', 'text', 2, { deletedAt: expect.any(String) }],
      ['vote', 'poll', 0, { payload: { options: [{ voterIds: [userId] }, { voterIds: [] }] } }],
      ['tick', 'checklist', 0, { payload: { items: [{ doneBy: userId }] } }],
    ])('applies the %s to its message', async (_, kind, index, expected) => {
      expect((await listMessages(kind))[index]).toMatchObject(expected);
    });

    it('uploads each file that was not cancelled once', async () => {
      expect(await listMessages('media')).toMatchObject([
        { body: 'Our car' },
        { body: 'The pass', state: 'sent', media: { mime: 'image/jpeg' } },
        { body: 'The view', state: 'sent', media: { mime: 'video/mp4' } },
      ]);
    });

    it('applies each expense change once, although the server already had the first', async () => {
      const changes = (await listMessages('system'))
        .map(({ payload }) => payload)
        .filter(({ expenseId }) => expenseId);

      expect(changes.slice(5)).toMatchObject([
        { type: 'expenseAdded', title: 'Souvenirs', amountMinor: 6200 },
        { type: 'expenseAdded', title: 'Dinner', amountMinor: 3000 },
        { type: 'expenseUpdated', title: 'Groceries', amountMinor: 6000 },
        { type: 'expenseDeleted', title: 'Tolls' },
        { type: 'expenseRestored', title: 'Tolls' },
        { type: 'expenseDeleted', title: 'Parking' },
      ]);
    });

    it('counts the expense changes in the balances', async () => {
      const { balances } = await fetchBody(`${eventPath}/balances`);

      expect(balances).toContainEqual(expect.objectContaining({ userId, amountMinor: 8600 }));
    });

    it('uploads the receipt of an expense', async () => {
      const { items } = await fetchBody(`${eventPath}/expenses`);
      const { receiptKey } = items.find(({ title }) => title === 'Dinner');

      await expect(fetchBody(`/media/${receiptKey}`)).resolves.toBeTruthy();
    });

    it('switches location sharing on', async () => {
      const { members } = await fetchBody(`${eventPath}/locations`);

      expect(members).toContainEqual(expect.objectContaining({ userId, isSharing: true }));
    });

    it('records each ping once', async () => {
      const { items } = await fetchBody(`${eventPath}/pings`);

      expect(items.filter((ping) => ping.userId === userId)).toMatchObject([
        { lat: 47 },
        { lat: 47.001 },
      ]);
    });

    it("replaces the user's resolved SOS with the new one, at its latest position", async () => {
      const { items } = await fetchBody('/sos');

      expect(items.filter((sos) => sos.userId === userId)).toMatchObject([{ lat: 47.002 }]);
    });

    it("answers another member's SOS", async () => {
      const { items } = await fetchBody('/sos');

      expect(items.find((sos) => sos.userId !== userId).responders).toMatchObject([{ userId }]);
    });

    it('moves the read marker', async () => {
      expect(await fetchBody(chatPath)).toMatchObject({ unreadCount: 0 });
    });
  });
});

// Uses the app through its screens, and writes what it stored to ../releases/<version>.
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';

import { appModules } from '@/app/modules';
import { stopRuntime } from '@/app/runtime/start-runtime';
import { getServerTimeMs } from '@/entities/location';
import { queryClient } from '@/shared/api';
import { outbox } from '@/shared/outbox';

import { version } from '../../../package.json';
import { createTestEvent, pressButton, renderApp } from '../../support';
import { buildPath, CACHED_SCREENS } from '../cached-screens';
import { createTrip } from './create-trip';
import { dumpDatabase } from './dump-database';
import {
  queueChatWrites,
  queueExpenseWrites,
  queueFailedUpload,
  queueLocationWrites,
  queueRejectedEdit,
  raiseAlerts,
} from './queue-writes';
import { createRecordingPhone } from './record-phone';

const OUTPUT_DIRECTORY = join(__dirname, '../releases', version);

function writeFixture(fileName, content) {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), content, { flag: 'wx' });
}

async function writePhoneFixture(fileName, phone, ids) {
  screen.unmount();
  await stopRuntime();
  writeFixture(fileName, JSON.stringify({ ...ids, ...(await phone.readStorage()) }));
}

function waitForQueries() {
  return waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

afterAll(() => writeFixture('database.sql', dumpDatabase()));

it('captures a phone with cached screens and unsent writes', async () => {
  const trip = await createTrip();
  const ids = { eventId: trip.event.id, chatId: trip.event.chatId };
  const phone = createRecordingPhone();
  const app = await renderApp({ user: trip.mira, device: phone.device });
  await queueRejectedEdit(app, trip);
  for (const { path, text } of CACHED_SCREENS) {
    await app.restart(buildPath(path, ids));
    await screen.findAllByText(text);
    await waitForQueries();
  }
  await queueFailedUpload(app, trip);
  await pressButton('Back');
  // This message stays unread, so that opening the chat offline queues a read marker.
  await trip.postMessage(trip.jonas, 'See you soon');
  await raiseAlerts(trip);
  await waitForQueries();

  await app.setOnline(false);
  await queueChatWrites(app, trip);
  await queueExpenseWrites(app, trip);
  await queueLocationWrites(app, trip);

  const operations = appModules.flatMap((appModule) => appModule.outboxOperations ?? []);
  const getKinds = (items) => new Set(items.map(({ kind }) => kind));
  expect(getKinds(outbox.state.getState().entries)).toEqual(getKinds(operations));
  await writePhoneFixture('signed-in-phone.json', phone, ids);
});

it('captures a phone with a slow clock that signed out offline and opened an invite', async () => {
  const { event, organiser } = await createTestEvent({ title: 'Lake weekend', memberNames: [] });
  const invite = await organiser.api.post(`/events/${event.id}/invites`, { id: randomUUID() });
  const getRealTimeMs = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() - 10 * 60_000);
  const phone = createRecordingPhone();
  const app = await renderApp({
    user: organiser,
    device: phone.device,
    path: `/events/${event.id}/map`,
  });
  await waitFor(() => expect(getServerTimeMs(0)).not.toBe(0));
  await app.restart('/profile');
  await screen.findByText('Mira');

  await app.setOnline(false);
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByText('Go places together');
  await app.restart(`/join/${invite.token}`);

  await waitFor(async () =>
    expect(JSON.stringify(await phone.readStorage())).toContain(invite.token),
  );
  await writePhoneFixture('signed-out-phone.json', phone);
});

import { randomUUID } from 'node:crypto';

import {
  createTestEvent,
  createTestUser,
  demo,
  expect,
  getDemoUser,
  getVisibleText,
  pressButton,
  test,
  type Phone,
} from '../support';
import { shareTrack } from '../support/location';

const { pastTrip } = demo.events;

async function captureState(phone: Phone, name: string, text: string | RegExp) {
  await expect(getVisibleText(phone, text).first()).toBeVisible();
  await phone.capture(name);
}

function buildPath(pointCount: number) {
  return Array.from({ length: pointCount }, (_, index) => ({
    lat: 47.44 - index * 0.0002 + 0.001 * Math.sin(index / 5),
    lng: 11.27 + index * 0.0004,
  }));
}

async function importFile(phone: Phone, content: string) {
  await pressButton(phone, 'GPX files');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await pressButton(phone, /Import a route/);
  await (
    await fileChooser
  ).setFiles({ name: 'route.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(content) });
}

test('history-past-trip', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('mira'), path: `/events/${pastTrip.id}` });
  await captureState(phone, 'history-event', 'Replay');

  await pressButton(phone, 'Summary');
  await captureState(phone, 'history-summary', 'Moving time');

  await pressButton(phone, 'Back');
  await pressButton(phone, 'Replay');
  const scrubber = phone.page.getByRole('slider', { name: 'Time of the trip' });
  await expect(scrubber).toBeInViewport();
  await scrubber.click({ position: { x: 140, y: 22 } });
  await captureState(phone, 'history-replay', 'Everyone');

  await phone.page.getByRole('radio', { name: 'Jonas' }).click();
  await phone.capture('history-replay-follow');
});

test('history-gpx', async ({ openPhone }) => {
  const mira = await createTestUser('Mira');
  const event = await createTestEvent(mira, { type: 'trek' });
  const phone = await openPhone({ user: mira, path: `/events/${event.id}/map` });
  await importFile(phone, '<kml/>');
  await captureState(phone, 'history-import-error', /isn’t a GPX file/);

  const attributes = buildPath(90).map(({ lat, lng }) => `lat="${lat}" lon="${lng}"`);
  const waypoints = [0, 40, 89].map((index) => `<wpt ${attributes[index]}/>`).join('');
  const routePoints = attributes.map((text) => `<rtept ${text}/>`).join('');
  await importFile(
    phone,
    `<gpx>${waypoints}<rte><name>Ridge path</name>${routePoints}</rte></gpx>`,
  );
  await captureState(phone, 'history-imported-route', 'Route imported');

  await pressButton(phone, 'GPX files');
  await captureState(phone, 'history-gpx-menu', 'Ridge path');
});

test('history-other-states', async ({ createPhone }) => {
  const mira = await createTestUser('Mira');
  const event = await createTestEvent(mira, { type: 'workshop', title: 'Pottery Saturdays' });
  const phone = await createPhone({ user: mira });
  const restore = await phone.failRequests('GET /events/*/replay');
  const releaseReplay = await phone.holdRequests('GET /events/*/replay');
  await phone.openApp(`/events/${event.id}/replay`);
  await captureState(phone, 'history-replay-loading', 'Replay');

  await releaseReplay();
  await captureState(phone, 'history-replay-error', 'Retry');

  await restore();
  await pressButton(phone, 'Retry');
  await captureState(phone, 'history-replay-empty', 'Nothing to replay');

  const restoreSummary = await phone.failRequests('GET /events/*/summary');
  const releaseSummary = await phone.holdRequests('GET /events/*/summary');
  await pressButton(phone, 'See the summary');
  await captureState(phone, 'history-summary-loading', 'Summary');

  await releaseSummary();
  await captureState(phone, 'history-summary-error', 'Retry');

  await restoreSummary();
  await pressButton(phone, 'Retry');
  await expect(getVisibleText(phone, 'Days')).toBeVisible();
  await phone.goOffline();
  await captureState(phone, 'history-summary-empty-offline', /^You’re offline/);
});

test('history-extremes', async ({ openPhone }) => {
  const names = [
    'Maximiliane von Hohenberg-Wittgenstein',
    'Jo',
    'Priya',
    'Leo',
    'Noor',
    'Sofia',
    'Ana',
  ];
  const users = await Promise.all(names.map((name) => createTestUser(name)));
  const [organiser, ...members] = users;
  const title = 'The very long annual family reunion across the Karwendel with all of the cousins';
  const event = await createTestEvent(organiser, { members, title });
  for (const [index, user] of users.entries())
    await shareTrack(user, event.id, buildPath(200 - index * 20));
  for (const currency of ['EUR', 'IDR']) {
    const amountMinor = 987_654_321;
    await organiser.api.post(`/events/${event.id}/expenses`, {
      id: randomUUID(),
      title: 'Huts',
      payerId: organiser.id,
      amountMinor,
      currency,
      splitMode: 'exact',
      splits: [{ userId: organiser.id, amountMinor }],
      date: '2027-07-03',
    });
  }
  const phone = await openPhone({ user: organiser, path: `/events/${event.id}/summary` });
  await captureState(phone, 'history-summary-extremes', 'Moving time');
});

test('history-picture', async ({ openPhone }) => {
  const phone = await openPhone({
    user: getDemoUser('mira'),
    path: `/events/${pastTrip.id}/summary`,
  });
  // The preview draws the picture on the main thread.
  phone.page.setDefaultTimeout(60_000);
  const download = phone.page.waitForEvent('download');
  await pressButton(phone, 'Share as a picture');
  await (await download).saveAs('screenshots/history-picture.png');
});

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
import {
  buildGeolocationOptions,
  completeSosHold,
  raiseTestSos,
  shareTrack,
  toggleSharing,
} from '../support/location';

const { roadTrip, pastTrip, extremes } = demo.events;
const ON_THE_TRAIL = buildGeolocationOptions(47.4312, 11.2868);

async function captureMap(phone: Phone, name: string, text: string | RegExp) {
  await expect(getVisibleText(phone, text).first()).toBeVisible();
  await phone.capture(name);
}

function buildWalk(pointCount: number, overrides = {}) {
  return Array.from({ length: pointCount }, (_, index) => ({
    lat: 47.44 - index * 0.00015 + 0.0006 * Math.sin(index / 4),
    lng: 11.2655 + index * 0.00033,
    altitudeM: 920 + index * 6,
    speed: 1.1,
    ...overrides,
  }));
}

async function createTrek() {
  const [mira, ...members] = await Promise.all(
    ['Mira', 'Jonas', 'Priya', 'Leo'].map((name) => createTestUser(name)),
  );
  const [jonas, priya, leo] = members;
  const meetup = { label: 'Mittenwald station', lat: 47.44, lng: 11.2655 };
  const event = await createTestEvent(mira, {
    members,
    meetup,
    type: 'trek',
    title: 'Karwendel hut to hut',
  });
  await shareTrack(jonas, event.id, buildWalk(85, { batteryLevel: 0.64 }));
  await shareTrack(
    priya,
    event.id,
    buildWalk(38, { batteryLevel: 0.14, isStationary: true }),
    480_000,
  );
  return { event, mira, jonas, priya, leo, path: `/events/${event.id}/map` };
}

/** The demo pings age during a screenshot run, until their members show as "No signal". */
async function repeatDemoPings() {
  for (const { id, api } of [getDemoUser('jonas'), getDemoUser('leo')]) {
    const { members, serverTime } = await api.get(`/events/${roadTrip.id}/locations`);
    const { position } = members.find(({ userId }) => userId === id);
    await api.post(`/events/${roadTrip.id}/pings`, { pings: [{ ...position, at: serverTime }] });
  }
}

test('location-road-trip', async ({ openPhone }) => {
  await repeatDemoPings();
  const phone = await openPhone({
    user: getDemoUser('mira'),
    path: `/events/${roadTrip.id}/map`,
    reducedMotion: 'reduce',
    ...buildGeolocationOptions(47.83, 12.05),
  });
  // Software WebGL renders the relief slowly.
  phone.page.setDefaultTimeout(60_000);
  await captureMap(phone, 'location-map-not-sharing', /^No signal/);

  await toggleSharing(phone);
  await captureMap(phone, 'location-map', /^Moving · \d+ km/);

  await pressButton(phone, /Jonas.*Moving/);
  await captureMap(phone, 'location-map-follow', 'Open in Maps');

  await phone.openApp('/');
  await captureMap(phone, 'location-bar', 'Stop');
  await pressButton(phone, 'Stop sharing your location');
});

test('location-trek', async ({ openPhone }) => {
  const { mira, path } = await createTrek();
  const phone = await openPhone({ user: mira, path });
  await captureMap(phone, 'location-map-walk', /^Resting/);

  await toggleSharing(phone);
  await captureMap(phone, 'location-map-denied', 'Open Settings');
});

test('location-sos-sender', async ({ openPhone }) => {
  const { mira, jonas, path } = await createTrek();
  const phone = await openPhone({ user: mira, path, ...ON_THE_TRAIL });
  await expect(getVisibleText(phone, /^Resting/)).toBeVisible();
  await phone.goOffline();
  await captureMap(phone, 'location-map-offline', /^You’re offline/);

  await completeSosHold(phone);
  await captureMap(phone, 'sos-unsent', 'Not sent yet');

  await phone.goOnline();
  await expect(getVisibleText(phone, 'Your group is alerted')).toBeVisible();
  await jonas.api.put(`/sos/${(await jonas.api.get('/sos')).items[0].id}/response`);
  await captureMap(phone, 'sos-sent', 'Jonas is on the way');
});

test('location-sos-recipient', async ({ openPhone }) => {
  const { event, mira, leo } = await createTrek();
  const phone = await openPhone({ user: mira, ...ON_THE_TRAIL });
  await raiseTestSos(leo, event.id, { lat: 47.4312, lng: 11.2992, accuracyM: 20 });
  await captureMap(phone, 'sos-alert', 'Mark as resolved');

  await pressButton(phone, 'On my way');
  await expect(getVisibleText(phone, 'You’re on the way')).toBeVisible();
  await pressButton(phone, 'Show on map');
  await captureMap(phone, 'sos-map', 'Show the SOS');
});

test('location-sos-extremes', async ({ openPhone }) => {
  const [mira, sender] = await Promise.all(
    ['Mira', 'Maximiliane von Hohenberg-Wittgenstein'].map((name) => createTestUser(name)),
  );
  const title = 'The very long annual family reunion across the Karwendel with all of the cousins';
  const event = await createTestEvent(sender, { members: [mira], title });
  await raiseTestSos(sender, event.id);
  const phone = await openPhone({ user: mira });
  await expect(getVisibleText(phone, 'No position yet')).toBeVisible();
  await phone.goOffline();

  await pressButton(phone, 'On my way');
  await captureMap(phone, 'sos-alert-extremes-offline', 'Your answer isn’t sent yet');
});

test('location-chat', async ({ openPhone }) => {
  const { event, mira, jonas, priya } = await createTrek();
  const postLocation = (user, payload) =>
    user.api.post(`/chats/${event.chatId}/messages`, {
      id: randomUUID(),
      kind: 'location',
      body: '',
      payload,
    });
  await postLocation(priya, { lat: null, lng: null, isLive: true });
  await postLocation(mira, { lat: 47.44, lng: 11.2655, isLive: false });
  await postLocation(jonas, { lat: null, lng: null, isLive: true });
  await priya.api.put(`/events/${event.id}/location-sharing`, {
    isSharing: false,
    mode: 'walk',
    at: new Date().toISOString(),
  });
  const phone = await openPhone({ user: mira, path: `/chats/${event.chatId}` });
  await captureMap(phone, 'location-chat', /^Sharing ended/);

  await pressButton(phone, 'Add to chat');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Location' }).click();
  await captureMap(phone, 'location-chat-sheet', 'Share live location');
});

test('location-other-states', async ({ createPhone }) => {
  const phone = await createPhone({ user: getDemoUser('leo') });
  const restore = await phone.failRequests('GET /events/*/locations');
  const release = await phone.holdRequests('GET /events/*/locations');
  await phone.openApp(`/events/${extremes.id}/map`);
  await captureMap(phone, 'location-map-loading', 'Share your location');

  await release();
  await captureMap(phone, 'location-map-error', 'Retry');

  await restore();
  await pressButton(phone, 'Retry');
  await captureMap(phone, 'location-map-extremes', 'Not sharing');

  await phone.openApp(`/events/${pastTrip.id}/map`);
  await captureMap(phone, 'location-map-ended', 'This trip has ended');
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import { getGetEventLocationsQueryKey, queryClient } from '@/shared/api';
import { navigationRef } from '@/shared/navigation';
import { createTestEvent, pressButton, renderApp } from '@test/support';
import { renderLiveMap, sendTestPing } from '@test/support/test-location';
import { createPastTrip } from '@test/support/test-past-trip';

it("acceptance 10: without permission, sharing shows the prompt and keeps the others' pins", async () => {
  const { device } = await renderLiveMap(({ device, jonas, event }) => {
    device.location.access = 'denied';
    return sendTestPing(jonas, event);
  });
  expect(screen.queryByText('Enable location to share')).not.toBeOnTheScreen();

  fireEvent.press(screen.getByRole('switch', { name: 'Share your location' }));

  expect(
    await screen.findByRole('heading', { name: 'Enable location to share' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByLabelText('Jonas on the map')).toBeOnTheScreen();
  expect(device.location.request).toBeNull();
});

it('follows a member and opens their position in the maps app', async () => {
  Linking.openURL.mockResolvedValue(undefined);
  const { device, jonas, event } = await renderLiveMap(({ jonas, event }) =>
    sendTestPing(jonas, event, { ageS: 15, batteryLevel: 0.64 }),
  );
  fireEvent.press(await screen.findByText('Moving · 32 km east · now'));
  expect(screen.getByText('64%')).toBeOnTheScreen();

  await sendTestPing(jonas, event, { lng: 12.005 });
  await waitFor(() => expect(device.map.getTargetViewport().center.lng).toBe(12.005));
  await pressButton('Open in Maps');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=48.137400,12.005000&q=Jonas',
      android: 'geo:48.137400,12.005000?q=48.137400,12.005000(Jonas)',
    }),
  );
});

it("rebuilds only the sender's trail for a new ping", async () => {
  const { device, jonas, priya, event } = await renderLiveMap(async ({ jonas, priya, event }) => {
    for (const user of [jonas, priya]) {
      await sendTestPing(user, event, { ageS: 30 });
      await sendTestPing(user, event, { ageS: 15, lng: 12.005 });
    }
  });
  const getGeometry = (user) =>
    device.map.listLines().find(({ id }) => id.endsWith(user.id))?.geometry;
  await waitFor(() => expect(getGeometry(priya)).toBeDefined());
  const otherGeometry = getGeometry(priya);

  await sendTestPing(jonas, event, { lat: 48.14, lng: 12.01 });

  await waitFor(() =>
    expect(getGeometry(jonas).coordinates).toEqual([
      [
        [12, 48.1374],
        [12.005, 48.1374],
        [12.01, 48.14],
      ],
    ]),
  );
  expect(getGeometry(priya)).toBe(otherGeometry);
});

it('shows the last known pins after a restart without a connection', async () => {
  const app = await renderLiveMap(({ jonas, event }) => sendTestPing(jonas, event, { ageS: 725 }));
  await app.setOnline(false);

  await app.restart();

  expect(await screen.findByText('No signal · last seen 12 min ago')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Jonas on the map')).toBeOnTheScreen();
});

it("shows a live trip's last positions offline although the map was never opened", async () => {
  const {
    event,
    organiser,
    members: [jonas],
  } = await createTestEvent();
  const app = await renderApp({ user: organiser });
  await screen.findByText(event.title);
  await sendTestPing(jonas, event, { ageS: 725 });
  await waitFor(() => {
    const { members } = queryClient.getQueryData(getGetEventLocationsQueryKey(event.id));
    expect(members).toMatchObject([{ position: { lng: 12 } }]);
    expect(queryClient.isFetching()).toBe(0);
  });
  await app.setOnline(false);

  await app.restart(`/events/${event.id}/map`);

  expect(await screen.findByLabelText('Jonas on the map')).toBeOnTheScreen();
});

it("draws the user's own path while it waits for a connection", async () => {
  const { device, setOnline } = await renderLiveMap();
  await setOnline(false);
  fireEvent.press(screen.getByRole('switch', { name: 'Share your location' }));
  await waitFor(() => expect(device.location.request).not.toBeNull());

  await device.location.emitPosition({ lat: 47, lng: 11 });
  await device.location.emitPosition({ lat: 47.001, lng: 11, timestampMs: Date.now() + 15_000 });

  await waitFor(() =>
    expect(device.map.listLines().map(({ geometry }) => geometry.coordinates)).toEqual([
      [
        [
          [11, 47],
          [11, 47.001],
        ],
      ],
    ]),
  );
});

it("lists a member who needs help after the trip's end", async () => {
  const { event, mira, jonas } = await createPastTrip();
  await jonas.api.post(`/events/${event.id}/sos`, {
    id: randomUUID(),
    at: new Date().toISOString(),
    lat: 48.1374,
    lng: 12,
  });

  await renderApp({ user: mira, path: `/events/${event.id}/map` });
  await pressButton('Show on map');

  expect(await screen.findByText('Needs help · 32 km east')).toBeOnTheScreen();
});

it('leads an organiser who is alone to the invite', async () => {
  const { event, organiser } = await createTestEvent({ memberNames: [] });
  await renderApp({ user: organiser, path: `/events/${event.id}/map` });

  await pressButton('Invite people');

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Invite'));
});

it("deletes the user's own trail after a confirmation", async () => {
  const { mira, event } = await renderLiveMap(({ mira, event }) => sendTestPing(mira, event));

  await pressButton('Delete my trail');
  await pressButton('Delete');

  await screen.findByText('Your trail is deleted');
  expect(await mira.api.get(`/events/${event.id}/trails`)).toEqual({ trails: [] });
});

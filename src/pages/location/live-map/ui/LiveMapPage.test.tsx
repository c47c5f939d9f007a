import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { pressButton } from '@test/support';
import { renderLiveMap, sendTestPing } from '@test/support/test-location';

it("acceptance 10: without permission, sharing shows the prompt and keeps the others' pins", async () => {
  const { device } = await renderLiveMap(({ device, jonas, event }) => {
    device.location.access = 'denied';
    return sendTestPing(jonas, event);
  });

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

it("deletes the user's own trail after a confirmation", async () => {
  const { mira, event } = await renderLiveMap(({ mira, event }) => sendTestPing(mira, event));

  await pressButton('Delete my trail');
  await pressButton('Delete');

  await screen.findByText('Your trail is deleted');
  expect(await mira.api.get(`/events/${event.id}/trails`)).toEqual({ trails: [] });
});

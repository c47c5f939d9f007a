import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { stopRuntime } from '@/app/runtime/start-runtime';
import { signOut } from '@/features/manage-session';
import { pressButton } from '@test/support';
import { renderLiveMap } from '@test/support/test-location';

async function startTestSharing(arrange) {
  const trip = await renderLiveMap(arrange);
  const { location } = trip.device;
  fireEvent.press(screen.getByRole('switch'));
  await waitFor(() => expect(location.request).toEqual({ activity: 'drive', intervalMs: 15_000 }));

  const getServerState = async () =>
    (await trip.jonas.api.get(`/events/${trip.event.id}/locations`)).members[0];
  const waitForServerState = (expectedState) =>
    waitFor(async () => expect(await getServerState()).toMatchObject(expectedState), {
      interval: 200,
    });
  await waitForServerState({ isSharing: true });
  return { ...trip, location, getServerState, waitForServerState };
}

beforeEach(() => {
  AppState.currentState = 'active';
});

it('applies the mode and a low battery to the GPS request', async () => {
  const { location, waitForServerState } = await startTestSharing();

  fireEvent.press(screen.getByRole('radio', { name: 'Walk' }));
  await waitFor(() => expect(location.request.intervalMs).toBe(30_000));
  location.batteryLevel = 0.1;
  await location.emitPosition();

  expect(location.request).toEqual({ activity: 'walk', intervalMs: 60_000 });
  await waitForServerState({ position: { lat: 48.1374, mode: 'walk', batteryLevel: 0.1 } });
});

it('uploads a ping from the background task with no UI and no runtime', async () => {
  const { location, getServerState } = await startTestSharing();
  screen.unmount();
  await stopRuntime();
  AppState.currentState = 'background';

  await location.emitPosition({ lat: 47.5 });

  expect((await getServerState()).position.lat).toBe(47.5);
});

it('resumes after a restart, and stops with one tap from another screen', async () => {
  const { location, restart, waitForServerState } = await startTestSharing();
  location.request = null;
  await restart('/');
  await waitFor(() => expect(location.request).not.toBeNull());

  await pressButton('Stop sharing your location');

  await waitForServerState({ isSharing: false });
  expect(location.request).toBeNull();
});

it('uploads the pings of an offline period that ended before the reconnect, without a pin', async () => {
  const { location, setOnline, jonas, event, waitForServerState } = await startTestSharing();
  await setOnline(false);
  await location.emitPosition();
  fireEvent.press(screen.getByRole('switch'));
  await waitFor(() => expect(location.request).toBeNull());

  await setOnline(true);

  await waitFor(async () =>
    expect((await jonas.api.get(`/events/${event.id}/trails`)).trails).toHaveLength(1),
  );
  await waitForServerState({ isSharing: false, position: null, lastPingAt: null });
});

it.each([
  [
    'the event is ended early',
    ({ mira, event }) => mira.api.patch(`/events/${event.id}`, { status: 'ended' }),
  ],
  ['the user signs out', () => signOut()],
])('stops the GPS when %s', async (_, endSharing) => {
  const trip = await startTestSharing();

  await endSharing(trip);

  await waitFor(() => expect(trip.location.request).toBeNull());
});

it('warns when the phone reports only an approximate position', async () => {
  const { location } = await startTestSharing();

  await location.emitPosition({ accuracyM: 3000 });

  expect(await screen.findByText(/^Your position is only approximate/)).toBeOnTheScreen();
});

it('explains background access before the system asks for it', async () => {
  const { location } = await startTestSharing(({ device }) => {
    device.location.access = 'foreground';
  });
  await screen.findByText(Platform.select({ ios: /Always Allow/, android: /Allow all the time/ }));
  expect(location.requestBackgroundAccess).not.toHaveBeenCalled();

  await pressButton('Continue');

  await waitFor(() => expect(location.requestBackgroundAccess).toHaveBeenCalled());
});

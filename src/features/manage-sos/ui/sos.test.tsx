import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { AppState, Linking, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { stopRuntime } from '@/app/runtime/start-runtime';
import { formatRecentTime } from '@/entities/location';
import { sendMediaOperation } from '@/features/chat-media';
import { pingOperation, sharingOperation } from '@/features/share-location';
import { outbox } from '@/shared/outbox';
import { createTestEvent, listPushes, pressButton, renderApp } from '@test/support';
import { renderLiveMap, sendTestPing } from '@test/support/test-location';

const HOUR_MS = 3_600_000;

const holdSosButton = () => fireGestureHandler(getByGestureTestId('sos-hold'));
const listSosPushes = async (user) =>
  (await listPushes(user)).filter(({ data }) => data.type === 'sos');
const listOpenSos = async (user) => (await user.api.get('/sos')).items;

async function raiseOfflineSos(arrange) {
  const trip = await renderLiveMap(arrange);
  await trip.setOnline(false);
  holdSosButton();
  await screen.findByText('Not sent yet');
  return trip;
}

beforeEach(() => {
  AppState.currentState = 'active';
});

it('acceptance 11: an offline SOS is queued, sent on reconnect and pushed to the others', async () => {
  const { jonas, priya, setOnline } = await raiseOfflineSos();
  expect(await listOpenSos(jonas)).toEqual([]);

  await setOnline(true);

  await screen.findByText('Your group is alerted');
  await waitFor(async () =>
    expect(await listSosPushes(jonas)).toMatchObject([{ title: 'SOS: Mira needs help' }]),
  );
  expect(await listSosPushes(priya)).toHaveLength(1);
});

it('is sent by the background task, which runs until then although sharing is off', async () => {
  const { jonas, event, device } = await raiseOfflineSos();
  screen.unmount();
  await stopRuntime();
  await waitFor(() => expect(device.location.request).toMatchObject({ activity: 'sos' }));
  device.network.isOnline = true;
  AppState.currentState = 'background';

  await device.location.emitPosition();

  expect(await listOpenSos(jonas)).toHaveLength(1);
  expect((await jonas.api.get(`/events/${event.id}/locations`)).members).toEqual([]);
  expect(device.location.request).toBeNull();
});

it('is sent from the background when the connection returns without a network event', async () => {
  const { jonas, device } = await raiseOfflineSos();
  await waitFor(() => expect(device.location.request).toMatchObject({ activity: 'sos' }));
  AppState.currentState = 'background';
  device.network.isOnline = true;

  await device.location.emitPosition();

  expect(await listOpenSos(jonas)).toHaveLength(1);
});

it('offers a call and a text with the coordinates while it is not sent', async () => {
  Linking.openURL.mockResolvedValue(undefined);
  await raiseOfflineSos();

  await pressButton('Call emergency services');
  await pressButton('Text my coordinates');

  expect(Linking.openURL.mock.calls.map(([url]) => decodeURIComponent(url))).toEqual([
    'tel:112',
    expect.stringMatching(
      `^sms:[${Platform.select({ ios: '&', android: '?' })}]body=SOS.*48.13740, 11.57550$`,
    ),
  ]);
});

it('shows the current coordinates to a sender who has walked on', async () => {
  const { device, restart } = await raiseOfflineSos();
  device.location.position = { ...device.location.position, lat: 48.14, timestampMs: Date.now() };

  await restart('/');
  await pressButton('SOS · Not sent yet');

  expect(await screen.findByText('48.14000, 11.57550')).toBeOnTheScreen();
});

it('sends one alert with the original time when the app is reopened online 3 hours later', async () => {
  const { jonas, device, setOnline, restart } = await renderLiveMap();
  await setOnline(false);
  const raisedAtMs = Date.now() - 3 * HOUR_MS;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(raisedAtMs);
  holdSosButton();
  clock.mockRestore();
  await screen.findByText('Not sent yet');

  await restart('/');
  device.network.setOnline(true);

  await screen.findByText('SOS · Your group is alerted');
  expect(await listOpenSos(jonas)).toMatchObject([{ at: new Date(raisedAtMs).toISOString() }]);
});

it('is sent without a position when location access is denied', async () => {
  const { jonas } = await renderLiveMap(({ device }) => {
    device.location.access = 'denied';
  });

  holdSosButton();

  await screen.findByText('Your group is alerted');
  expect(await listOpenSos(jonas)).toMatchObject([{ lat: null, lng: null }]);
});

it('is sent with the last known position and its age while the GPS has no fix', async () => {
  const positionAt = new Date(Date.now() - 2.5 * HOUR_MS);
  const { jonas } = await renderLiveMap(({ device: { location } }) => {
    location.position.timestampMs = positionAt.getTime();
    location.getCurrentPosition.mockReturnValue(new Promise(() => {}));
  });

  holdSosButton();

  await screen.findByText('Your group is alerted');
  expect(screen.getByText(/^Position from 2 h ago/)).toBeOnTheScreen();
  expect(await listOpenSos(jonas)).toMatchObject([
    { lat: 48.1374, positionAt: positionAt.toISOString() },
  ]);
});

it('is raised by the screen-reader action after a confirmation', async () => {
  await renderLiveMap();

  fireEvent(screen.getByRole('button', { name: 'Send an SOS' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await pressButton('Send SOS');

  expect(await screen.findByText('Your group is alerted')).toBeOnTheScreen();
});

it('goes before a video and 2,000 pings, of which the newest goes first', async () => {
  const { event, setOnline } = await renderLiveMap();
  await setOnline(false);
  const eventId = event.id;
  const startMs = Date.now() - 10 * HOUR_MS;
  const getInstant = (index) => new Date(startMs + index * 15_000).toISOString();
  const requests = [];
  const sendVideo = jest
    .spyOn(sendMediaOperation, 'send')
    .mockImplementation(async () => void requests.push({ url: 'video' }));
  await outbox.enqueue(sendMediaOperation, { chatId: event.chatId });
  await outbox.enqueue(sharingOperation, {
    eventId,
    input: { isSharing: true, mode: 'drive', at: getInstant(0) },
  });
  for (let index = 1; index <= 2000; index += 1) {
    await outbox.enqueue(pingOperation, {
      eventId,
      ping: { lat: 47, lng: index / 1000, accuracyM: 8, mode: 'drive', at: getInstant(index) },
    });
  }
  holdSosButton();
  await screen.findByText('Not sent yet');
  const interceptorId = axios.interceptors.request.use((request) => {
    if (request.method === 'post') requests.push({ url: request.url, pings: request.data?.pings });
    return request;
  });

  await setOnline(true);
  await outbox.flush();

  axios.interceptors.request.eject(interceptorId);
  sendVideo.mockRestore();
  const batches = requests.flatMap(({ pings }) => (pings ? [pings] : []));
  expect(requests[0].url).toBe(`/events/${eventId}/sos`);
  expect(requests).toContainEqual({ url: 'video' });
  expect(batches[0]).toMatchObject([{ at: getInstant(2000) }]);
  expect(batches.flat()).toHaveLength(2000);
});

it('alerts a recipient on any screen with the time at which it was raised, and takes an answer', async () => {
  const { event, organiser, members } = await createTestEvent();
  await renderApp({ user: members[0] });
  await screen.findByText('Alps road trip');
  const at = new Date(Date.now() - 3 * HOUR_MS).toISOString();

  await organiser.api.post(`/events/${event.id}/sos`, { id: randomUUID(), at });
  await pressButton('On my way');

  await screen.findByText('You’re on the way');
  expect(screen.getByText('Mira needs help')).toBeOnTheScreen();
  expect(screen.getByText(`Raised ${formatRecentTime(at)} · Alps road trip`)).toBeOnTheScreen();
  expect(screen.queryByText('Mark as resolved')).not.toBeOnTheScreen();
});

it("shows a recipient the distance and direction to the sender's newest position", async () => {
  const { event, organiser, members } = await createTestEvent();
  await renderApp({ user: members[0] });
  const at = new Date(Date.now() - HOUR_MS).toISOString();
  await organiser.api.post(`/events/${event.id}/sos`, {
    id: randomUUID(),
    at,
    lat: 48.1474,
    lng: 11.5755,
  });
  await screen.findByText('1.1 km north');

  await sendTestPing(organiser, event, { lat: 48.1354, lng: 11.5755 });

  expect(await screen.findByText('220 m south')).toBeOnTheScreen();
});

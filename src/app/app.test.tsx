import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

import { readMarkerOperation } from '@/entities/message';
import { outbox } from '@/shared/outbox';
import { createTestEvent, createTestUser, renderApp } from '@test/support';

beforeEach(() => focusManager.setFocused(true));

it('shows the cached events after a restart without a connection', async () => {
  const { organiser } = await createTestEvent({ title: 'Alps road trip' });
  const app = await renderApp({ user: organiser });
  await screen.findByText('Alps road trip');

  await app.setOnline(false);
  await app.restart();

  expect(await screen.findByText('Alps road trip')).toBeOnTheScreen();
});

it('refetches a change that it missed while offline', async () => {
  const { event, organiser, members } = await createTestEvent({ title: 'Alps road trip' });
  const app = await renderApp({ user: members[0] });
  await screen.findByText('Alps road trip');
  await app.setOnline(false);
  await organiser.api.patch(`/events/${event.id}`, { title: 'Dolomites road trip' });

  await app.setOnline(true);

  expect(await screen.findByText('Dolomites road trip')).toBeOnTheScreen();
});

it('stores the owner id of a session that the keychain kept through a reinstall', async () => {
  const user = await createTestUser('Mira');
  const app = await renderApp({ user });
  await AsyncStorage.clear();

  await app.restart();

  expect(await AsyncStorage.getItem('ownerId')).toBe(user.id);
});

it('keeps the outbox of a session without a stored owner id', async () => {
  const app = await renderApp({ user: await createTestUser('Mira') });
  await app.setOnline(false);
  await outbox.enqueue(readMarkerOperation, { chatId: 'chat-1', sequence: 3 });
  await AsyncStorage.removeItem('ownerId');

  await app.restart();

  expect(outbox.listEntries(readMarkerOperation)).toMatchObject([{ payload: { sequence: 3 } }]);
});

it('flushes the outbox when the app leaves the foreground', async () => {
  await renderApp({ user: await createTestUser('Mira') });
  const flush = jest.spyOn(outbox, 'flush');

  act(() => focusManager.setFocused(false));

  expect(flush).toHaveBeenCalled();
});

it('records a return to the foreground while the UI is unmounted', async () => {
  AppState.addEventListener.mockImplementation((type, listener) =>
    DeviceEventEmitter.addListener(type, listener),
  );
  await renderApp({ user: await createTestUser('Mira') });
  act(() => DeviceEventEmitter.emit('change', 'background'));
  screen.unmount();

  DeviceEventEmitter.emit('change', 'active');

  expect(focusManager.isFocused()).toBe(true);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createTestEvent, createTestUser, renderApp } from '@test/support';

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

import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestEvent, createTestUser, pressButton, renderApp } from '@test/support';
import { createEmailAddress, signInByEmail } from '@test/support/sign-in-steps';

async function readStorageAsText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

function waitForRevocation(user) {
  return waitFor(() => expect(user.api.get('/me')).rejects.toThrow('not_signed_in'));
}

/** Leaves the app offline, with "Running late" in the outbox and the event in the stored cache. */
async function renderAppWithUnsentMessage() {
  const { event, organiser, members } = await createTestEvent({ title: 'Alps road trip' });
  const app = await renderApp({ user: members[0], path: `/chats/${event.chatId}` });
  const messageInput = await screen.findByLabelText('Message');
  await waitFor(async () => expect(await readStorageAsText()).toContain('Alps road trip'));
  await app.setOnline(false);
  fireEvent.changeText(messageInput, 'Running late');
  await pressButton('Send');
  await screen.findByText(/Running late/);

  async function listMessageBodies() {
    const { items } = await organiser.api.get(`/chats/${event.chatId}/messages`);
    return items.filter(({ kind }) => kind === 'text').map(({ body }) => body);
  }
  return { app, user: members[0], listMessageBodies };
}

describe('sign-in', () => {
  it('stores the profile for reading offline', async () => {
    const { email } = await createTestUser('Mira');
    const app = await renderApp();
    await signInByEmail(email);
    await waitFor(async () => expect(await readStorageAsText()).toContain(email));

    await app.setOnline(false);
    await app.restart('/profile');

    expect(await screen.findByRole('heading', { name: 'Mira' })).toBeOnTheScreen();
  });

  it('opens an invite that arrived before a restart, sign-in and profile setup', async () => {
    const { event, organiser } = await createTestEvent({ title: 'Alps road trip' });
    const invite = await organiser.api.post(`/events/${event.id}/invites`, { id: randomUUID() });
    const app = await renderApp({ path: `/join/${invite.token}` });
    await screen.findByRole('button', { name: 'Continue with phone' });
    await app.restart(null);

    await signInByEmail(createEmailAddress());
    fireEvent.changeText(await screen.findByLabelText('Display name'), 'Leo');
    await pressButton('Save and continue');

    expect(await screen.findByRole('button', { name: /^Join/ })).toBeOnTheScreen();
    expect(screen.getByText('Alps road trip')).toBeOnTheScreen();
  });
});

describe('a revoked session', () => {
  it('keeps the outbox for the same user', async () => {
    const { app, user, listMessageBodies } = await renderAppWithUnsentMessage();
    await user.api.post('/auth/sign-out');
    await app.setOnline(true);
    await screen.findByText(/Sign in again to send your unsent item/);

    await signInByEmail(user.email);

    await waitFor(async () => expect(await listMessageBodies()).toEqual(['Running late']));
  });

  it('clears the cache and the outbox for a different user', async () => {
    const otherUser = await createTestUser('Noor');
    const { app, user } = await renderAppWithUnsentMessage();
    await user.api.post('/auth/sign-out');
    await app.setOnline(true);

    await signInByEmail(otherUser.email);

    expect(await screen.findByText('Plan something')).toBeOnTheScreen();
    expect(await readStorageAsText()).not.toMatch(/Alps road trip|Running late/);
  });
});

describe('sign-out', () => {
  it('revokes the token and shows the sign-in form', async () => {
    const user = await createTestUser('Mira');
    await renderApp({ user, path: '/profile' });

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await screen.findByRole('button', { name: 'Continue with phone' })).toBeOnTheScreen();
    await waitForRevocation(user);
  });

  it('warns of unsent items, then clears the cache and the outbox', async () => {
    const { app } = await renderAppWithUnsentMessage();
    await app.restart('/profile');
    await pressButton('Sign out');
    await screen.findByText(/1 item hasn't been sent yet/);

    await pressButton('Discard and sign out');

    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  });

  it('works offline, and revokes the token after a restart and a reconnect', async () => {
    const user = await createTestUser('Mira');
    const app = await renderApp({ user, path: '/profile' });
    await app.setOnline(false);
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await screen.findByText('Go places together');
    await app.restart();

    await app.setOnline(true);

    await waitForRevocation(user);
  });
});

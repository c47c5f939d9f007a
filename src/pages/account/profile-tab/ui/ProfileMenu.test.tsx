import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createTestEvent,
  createTestUser,
  getSignInCode,
  pressButton,
  renderApp,
} from '@test/support';
import { createEmailAddress } from '@test/support/sign-in-steps';

async function openMenuItem(title, existingUser) {
  const user = existingUser ?? (await createTestUser('Mira'));
  const app = await renderApp({ user, path: '/profile' });
  fireEvent.press(await screen.findByText(title));
  return { app, user };
}

describe('Sign-in methods', () => {
  it('changes the email address with a code', async () => {
    const { user } = await openMenuItem('Sign-in methods');
    const email = createEmailAddress();
    await pressButton(/^Email/);
    await pressButton('Change');
    fireEvent.changeText(await screen.findByLabelText('Email address'), email);
    await pressButton('Send code');

    fireEvent.changeText(await screen.findByLabelText('6-digit code'), await getSignInCode(email));

    await screen.findByText('Sign-in method saved');
    expect(await user.api.get('/me')).toMatchObject({ email });
  });

  it('adds Google', async () => {
    await openMenuItem('Sign-in methods');

    await pressButton('Add Google');

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  it('explains why the last method cannot be removed', async () => {
    await openMenuItem('Sign-in methods');
    await pressButton(/^Email/);

    await pressButton('Remove');
    await pressButton('Remove method');

    expect(await screen.findByText(/Add another way to sign in/)).toBeOnTheScreen();
  });
});

it('turns a category of notifications off', async () => {
  const { user } = await openMenuItem('Notifications');

  fireEvent.press(await screen.findByRole('switch', { name: /^Calls/ }));

  await waitFor(async () =>
    expect(await user.api.get('/me/notification-settings')).toMatchObject({ calls: false }),
  );
});

it('unblocks a person', async () => {
  const { organiser, members } = await createTestEvent();
  await organiser.api.put(`/me/blocks/${members[0].id}`);
  await openMenuItem('Blocked people', organiser);

  await pressButton('Unblock Jonas');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

it('shares the export as a JSON file', async () => {
  const { app } = await openMenuItem('Export my data');

  await waitFor(() =>
    expect(app.device.sharing.shareLocalFile).toHaveBeenCalledWith(
      expect.stringMatching(/wayfolk-data-[\d-]{10}\.json$/),
      'application/json',
    ),
  );
});

it('says that the export needs a connection', async () => {
  const app = await renderApp({ user: await createTestUser('Mira'), path: '/profile' });
  await screen.findByText('Export my data');
  await app.setOnline(false);

  fireEvent.press(screen.getByText('Export my data'));

  expect(
    await screen.findByText("You're offline. Check your connection and try again."),
  ).toBeOnTheScreen();
});

it("shows a package's licence", async () => {
  await openMenuItem('Licences and data credits');

  fireEvent.press(await screen.findByText('@gorhom/bottom-sheet'));

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

describe('Delete my account', () => {
  it("signs out and clears the phone's storage", async () => {
    await openMenuItem('Delete my account');

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('lists the events to hand over first', async () => {
    const { organiser } = await createTestEvent({ title: 'Alps road trip' });
    await openMenuItem('Delete my account', organiser);

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(await screen.findByRole('button', { name: 'Alps road trip' })).toBeOnTheScreen();
  });
});

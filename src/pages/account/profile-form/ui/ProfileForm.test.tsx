import { fireEvent, screen } from '@testing-library/react-native';

import { createTestUser, pressButton, renderApp } from '@test/support';

const MUNICH = { label: 'Munich', lat: 48.1374, lng: 11.5755 };

async function enterName(name) {
  fireEvent.changeText(await screen.findByLabelText('Display name'), name);
}

async function choosePhoto() {
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Change photo' });
}

describe('Profile Setup', () => {
  it('saves the name, photo and home city, then opens Home', async () => {
    const user = await createTestUser();
    await renderApp({ user });
    await enterName(' Mira ');
    await choosePhoto();
    await pressButton(/^Home city/);
    fireEvent.changeText(screen.getByLabelText('Search for a town or city'), 'Munich');
    await pressButton('Munich, Bavaria, Germany');

    await pressButton('Save and continue');

    expect(await screen.findByText('Plan something')).toBeOnTheScreen();
    expect(await user.api.get('/me')).toMatchObject({
      displayName: 'Mira',
      avatarUrl: expect.stringMatching(/^\/media\//),
      homeCity: 'Munich',
    });
  });

  it.each([
    ['  ', 'Enter a name, so your group knows who you are.'],
    ['a'.repeat(51), 'Keep it to 50 characters or fewer.'],
  ])('shows a field error for the name %j', async (name, expectedMessage) => {
    await renderApp({ user: await createTestUser() });
    await enterName(name);

    await pressButton('Save and continue');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps the input when the save fails', async () => {
    const app = await renderApp({ user: await createTestUser() });
    await enterName('Mira');
    await app.setOnline(false);

    await pressButton('Save and continue');

    expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Mira');
  });

  it('offers the system settings when the camera is denied', async () => {
    const { device } = await renderApp({ user: await createTestUser() });
    device.mediaPicker.requestCameraPermission.mockResolvedValue(false);
    await pressButton('Add a photo');

    await pressButton('Take a photo');
    await pressButton('Open Settings');

    expect(device.openSettings).toHaveBeenCalled();
  });

  it('returns to Sign-in for a different account', async () => {
    await renderApp({ user: await createTestUser() });
    await screen.findByLabelText('Display name');

    await pressButton('Use a different account');

    expect(await screen.findByRole('button', { name: 'Continue with phone' })).toBeOnTheScreen();
  });
});

describe('Edit Profile', () => {
  it('shows the new name on the Profile tab', async () => {
    await renderApp({ user: await createTestUser('Mira'), path: '/profile' });
    await pressButton('Edit profile');
    await enterName('Mira Sharma');

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Mira Sharma' })).toBeOnTheScreen();
  });

  it('removes the home city', async () => {
    const user = await createTestUser('Mira');
    await user.api.put('/me', { displayName: 'Mira', homePlace: MUNICH });
    await renderApp({ user, path: '/profile/edit' });
    await pressButton('Home city, Munich');
    await pressButton(/^Remove/);

    await pressButton('Save');

    await screen.findByText('Profile saved');
    expect(await user.api.get('/me')).toMatchObject({ homeCity: null, homePlace: null });
  });

  it('keeps a home city that has no coordinates', async () => {
    const user = await createTestUser('Mira');
    await user.api.put('/me', { displayName: 'Mira', homeCity: 'Pune' });
    await renderApp({ user, path: '/profile/edit' });

    await pressButton('Save');

    await screen.findByText('Profile saved');
    expect(await user.api.get('/me')).toMatchObject({ homeCity: 'Pune' });
  });

  it('removes a saved photo', async () => {
    const user = await createTestUser('Mira');
    await renderApp({ user, path: '/profile' });
    await pressButton('Edit profile');
    await choosePhoto();
    await pressButton('Save');
    await pressButton('Edit profile');
    await pressButton('Change photo');
    await pressButton('Remove photo');

    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Mira' });
    expect(await user.api.get('/me')).toMatchObject({ avatarUrl: null });
  });

  it('asks before discarding a change', async () => {
    await renderApp({ user: await createTestUser('Mira'), path: '/profile/edit' });
    await enterName('Mira Sharma');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

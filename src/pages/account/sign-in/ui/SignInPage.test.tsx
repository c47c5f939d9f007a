import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';

import { createFakeDevice, createTestEvent, pressButton, renderApp } from '@test/support';
import { createEmailAddress, submitEmail } from '@test/support/sign-in-steps';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
}));

afterEach(() => axios.request.mockRestore?.());

async function submitPhone(text) {
  fireEvent.changeText(await screen.findByLabelText('Phone number'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function openPhoneForm() {
  await renderApp();
  await pressButton('Continue with phone');
}

describe('phone', () => {
  it("reads a national number with the country of the phone's locale", async () => {
    await openPhoneForm();

    await submitPhone('07700 900101');

    expect(await screen.findByText('+44 7700 900101')).toBeOnTheScreen();
  });

  it('reads a national number with the picked country', async () => {
    await openPhoneForm();
    await pressButton(/^Country code/);
    fireEvent.changeText(screen.getByLabelText('Search countries'), 'canad');
    fireEvent.press(await screen.findByRole('radio', { name: /Canada/ }));

    await submitPhone('(416) 555-0102');

    expect(await screen.findByText('+1 416 555 0102')).toBeOnTheScreen();
  });

  it('moves the calling code of an autofilled number to the picker', async () => {
    await openPhoneForm();

    fireEvent.changeText(await screen.findByLabelText('Phone number'), '+1 (416) 555-0103');

    expect(
      await screen.findByRole('button', { name: 'Country code, Canada +1' }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('4165550103');
  });

  it.each([
    ['', 'Enter your phone number.'],
    ['0770', 'Check the number and the country code.'],
  ])('shows a field error for %j', async (text, expectedMessage) => {
    await openPhoneForm();

    await submitPhone(text);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('email', () => {
  it('shows a field error and keeps the text of an invalid address', async () => {
    await renderApp();

    await submitEmail('mira@example');

    expect(await screen.findByRole('alert')).toHaveTextContent(/like name@example.com/);
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('mira@example');
  });

  it('is the only method when the server has no SMS gateway', async () => {
    jest
      .spyOn(axios, 'request')
      .mockResolvedValueOnce({ data: { channels: ['email'], providers: [] } });

    await renderApp();

    expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
    expect(screen.queryByText('Continue with phone')).not.toBeOnTheScreen();
  });

  it('offers the code entry when the address has had 5 codes', async () => {
    const recipient = { channel: 'email', address: createEmailAddress() };
    const { device } = await renderApp();
    await Promise.all(
      Array.from({ length: 5 }, () => axios.post(`${device.apiUrl}/auth/request-code`, recipient)),
    );

    await submitEmail(recipient.address);
    await pressButton('Enter code');

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  });
});

describe('social', () => {
  it("opens Profile Setup with the provider's name", async () => {
    await renderApp();

    await pressButton('Continue with Google');

    expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Alex');
  });

  it("sends Apple's authorisation code to the server", async () => {
    const { device } = await renderApp();
    device.socialSignIn.requestIdToken.mockResolvedValue({
      idToken: '',
      authorizationCode: 'code-1',
    });
    const requestSpy = jest.spyOn(axios, 'request');

    await pressButton('Continue with Apple');

    await screen.findByRole('alert');
    expect(requestSpy.mock.lastCall[0]).toMatchObject({
      url: '/auth/social',
      data: { authorizationCode: 'code-1' },
    });
  });

  it('shows no error when the user cancels', async () => {
    const { device } = await renderApp();
    device.socialSignIn.requestIdToken.mockResolvedValue(null);

    await pressButton('Continue with Apple');

    await waitFor(() => expect(device.socialSignIn.requestIdToken).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Continue with Apple' });
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('hides a provider that the phone does not support', async () => {
    const device = createFakeDevice();
    device.socialSignIn.isSupported.mockImplementation(({ provider }) => provider === 'google');

    await renderApp({ device });

    expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Continue with Apple')).not.toBeOnTheScreen();
  });
});

describe('an invite link', () => {
  async function createInvite() {
    const { event, organiser } = await createTestEvent({ title: 'Alps road trip' });
    const invite = await organiser.api.post(`/events/${event.id}/invites`, { id: randomUUID() });
    return { event, organiser, path: `/join/${invite.token}` };
  }

  it('names the event', async () => {
    const { path } = await createInvite();

    await renderApp({ path });

    expect(await screen.findByRole('heading', { name: 'Alps road trip' })).toBeOnTheScreen();
  });

  it('says before sign-in that it has expired', async () => {
    const { event, organiser, path } = await createInvite();
    await organiser.api.patch(`/events/${event.id}`, { status: 'ended' });

    await renderApp({ path });

    expect(await screen.findByText(/its invite link no longer works/)).toBeOnTheScreen();
  });
});

describe('connection', () => {
  it('shows the offline message, then the methods after a reconnect', async () => {
    const device = createFakeDevice();
    device.network.setOnline(false);
    const app = await renderApp({ device });
    await screen.findByText(/You're offline/);

    await app.setOnline(true);

    expect(await screen.findByRole('button', { name: 'Continue with phone' })).toBeOnTheScreen();
  });

  it('stores nothing when the server is unreachable', async () => {
    const app = await renderApp();
    await screen.findByRole('button', { name: 'Continue with phone' });
    await app.setOnline(false);

    await submitEmail(createEmailAddress());

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('retries a request that timed out', async () => {
    await renderApp();
    await screen.findByRole('button', { name: 'Continue with phone' });
    jest
      .spyOn(axios, 'request')
      .mockRejectedValueOnce(new AxiosError('timeout', AxiosError.ETIMEDOUT));
    await submitEmail(createEmailAddress());

    await pressButton('Retry');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });
});

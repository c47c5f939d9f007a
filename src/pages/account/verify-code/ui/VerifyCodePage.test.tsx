import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { createTestUser, getSignInCode, renderApp } from '@test/support';
import { createEmailAddress, submitEmail } from '@test/support/sign-in-steps';

afterEach(() => Date.now.mockRestore?.());

async function openCodeEntry(address = createEmailAddress()) {
  const app = await renderApp();
  await submitEmail(address);
  await screen.findByLabelText('6-digit code');
  return { app, address, code: await getSignInCode(address) };
}

function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
}

it('opens Profile Setup for a new account on the sixth digit', async () => {
  const { code } = await openCodeEntry();

  enterCode(code);

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

it('opens Home for an account with a complete profile', async () => {
  const { email } = await createTestUser('Mira');
  const { code } = await openCodeEntry(email);

  enterCode(code);

  expect(await screen.findByText('Plan something')).toBeOnTheScreen();
});

it('keeps the token in the secure store only', async () => {
  const { app, code } = await openCodeEntry();

  enterCode(code);
  await screen.findByText('Set up your profile');

  const { token } = JSON.parse(await app.device.secureStore.getItem('session'));
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedItems)).not.toContain(token);
});

it('shows "Code not valid" and clears the input for a wrong code', async () => {
  const { code } = await openCodeEntry();

  enterCode(code === '000000' ? '000001' : '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent('Code not valid');
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('pastes the code from a copied sentence', async () => {
  const { app, code } = await openCodeEntry();
  await app.device.clipboard.writeText(`Your Wayfolk code is ${code}.`);

  fireEvent.press(screen.getByRole('button', { name: 'Paste code' }));

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

it('keeps the code for a retry when the connection is lost', async () => {
  const { app, code } = await openCodeEntry();
  await app.setOnline(false);
  enterCode(code);
  await screen.findByText(/You're offline/);
  await app.setOnline(true);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

it('shows a countdown instead of the resend button at first', async () => {
  await openCodeEntry();

  expect(screen.getByText(/^Resend in \d+ s$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resend code' })).not.toBeOnTheScreen();
});

it('sends a new code after the countdown', async () => {
  const { address } = await openCodeEntry();
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + 30_000);

  fireEvent.press(await screen.findByRole('button', { name: 'Resend code' }));
  await screen.findByText('A new code is on its way');
  enterCode(await getSignInCode(address));

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

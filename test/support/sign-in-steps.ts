import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { getSignInCode } from './test-api';

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Asks for a code on the Sign-in screen. */
export async function submitEmail(address) {
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with email' }));
  fireEvent.changeText(await screen.findByLabelText('Email address'), address);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

export async function signInByEmail(address) {
  await submitEmail(address);
  const codeInput = await screen.findByLabelText('6-digit code');
  fireEvent.changeText(codeInput, await getSignInCode(address));
}

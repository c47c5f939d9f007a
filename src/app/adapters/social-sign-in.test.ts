import { fireEvent, render, screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { nativeSocialSignInAdapters } from './social-sign-in';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
  signInAsync: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'google-token' })),
}));
jest.mock('expo-constants', () => ({
  expoConfig: { ios: { bundleIdentifier: 'app.ios' }, android: { package: 'app.android' } },
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (array) => array.fill(0),
  digestStringAsync: async () => 'challenge',
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const { socialSignIn } = nativeSocialSignInAdapters;
const clientIds = { [Platform.OS]: 'client-id' };
const requestIdToken = (provider) =>
  socialSignIn.requestIdToken({ provider, clientIds }, 'nonce-1');

function mockRedirect(query) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?state=${new URL(url).searchParams.get('state')}&${query}`,
  }));
}

it('supports a provider only with a client id for this platform', () => {
  const isSupported = socialSignIn.isSupported({
    provider: 'apple',
    clientIds: { ios: 'app.ios' },
  });

  expect(isSupported).toBe(Platform.OS === 'ios');
});

describe('Apple', () => {
  it('passes the nonce, and returns the token, the authorisation code and the name', async () => {
    signInAsync.mockResolvedValue({
      identityToken: 'apple-token',
      authorizationCode: 'apple-code',
      fullName: { givenName: 'Mira', familyName: null },
    });

    expect(await requestIdToken('apple')).toEqual({
      idToken: 'apple-token',
      authorizationCode: 'apple-code',
      name: 'Mira',
    });
    expect(signInAsync).toHaveBeenLastCalledWith({ requestedScopes: [0, 1], nonce: 'nonce-1' });
  });

  it('reports a press of the system button', () => {
    const onPress = jest.fn();
    render(createElement(socialSignIn.AppleButton, { onPress }));

    fireEvent.press(screen.root);

    expect(onPress).toHaveBeenCalledWith();
  });

  it('returns null when the user cancels', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

    expect(await requestIdToken('apple')).toBeNull();
  });
});

describe('Google', () => {
  it('opens the authorisation page with the nonce and a PKCE challenge', async () => {
    mockRedirect('code=code-1');

    await requestIdToken('google');

    const { searchParams } = new URL(openAuthSessionAsync.mock.lastCall[0]);
    expect(Object.fromEntries(searchParams)).toMatchObject({
      client_id: 'client-id',
      nonce: 'nonce-1',
      code_challenge: 'challenge',
      redirect_uri: `app.${Platform.OS}:/oauthredirect`,
    });
  });

  it('exchanges the code and the verifier for the token', async () => {
    mockRedirect('code=code-1');

    expect(await requestIdToken('google')).toEqual({ idToken: 'google-token' });
    expect(exchangeCodeAsync.mock.lastCall[0]).toMatchObject({
      code: 'code-1',
      extraParams: { code_verifier: 'A'.repeat(128) },
    });
  });

  it('returns null when the user denies access', async () => {
    mockRedirect('error=access_denied');

    expect(await requestIdToken('google')).toBeNull();
  });
});

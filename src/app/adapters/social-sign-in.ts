import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery as googleDiscovery } from 'expo-auth-session/providers/google';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { ProviderToken, SocialSignIn, SocialSignInAdapters } from '@/shared/device';

import { AppleButton } from './AppleButton';

async function requestAppleToken(nonce: string): Promise<ProviderToken | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      nonce,
    });
    if (!identityToken) throw new Error('the Apple credential has no identityToken');
    const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { idToken: identityToken, authorizationCode: authorizationCode ?? undefined, name };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** The authorisation code flow with PKCE, which needs no client secret. */
async function requestGoogleToken(clientId: string, nonce: string): Promise<ProviderToken | null> {
  const { ios, android } = Constants.expoConfig ?? {};
  const applicationId = Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package;
  const client = { clientId, redirectUri: `${applicationId}:/oauthredirect` };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });

  const result = await request.promptAsync(googleDiscovery);
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  const { idToken } = await exchangeCodeAsync(
    {
      ...client,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    googleDiscovery,
  );
  if (!idToken) throw new Error('the Google token response has no id_token');
  return { idToken };
}

const socialSignIn: SocialSignIn = {
  AppleButton,
  isSupported: ({ clientIds }) => Platform.OS in clientIds,
  async requestIdToken({ provider, clientIds }, nonce) {
    const clientId = clientIds[Platform.OS];
    if (!clientId) throw new Error(`provider ${provider} has no client id for ${Platform.OS}`);
    return provider === 'apple' ? requestAppleToken(nonce) : requestGoogleToken(clientId, nonce);
  },
};

export const nativeSocialSignInAdapters: SocialSignInAdapters = { socialSignIn };

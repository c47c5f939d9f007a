import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';

import type { ProductionConfig } from '../config.ts';
import { APPLE_ISSUER, createAppleGrantClient, type GrantClient } from './apple-grant-client.ts';

/** An OpenID Connect issuer whose ID tokens the server accepts. */
export interface IdentityProvider {
  issuers: string[];
  /** The app's client id on each platform. A token's audience must be one of them. */
  clientIds: Record<string, string>;
  getKey: JWTVerifyGetKey;
  /** Without it, the server stores no refresh token and revokes no grant. */
  grantClient?: GrantClient;
}

export type IdentityProviders = Partial<Record<'apple' | 'google', IdentityProvider>>;

function createAppleProvider(config: ProductionConfig, clientId: string): IdentityProvider {
  const { APPLE_AUTH_URL: baseUrl, APPLE_TEAM_ID: teamId } = config;
  const { APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: privateKey } = config;
  return {
    issuers: [APPLE_ISSUER],
    clientIds: { ios: clientId },
    getKey: createRemoteJWKSet(new URL('/auth/keys', baseUrl)),
    grantClient:
      teamId && keyId && privateKey
        ? createAppleGrantClient({ baseUrl, clientId, teamId, keyId, privateKey })
        : undefined,
  };
}

export function createIdentityProviders(config: ProductionConfig): IdentityProviders {
  const providers: IdentityProviders = {};
  const { APPLE_CLIENT_ID, GOOGLE_IOS_CLIENT_ID: ios, GOOGLE_ANDROID_CLIENT_ID: android } = config;
  if (APPLE_CLIENT_ID) providers.apple = createAppleProvider(config, APPLE_CLIENT_ID);
  if (ios || android) {
    providers.google = {
      issuers: ['https://accounts.google.com', 'accounts.google.com'],
      clientIds: { ...(ios && { ios }), ...(android && { android }) },
      getKey: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
    };
  }
  return providers;
}

import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';

import type { ProductionConfig } from '../config.ts';

/** An OpenID Connect issuer whose ID tokens the server accepts. */
export interface IdentityProvider {
  issuers: string[];
  /** The app's client id on each platform. A token's audience must be one of them. */
  clientIds: Record<string, string>;
  getKey: JWTVerifyGetKey;
}

export type IdentityProviders = Partial<Record<'apple' | 'google', IdentityProvider>>;

export function createIdentityProviders(config: ProductionConfig): IdentityProviders {
  const providers: IdentityProviders = {};
  const { APPLE_CLIENT_ID, GOOGLE_IOS_CLIENT_ID: ios, GOOGLE_ANDROID_CLIENT_ID: android } = config;
  if (APPLE_CLIENT_ID) {
    providers.apple = {
      issuers: ['https://appleid.apple.com'],
      clientIds: { ios: APPLE_CLIENT_ID },
      getKey: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
    };
  }
  if (ios || android) {
    providers.google = {
      issuers: ['https://accounts.google.com', 'accounts.google.com'],
      clientIds: { ...(ios && { ios }), ...(android && { android }) },
      getKey: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
    };
  }
  return providers;
}

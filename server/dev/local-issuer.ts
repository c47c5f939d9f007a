import express, { Router } from 'express';
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';

import type { IdentityProvider, IdentityProviders } from '../src/adapters/identity-provider.ts';

const CLIENT_ID = 'wayfolk-dev';

const { publicKey, privateKey } = await generateKeyPair('RS256');
const getKey = createLocalJWKSet({ keys: [await exportJWK(publicKey)] });

const getIssuer = (provider: string): string => `https://${provider}.issuer.test`;

/** The client id is for no phone platform, so a development build offers no social sign-in. */
function createProvider(provider: string): IdentityProvider {
  return { issuers: [getIssuer(provider)], clientIds: { dev: CLIENT_ID }, getKey };
}

export const localIdentityProviders: IdentityProviders = {
  apple: createProvider('apple'),
  google: createProvider('google'),
};

/** `POST /dev/id-tokens/<provider>` signs the claims in its body, as that provider. */
export const localIssuerRouter: Router = Router().post(
  '/dev/id-tokens/:provider',
  express.json(),
  async (request, response) => {
    const exp = Math.floor(Date.now() / 1000) + 600;
    const claims = {
      iss: getIssuer(request.params.provider),
      aud: CLIENT_ID,
      exp,
      ...request.body,
    };
    const idToken = await new SignJWT(claims).setProtectedHeader({ alg: 'RS256' }).sign(privateKey);
    response.json({ idToken });
  },
);

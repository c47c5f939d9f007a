import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';

import dayjs from 'dayjs';
import { createRemoteJWKSet, decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, it, onTestFinished } from 'vitest';

import {
  createEmailRecipient,
  createSocialCredential,
  signInWithClaims,
} from '../../../../test/support/sign-in.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { createAnonymousClient, createTestUser } from '../../../../test/support/test-user.ts';
import { signInNonces } from '../../../db/tables/auth.ts';

const REFUSAL = { status: 401, body: { code: 'invalid_id_token' } };

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const client = createAnonymousClient(server);
const sendCredential = (credential) => client.post('/auth/social').send(credential);

function replaceProviders(buildProviders) {
  const { adapters } = server.context;
  const originalProviders = adapters.identityProviders;
  adapters.identityProviders = buildProviders(originalProviders);
  onTestFinished(() => void (adapters.identityProviders = originalProviders));
}

describe('accounts', () => {
  it.each(['apple', 'google'])('creates an account for a new %s identity', async (provider) => {
    const { body } = await signInWithClaims(server, { provider, name: 'Mira' });

    expect(body).toMatchObject({ user: { profileComplete: false }, suggestedName: 'Mira' });
    await client.get('/me').auth(body.token, { type: 'bearer' }).expect(200);
  });

  it('creates one account for concurrent first sign-ins', async () => {
    const claims = { sub: randomUUID() };

    const responses = await Promise.all([
      signInWithClaims(server, claims),
      signInWithClaims(server, claims),
    ]);

    expect(responses[0].body.user.id).toBe(responses[1].body.user.id);
  });

  it('keeps equal subjects of different providers apart', async () => {
    const sub = randomUUID();

    const appleResponse = await signInWithClaims(server, { provider: 'apple', sub });
    const googleResponse = await signInWithClaims(server, { provider: 'google', sub });

    expect(appleResponse.body.user.id).not.toBe(googleResponse.body.user.id);
  });

  it.each([true, 'true'])('joins the account of an email with email_verified %j', async (value) => {
    const user = await createTestUser(server);

    const { body } = await signInWithClaims(server, {
      email: user.email.toUpperCase(),
      email_verified: value,
    });

    expect(body.user.id).toBe(user.id);
  });

  it.each([false, 'false', undefined])(
    'does not join an account with email_verified %j',
    async (value) => {
      const user = await createTestUser(server);

      const { body } = await signInWithClaims(server, { email: user.email, email_verified: value });

      expect(body.user.id).not.toBe(user.id);
    },
  );

  it('does not store an unverified email', async () => {
    const { body } = await signInWithClaims(server, { email: createEmailRecipient().address });

    expect(body.user.email).toBeNull();
  });
});

describe('ID token', () => {
  it.each([
    ["another provider's issuer", { iss: 'https://apple.issuer.test' }],
    ['a wrong audience', { aud: 'another-app' }],
    ['a wrong nonce', { nonce: 'another-nonce' }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: undefined }],
    ['an expiry in the past', { exp: dayjs().subtract(1, 'minute').unix() }],
  ])('is refused with %s', async (_, claims) => {
    expect(await signInWithClaims(server, claims)).toMatchObject(REFUSAL);
  });

  it('is refused with a wrong signature', async () => {
    const credential = await createSocialCredential(server);
    const { privateKey } = await generateKeyPair('RS256');
    const idToken = await new SignJWT(decodeJwt(credential.idToken))
      .setProtectedHeader({ alg: 'RS256' })
      .sign(privateKey);

    expect(await sendCredential({ ...credential, idToken })).toMatchObject(REFUSAL);
  });

  it('is refused without a signature', async () => {
    const credential = await createSocialCredential(server);
    const idToken = new UnsecuredJWT(decodeJwt(credential.idToken)).encode();

    expect(await sendCredential({ ...credential, idToken })).toMatchObject(REFUSAL);
  });

  it('is refused with a nonce that the server did not issue', async () => {
    const credential = await createSocialCredential(server, { nonce: 'own-nonce' });

    expect(await sendCredential({ ...credential, nonce: 'own-nonce' })).toMatchObject(REFUSAL);
  });

  it('is refused with an expired nonce', async () => {
    const credential = await createSocialCredential(server);
    await server.context.db
      .update(signInNonces)
      .set({ expiresAt: dayjs().subtract(1, 'second').toISOString() });

    expect(await sendCredential(credential)).toMatchObject(REFUSAL);
  });

  it('works once', async () => {
    const credential = await createSocialCredential(server);
    await sendCredential(credential).expect(200);

    expect(await sendCredential(credential)).toMatchObject(REFUSAL);
  });
});

describe('providers', () => {
  it('lists only the configured ones', async () => {
    replaceProviders(({ google }) => ({ google }));

    const { body } = await client.get('/auth/methods');

    expect(body.providers).toEqual([{ provider: 'google', clientIds: { dev: 'wayfolk-dev' } }]);
  });

  it('returns 422 for one that is not configured', async () => {
    replaceProviders(() => ({}));

    expect(await signInWithClaims(server)).toMatchObject({
      status: 422,
      body: { code: 'sign_in_method_unavailable' },
    });
  });

  it('returns 503 when the key set cannot be loaded', async () => {
    const keyServer = createHttpServer((_, response) => response.writeHead(500).end());
    await once(keyServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void keyServer.close());
    const getKey = createRemoteJWKSet(new URL(`http://127.0.0.1:${keyServer.address().port}`));
    replaceProviders(({ google }) => ({ google: { ...google, getKey } }));

    expect(await signInWithClaims(server)).toMatchObject({
      status: 503,
      body: { code: 'provider_unavailable' },
    });
  });
});

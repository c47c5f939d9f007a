import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { startFakeAppleServer } from '../../../../test/support/fake-apple-server.ts';
import { createSocialCredential } from '../../../../test/support/sign-in.ts';
import { startTestServer, waitForJobs } from '../../../../test/support/test-server.ts';
import { createAnonymousClient, createTestUser } from '../../../../test/support/test-user.ts';
import { localIdentityProviders } from '../../../../dev/local-issuer.ts';
import { createAppleGrantClient } from '../../../adapters/apple-grant-client.ts';

/** The first retry of a job is due after about 3 s. */
const RETRY_POLL_OPTIONS = { timeout: 25_000 };

const apple = await startFakeAppleServer();
const grantClient = createAppleGrantClient(apple.clientOptions);
const server = await startTestServer({
  environment: { LOG_LEVEL: 'silent' },
  adapters: { identityProviders: { apple: { ...localIdentityProviders.apple, grantClient } } },
});

async function createAppleCredential(subject) {
  const credential = await createSocialCredential(server, { provider: 'apple', sub: subject });
  return { ...credential, authorizationCode: apple.createCode(subject) };
}

async function signInWithApple(credentialOverrides = {}) {
  const subject = randomUUID();
  const credential = { ...(await createAppleCredential(subject)), ...credentialOverrides };
  const { body } = await createAnonymousClient(server)
    .post('/auth/social')
    .send(credential)
    .expect(200);
  await waitForJobs(server);
  return { subject, api: createAnonymousClient(server).auth(body.token, { type: 'bearer' }) };
}

it('revokes the grant when the account is deleted', async () => {
  const { subject, api } = await signInWithApple();

  await api.delete('/me').expect(204);

  await waitForJobs(server);
  expect(apple.isRevoked(subject)).toBe(true);
});

it('revokes the grant when the method is removed', async () => {
  const subject = randomUUID();
  const { api } = await createTestUser(server);
  await api
    .post('/me/sign-in-methods/social')
    .send(await createAppleCredential(subject))
    .expect(200);
  await waitForJobs(server);

  await api.delete('/me/sign-in-methods/apple').expect(200);

  await waitForJobs(server);
  expect(apple.isRevoked(subject)).toBe(true);
});

it('keeps the grant when the removal of the last method is refused', async () => {
  const { subject, api } = await signInWithApple();
  await api.put('/me').send({ displayName: 'Mira' }).expect(200);

  await api.delete('/me/sign-in-methods/apple').expect(409);

  await waitForJobs(server);
  expect(apple.isRevoked(subject)).toBe(false);
});

it('retries a revocation that Apple answered with 503', async () => {
  const { subject, api } = await signInWithApple();
  apple.failNextRequest();

  await api.delete('/me').expect(204);

  await expect.poll(() => apple.isRevoked(subject), RETRY_POLL_OPTIONS).toBe(true);
});

it('revokes a grant whose code is exchanged after the account was deleted', async () => {
  apple.failNextRequest();
  const { subject, api } = await signInWithApple();

  await api.delete('/me').expect(204);

  await expect.poll(() => apple.isRevoked(subject), RETRY_POLL_OPTIONS).toBe(true);
});

it('does not retry a code that Apple refuses', async () => {
  await signInWithApple({ authorizationCode: 'expired-code' });

  const { rows } = await server.context.pool.query(
    "select id from graphile_worker.jobs where task_identifier = 'store_provider_grant'",
  );
  expect(rows).toEqual([]);
});

it('omits the refresh token from the account export', async () => {
  const { subject, api } = await signInWithApple();

  const { body } = await api.get('/me/export').expect(200);

  expect(body.records.socialIdentities).toEqual([
    { provider: 'apple', subject, userId: body.profile.id },
  ]);
});

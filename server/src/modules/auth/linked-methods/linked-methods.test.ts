import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  countConcurrentStatuses,
  createPhoneRecipient,
  createSocialCredential,
  getWrongCode,
  receiveCode,
  signIn,
  signInWithClaims,
} from '../../../../test/support/sign-in.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { createTestUser } from '../../../../test/support/test-user.ts';

const server = await startTestServer();

async function linkAddress(user, recipient) {
  const code = await receiveCode(server, recipient);
  return user.api.post('/me/sign-in-methods/address').send({ ...recipient, code });
}

async function linkProvider(user, claims) {
  const credential = await createSocialCredential(server, claims);
  return user.api.post('/me/sign-in-methods/social').send(credential);
}

it('signs in to the same account with an added phone number', async () => {
  const user = await createTestUser(server);
  const recipient = createPhoneRecipient();

  await linkAddress(user, recipient);

  expect(await signIn(server, recipient)).toMatchObject({ user: { id: user.id } });
});

it('signs in to the same account with an added identity', async () => {
  const user = await createTestUser(server);
  const claims = { sub: randomUUID() };

  await linkProvider(user, claims);

  expect((await signInWithClaims(server, claims)).body.user.id).toBe(user.id);
});

it('does not add an address with a wrong code', async () => {
  const user = await createTestUser(server);
  const recipient = createPhoneRecipient();
  const code = getWrongCode(await receiveCode(server, recipient));

  await user.api
    .post('/me/sign-in-methods/address')
    .send({ ...recipient, code })
    .expect(401);

  const { body } = await user.api.get('/me/sign-in-methods');
  expect(body).toEqual({ email: user.email, phone: null, providers: [] });
});

it("returns 409 for another account's address", async () => {
  const { email } = await createTestUser(server);

  const response = await linkAddress(await createTestUser(server), {
    channel: 'email',
    address: email,
  });

  expect(response).toMatchObject({ status: 409, body: { code: 'email_in_use' } });
});

it("returns 409 for another account's identity", async () => {
  const claims = { sub: randomUUID() };
  await signInWithClaims(server, claims);

  const response = await linkProvider(await createTestUser(server), claims);

  expect(response).toMatchObject({ status: 409, body: { code: 'identity_in_use' } });
});

it('removes a method while another remains', async () => {
  const user = await createTestUser(server);
  await linkProvider(user);

  const { body } = await user.api.delete('/me/sign-in-methods/email');

  expect(body).toEqual({ email: null, phone: null, providers: ['google'] });
});

it('keeps one of two methods that are removed concurrently', async () => {
  const user = await createTestUser(server);
  await linkProvider(user);

  const counts = await countConcurrentStatuses(2, (index) =>
    user.api.delete(`/me/sign-in-methods/${['email', 'google'][index]}`),
  );

  expect(counts).toEqual({ 200: 1, 409: 1 });
});

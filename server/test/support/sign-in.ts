import { randomUUID } from 'node:crypto';

import { createAnonymousClient } from './test-user.ts';

let phoneNumberCount = 0;

export function createEmailRecipient() {
  return { channel: 'email', address: `${randomUUID()}@example.com` };
}

/** Returns the next number of the range that Ofcom reserves for fiction. */
export function createPhoneRecipient() {
  phoneNumberCount += 1;
  return { channel: 'phone', address: `+${447_700_900_000 + phoneNumberCount}` };
}

export function requestCode(server, recipient) {
  return createAnonymousClient(server).post('/auth/request-code').send(recipient);
}

export function verifyCode(server, recipient, code) {
  return createAnonymousClient(server)
    .post('/auth/verify')
    .send({ ...recipient, code });
}

/** Requests a code for a normalised address, and returns it. */
export async function receiveCode(server, recipient) {
  await requestCode(server, recipient).expect(204);
  return server.codeSender.getLastCode(recipient.address);
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Signs in through the API. `api` sends the new session's bearer token. */
export async function signIn(server, recipient = createEmailRecipient()) {
  const code = await receiveCode(server, recipient);
  const { body } = await verifyCode(server, recipient, code).expect(200);
  return { ...body, api: createAnonymousClient(server).auth(body.token, { type: 'bearer' }) };
}

/** Sends `requestCount` requests at once, and returns the number of responses per status. */
export async function countConcurrentStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

/** The body of POST /auth/social, with a new nonce and a token of the local issuer. */
export async function createSocialCredential(server, { provider = 'google', ...claims } = {}) {
  const client = createAnonymousClient(server);
  const { nonce } = (await client.post('/auth/nonces').expect(200)).body;
  const { body } = await client
    .post(`/dev/id-tokens/${provider}`)
    .send({ sub: randomUUID(), nonce, ...claims });
  return { provider, idToken: body.idToken, nonce };
}

export async function signInWithClaims(server, claims) {
  const credential = await createSocialCredential(server, claims);
  return createAnonymousClient(server).post('/auth/social').send(credential);
}

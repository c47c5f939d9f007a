import { expect, it } from 'vitest';

import { startTestServer } from '../../test/support/test-server.ts';
import { createAnonymousClient, createTestUser } from '../../test/support/test-user.ts';

const server = await startTestServer({ environment: { RATE_LIMIT_REQUESTS_PER_MINUTE: '2' } });

async function exhaustRateLimit(user) {
  await user.api.get('/me').expect(200);
  await user.api.get('/me').expect(200);
}

it('returns the error format for an unknown route', async () => {
  const response = await createAnonymousClient(server).get('/unknown');

  expect(response).toMatchObject({ status: 404, body: { code: 'route_not_found' } });
});

it('returns 401 for an unknown bearer token', async () => {
  const response = await createAnonymousClient(server).get('/me').auth('x', { type: 'bearer' });

  expect(response).toMatchObject({ status: 401, body: { code: 'not_signed_in' } });
});

it('forbids caching of a response', async () => {
  const user = await createTestUser(server);

  const response = await user.api.get('/me').expect(200);

  expect(response.headers['cache-control']).toBe('no-store');
});

it('returns 422 for malformed JSON', async () => {
  const user = await createTestUser(server);

  const response = await user.api.put('/me').type('json').send('{"displayName":');

  expect(response).toMatchObject({ status: 422, body: { code: 'malformed_request' } });
});

it('names the invalid field', async () => {
  const user = await createTestUser(server);

  const response = await user.api.put('/me').send({ displayName: 'Mi\0ra' });

  expect(response.body.message).toBe('displayName: text must not contain NUL characters');
});

it('returns 413 with the limit for a JSON body above 1 MB', async () => {
  const user = await createTestUser(server);

  const response = await user.api.put('/me').send({ displayName: 'x'.repeat(1_100_000) });

  expect(response).toMatchObject({ status: 413, body: { details: { limitBytes: 1_048_576 } } });
});

it('returns 429 with Retry-After past the rate limit', async () => {
  const user = await createTestUser(server);
  await exhaustRateLimit(user);

  const response = await user.api.get('/me');

  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it('counts the rate limit per user', async () => {
  await exhaustRateLimit(await createTestUser(server));
  const otherUser = await createTestUser(server);

  const response = await otherUser.api.get('/me');

  expect(response.status).toBe(200);
});

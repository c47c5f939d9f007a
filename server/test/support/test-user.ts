import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import { sessions, users } from '../../src/db/tables/users.ts';
import { hashToken } from '../../src/http/authentication.ts';

/** A supertest agent without a session. */
export function createAnonymousClient(server) {
  return supertest.agent(server.url);
}

/** Inserts a signed-in user with a complete profile. `api` sends the user's bearer token. */
export async function createTestUser(server, overrides = {}) {
  const id = randomUUID();
  const token = randomUUID();
  const user = { id, displayName: 'Test User', email: `${id}@example.com`, ...overrides };
  await server.context.db.insert(users).values(user);
  await server.context.db.insert(sessions).values({ userId: id, tokenHash: hashToken(token) });
  return { ...user, token, api: createAnonymousClient(server).auth(token, { type: 'bearer' }) };
}

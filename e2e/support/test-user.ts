import { randomUUID } from 'node:crypto';

import { createApiClient, type ApiClient } from './api-client';

export interface TestUser {
  id: string;
  displayName: string;
  email: string;
  token: string;
  api: ApiClient;
}

const anonymousApi = createApiClient();

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the last code that the dev server recorded for the normalised `address`. */
export async function getSignInCode(address: string): Promise<string> {
  const { code } = await anonymousApi.get(`/dev/codes?address=${encodeURIComponent(address)}`);
  return code;
}

export async function createSession(email: string): Promise<{ token: string; userId: string }> {
  const login = { channel: 'email', address: email };
  await anonymousApi.post('/auth/request-code', login);
  const code = await getSignInCode(email);
  const { token, user } = await anonymousApi.post('/auth/verify', { ...login, code });
  return { token, userId: user.id };
}

/** Signs a new user in through the API. An empty `displayName` leaves the profile incomplete. */
export async function createTestUser(displayName = 'Test User'): Promise<TestUser> {
  const email = createEmailAddress();
  const { token, userId } = await createSession(email);
  const api = createApiClient(token);
  if (displayName) await api.put('/me', { displayName });
  return { id: userId, displayName, email, token, api };
}

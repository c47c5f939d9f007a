import demo from '../../server/dev/demo/demo.json';
import { createApiClient } from './api-client';
import { getRunVariable } from './environment';
import type { TestUser } from './test-user';

export { demo };

/** Returns a signed-in demo user. Only the screenshot run has demo data. */
export function getDemoUser(name: keyof typeof demo.users): TestUser {
  const { id, displayName, email } = demo.users[name];
  const token = JSON.parse(getRunVariable('E2E_DEMO_TOKENS'))[name];
  return { id, displayName, email, token, api: createApiClient(token) };
}

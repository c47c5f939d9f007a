import { demo } from './demo';
import { createSession } from './test-user';

/** Runs once before the workers start, because an address gets only 5 codes an hour. */
export default async function signInDemoUsers(): Promise<void> {
  const tokensByName: Record<string, string> = {};
  for (const [name, { email }] of Object.entries(demo.users)) {
    tokensByName[name] = (await createSession(email)).token;
  }
  process.env.E2E_DEMO_TOKENS = JSON.stringify(tokensByName);
}

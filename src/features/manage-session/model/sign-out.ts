import { getSession, removeSession } from '@/shared/session';
import { clearUserData } from '@/shared/user-data';

import { addPendingRevocation } from './pending-revocations';

/** Needs no connection. `startRevocationSync`, which the Sign-in screen runs, tells the server. */
export async function signOut(): Promise<void> {
  const session = getSession();
  if (session) await addPendingRevocation(session.token);
  await removeSession();
  await clearUserData();
}

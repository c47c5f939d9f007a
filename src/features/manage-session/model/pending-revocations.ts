import { focusManager, onlineManager } from '@tanstack/react-query';

import { hasErrorCode, revokeSession } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { combineSubscriptions, type Unsubscribe } from '@/shared/lib/subscriptions';

// The server sends pushes to this phone until it revokes the session, so a token stays in the
// secure store after an offline sign-out. The outbox cannot hold it: sign-out clears the outbox.
const STORAGE_KEY = 'pendingRevocations';

async function readPendingTokens(): Promise<string[]> {
  return JSON.parse((await getDevice().secureStore.getItem(STORAGE_KEY)) ?? '[]');
}

async function updatePendingTokens(update: (tokens: string[]) => string[]): Promise<void> {
  const tokens = update(await readPendingTokens());
  await getDevice().secureStore.setItem(STORAGE_KEY, JSON.stringify(tokens));
}

/** Resolves to whether the server no longer accepts `token`. */
function revokeToken(token: string): Promise<boolean> {
  return revokeSession({ headers: { Authorization: `Bearer ${token}` } }).then(
    () => true,
    (error) => hasErrorCode(error, 'not_signed_in'),
  );
}

async function revokePendingTokens(): Promise<void> {
  if (!onlineManager.isOnline()) return;
  for (const token of await readPendingTokens()) {
    const isRevoked = await revokeToken(token);
    if (isRevoked) await updatePendingTokens((tokens) => tokens.filter((other) => other !== token));
  }
}

export function addPendingRevocation(token: string): Promise<void> {
  return updatePendingTokens((tokens) => [...tokens, token]);
}

/** Revokes the pending tokens now, on each reconnect and on each return to the foreground. */
export function startRevocationSync(): Unsubscribe {
  void revokePendingTokens();
  return combineSubscriptions(
    onlineManager.subscribe(() => void revokePendingTokens()),
    focusManager.subscribe(() => void revokePendingTokens()),
  );
}

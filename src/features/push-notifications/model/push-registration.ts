import { focusManager } from '@tanstack/react-query';

import { registerPushToken, subscribeToSocket } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { combineSubscriptions, type Unsubscribe } from '@/shared/lib/subscriptions';
import { getSession } from '@/shared/session';

/** Needs no report: the next reconnect or return to the foreground registers the token again. */
function ignoreFailure(): void {}

/** Gives the server this device's token, if notifications are allowed. */
export async function syncPushToken(): Promise<void> {
  const { notifications } = getDevice();
  if ((await notifications.getPermission()) !== 'granted') return;
  await notifications
    .getToken()
    .then((token) => registerPushToken(token))
    .catch(ignoreFailure);
}

/** The server deletes the token with the session, but it can be unreachable at sign-out. */
function revokeTokenIfSignedOut(): void {
  if (!getSession())
    getDevice()
      .notifications.revokeToken()
      .catch(() => undefined);
}

export function startPushRegistration(): Unsubscribe {
  return combineSubscriptions(
    subscribeToSocket('connect', () => void syncPushToken()),
    focusManager.subscribe((isFocused) => isFocused && void syncPushToken()),
    getDevice().notifications.subscribeToTokens(
      (token) => void registerPushToken(token).catch(ignoreFailure),
    ),
    revokeTokenIfSignedOut,
  );
}

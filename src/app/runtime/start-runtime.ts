import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { cancelScheduledInvalidations, queryClient, startQueryPersistence } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { outbox } from '@/shared/outbox';
import { getSession, restoreSession } from '@/shared/session';
import { storeOwnerId } from '@/shared/user-data';

import { appModules } from '../modules';

interface Runtime {
  stop(): Promise<void>;
}

let runtime: Promise<Runtime> | undefined;

async function loadRuntime(): Promise<Runtime> {
  onlineManager.setEventListener((setOnline) => getDevice().network.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => listener.remove();
  });

  const [stopPersistence] = await Promise.all([
    startQueryPersistence(queryClient),
    restoreSession(),
  ]);
  await outbox.start(appModules.flatMap((appModule) => appModule.outboxOperations ?? []));
  // The iOS keychain keeps the session through a reinstall, which deletes the stored owner id.
  const session = getSession();
  if (session) await storeOwnerId(session.userId);
  const unsubscribeFromNetwork = onlineManager.subscribe(() => void outbox.flush());
  // Without a subscriber, `focusManager` removes its AppState listener and keeps its last state.
  // Android unmounts the UI when the app is swiped away, while a service keeps the process alive.
  const unsubscribeFromFocus = focusManager.subscribe(() => undefined);

  return {
    async stop() {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      outbox.stop();
      await stopPersistence();
      cancelScheduledInvalidations();
      queryClient.clear();
    },
  };
}

/**
 * Restores the session, the cache and the outbox, once per process. It needs no UI, so the root
 * component and the background tasks both await it.
 */
export async function startRuntime(): Promise<void> {
  runtime ??= loadRuntime();
  try {
    await runtime;
  } catch (error) {
    runtime = undefined;
    throw error;
  }
}

/** Stops the runtime and drops its in-memory state. Stored data remains. */
export async function stopRuntime(): Promise<void> {
  await (await runtime)?.stop();
  runtime = undefined;
}

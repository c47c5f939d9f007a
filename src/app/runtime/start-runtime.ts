import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { queryClient, startQueryPersistence } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { combineSubscriptions, type Unsubscribe } from '@/shared/lib/subscriptions';
import { outbox } from '@/shared/outbox';
import { restoreSession } from '@/shared/session';

import { appModules } from '../modules';

let runtime: Promise<Unsubscribe> | undefined;

async function loadRuntime(): Promise<Unsubscribe> {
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
  return combineSubscriptions(
    stopPersistence,
    outbox.stop,
    onlineManager.subscribe(() => void outbox.flush()),
  );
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
  const stop = await runtime;
  runtime = undefined;
  stop?.();
  queryClient.clear();
}

import { focusManager, onlineManager } from '@tanstack/react-query';

import {
  connectSocket,
  invalidateAllQueries,
  reconnectSocket,
  subscribeToSocket,
  suspendSocket,
} from '@/shared/api';
import { combineSubscriptions, type Unsubscribe } from '@/shared/lib/subscriptions';
import { outbox } from '@/shared/outbox';

import { appModules } from '../modules';

/** Sends what is queued, and refetches what may have changed while no socket events arrived. */
function synchronizeWithServer(): void {
  void outbox.flush();
  void invalidateAllQueries();
}

/** Keeps the cache current while the user is signed in. */
export function startRealtimeSync(): Unsubscribe {
  return combineSubscriptions(
    ...appModules.flatMap((appModule) => appModule.subscribe?.() ?? []),
    subscribeToSocket('connect', synchronizeWithServer),
    onlineManager.subscribe((isOnline) => (isOnline ? reconnectSocket() : suspendSocket())),
    focusManager.subscribe((isFocused) => {
      if (!isFocused) {
        // Timers stop in the background, so an entry with a send delay would stay unsent.
        void outbox.flush();
      } else if (onlineManager.isOnline()) {
        reconnectSocket();
        synchronizeWithServer();
      }
    }),
    connectSocket(),
  );
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getSessionStatus } from '../session';
import { createOutbox, filterEntries } from './create-outbox';
import type { OutboxEntry, OutboxOperation } from './types';

export const outbox = createOutbox({
  storage: AsyncStorage,
  canSend: () => getSessionStatus() === 'ready' && onlineManager.isOnline(),
});

/** The unsent entries of one operation, oldest first. */
export function useOutboxEntries<Payload>(
  operation: OutboxOperation<Payload>,
): OutboxEntry<Payload>[] {
  return useStore(
    outbox.state,
    useShallow((state) => filterEntries(state.entries, operation)),
  );
}

/** The number of the user's unsent changes. */
export function useOutboxEntryCount(): number {
  return useStore(outbox.state, (state) => state.entries.filter((entry) => !entry.isSilent).length);
}

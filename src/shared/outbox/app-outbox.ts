import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getSessionStatus } from '../session';
import { createOutbox, filterEntries } from './create-outbox';
import type { OutboxEntry, OutboxOperation } from './types';

function canSend(): boolean {
  // iOS reports no network changes to an app in the background, so there every request is tried.
  const mayBeOnline = onlineManager.isOnline() || AppState.currentState === 'background';
  return getSessionStatus() === 'ready' && mayBeOnline;
}

export const outbox = createOutbox({ storage: AsyncStorage, canSend });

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

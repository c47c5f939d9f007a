import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';

import { loadClockOffset } from '@/entities/location';
import type { Event, TrackingMode } from '@/shared/api';
import { registerUserDataCleanup } from '@/shared/user-data';

import type { MotionState } from './motion';

/** This phone's sharing switch for one event. */
export interface EventSharing {
  eventId: string;
  title: string;
  endAt: string;
  mode: TrackingMode;
  /** Null while the switch is off. */
  startedAt: string | null;
  changedAtMs: number;
  /** When the state was last compared with the server's. */
  verifiedAtMs: number;
}

interface SharingState {
  sharingByEventId: Record<string, EventSharing>;
  /** Stored too, because the system can start a new process for each position. */
  motionByEventId: Record<string, MotionState | null>;
}

const INITIAL_STATE: SharingState = { sharingByEventId: {}, motionByEventId: {} };

const useSharingStore = create<SharingState>()(
  persist(() => INITIAL_STATE, {
    name: 'location-sharing:v1',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

registerUserDataCleanup(() => useSharingStore.setState(INITIAL_STATE));

let hydration: Promise<unknown> | undefined;

/** Must resolve before the first read or write outside a component. */
export async function loadSharingState(): Promise<void> {
  hydration ??= Promise.allSettled([useSharingStore.persist.rehydrate(), loadClockOffset()]);
  await hydration;
}

function selectActiveSharing(state: SharingState): EventSharing[] {
  return Object.values(state.sharingByEventId).filter(({ startedAt }) => startedAt !== null);
}

export function getDefaultMode(event: Event): TrackingMode {
  return event.type === 'roadTrip' ? 'drive' : 'walk';
}

export function findSharing(eventId: string): EventSharing | undefined {
  return useSharingStore.getState().sharingByEventId[eventId];
}

export function listActiveSharing(): EventSharing[] {
  return selectActiveSharing(useSharingStore.getState());
}

export function saveSharing(sharing: EventSharing): void {
  useSharingStore.setState((state) => ({
    sharingByEventId: { ...state.sharingByEventId, [sharing.eventId]: sharing },
  }));
}

export function updateSharing(eventId: string, changes: Partial<EventSharing>): void {
  const sharing = findSharing(eventId);
  if (sharing) saveSharing({ ...sharing, ...changes });
}

export function getMotion(eventId: string): MotionState | null {
  return useSharingStore.getState().motionByEventId[eventId] ?? null;
}

export function saveMotion(eventId: string, motion: MotionState | null): void {
  useSharingStore.setState((state) => ({
    motionByEventId: { ...state.motionByEventId, [eventId]: motion },
  }));
}

export function useActiveSharing(): EventSharing[] {
  return useSharingStore(useShallow(selectActiveSharing));
}

export function useIsSharing(eventId: string): boolean {
  return useSharingStore((state) => Boolean(state.sharingByEventId[eventId]?.startedAt));
}

export function useTrackingMode(event: Event): TrackingMode {
  return useSharingStore(
    (state) => state.sharingByEventId[event.id]?.mode ?? getDefaultMode(event),
  );
}

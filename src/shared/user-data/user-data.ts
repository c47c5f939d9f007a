import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from '../api';
import { outbox } from '../outbox';

/** Storage keys with this prefix belong to the phone. All other keys belong to the user. */
export const DEVICE_STORAGE_KEY_PREFIX = 'device:';
const OWNER_STORAGE_KEY = 'ownerId';

const cleanupCallbacks = new Set<() => unknown>();

/** Registers the clean-up of user data outside AsyncStorage, such as a store or local files. */
export function registerUserDataCleanup(callback: () => unknown): void {
  cleanupCallbacks.add(callback);
}

/** Deletes the cache, the outbox and everything else that the phone holds for the user. */
export async function clearUserData(): Promise<void> {
  await outbox.discardEntries(outbox.state.getState().entries.map((entry) => entry.id));
  await Promise.all([...cleanupCallbacks].map((callback) => callback()));
  // A transient query is removed when its screen unmounts, and the Sign-in screen has one running.
  queryClient.removeQueries({ predicate: (query) => !query.meta?.isTransient });

  const keys = await AsyncStorage.getAllKeys();
  const userKeys = keys.filter((key) => !key.startsWith(DEVICE_STORAGE_KEY_PREFIX));
  await Promise.all(userKeys.map((key) => AsyncStorage.removeItem(key)));
}

/** Marks the stored data as that of `userId`, without clearing it. */
export function storeOwnerId(userId: string): Promise<void> {
  return AsyncStorage.setItem(OWNER_STORAGE_KEY, userId);
}

/** Keeps the stored data if it belongs to `userId`, and clears it otherwise. Call before sign-in. */
export async function setUserDataOwner(userId: string): Promise<void> {
  const ownerId = await AsyncStorage.getItem(OWNER_STORAGE_KEY);
  if (ownerId !== userId) await clearUserData();
  await storeOwnerId(userId);
}

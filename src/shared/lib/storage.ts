import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'setItem' | 'multiRemove'
>;

export async function readItemsWithPrefix(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<[key: string, value: string][]> {
  const keys = await storage.getAllKeys();
  const items = await storage.multiGet(keys.filter((key) => key.startsWith(keyPrefix)));
  return items.flatMap(([key, value]) => (value === null ? [] : [[key, value]]));
}

import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeDevice } from '../fakes';
import { rehydrateStores } from './persisted-stores';

export const RELEASES = readdirSync(join(__dirname, 'releases'));

async function writeItems(storage, items) {
  for (const [key, value] of Object.entries(items))
    await storage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
}

/** Returns a fake device, without a connection, that holds what `phone` lists. */
export async function restorePhone(phone) {
  const device = createFakeDevice();
  device.network.isOnline = false;
  await AsyncStorage.clear();
  await writeItems(AsyncStorage, phone.asyncStorage);
  await writeItems(device.secureStore, phone.secureStore);
  for (const { fileName, fixtureName } of phone.localFiles)
    await device.localFiles.importFile(join(__dirname, '../fixtures', fixtureName), fileName);
  await rehydrateStores();
  return device;
}

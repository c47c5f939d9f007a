import { basename } from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeDevice } from '../../fakes';

/** Objects and arrays are parsed, so that the fixture is readable. */
async function readItems(storage, keys) {
  const items = {};
  for (const key of [...keys].sort()) {
    const value = await storage.getItem(key);
    if (value !== null) items[key] = /^[[{]/.test(value) ? JSON.parse(value) : value;
  }
  return items;
}

/** Returns a fake device, and a function that reads everything that the app has stored on it. */
export function createRecordingPhone() {
  const device = createFakeDevice();
  const setItem = jest.spyOn(device.secureStore, 'setItem');
  const importFile = jest.spyOn(device.localFiles, 'importFile');

  async function readStorage() {
    const secureKeys = setItem.mock.calls.map(([key]) => key);
    const fileNames = await device.localFiles.listFileNames();
    return {
      secureStore: await readItems(device.secureStore, secureKeys),
      localFiles: importFile.mock.calls
        .map(([uri, fileName]) => ({ fileName, fixtureName: basename(uri) }))
        .filter(({ fileName }) => fileNames.includes(fileName)),
      asyncStorage: await readItems(AsyncStorage, await AsyncStorage.getAllKeys()),
    };
  }

  return { device, readStorage };
}

import NetInfo from '@react-native-community/netinfo';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ExpoSecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';

import { nativeCoreAdapters } from './core';
import { mediaCache } from './media/media-cache';

jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'laptop.local:8081' } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => require('@test/fakes/expo-file-system'));

File.prototype.write = jest.fn();

it('derives the API address from the host that serves the bundle', () => {
  expect(nativeCoreAdapters.apiUrl).toBe('http://laptop.local:4000');
});

it('stores secrets so that they are readable while the phone is locked', async () => {
  await nativeCoreAdapters.secureStore.setItem('session', 'value');

  expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, isOnline) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((onChange) => onChange({ isConnected }));

  nativeCoreAdapters.network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(isOnline);
});

it('replaces path separators in the name of a shared file', async () => {
  const file = { fileName: '../Alps/2027.gpx', mimeType: 'application/gpx+xml', content: '' };

  await nativeCoreAdapters.sharing.shareTextFile(file);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/media/..-Alps-2027.gpx', {
    mimeType: 'application/gpx+xml',
  });
});

it('writes a shared file to the directory that sign-out deletes', async () => {
  const file = { fileName: 'Alps.gpx', mimeType: 'application/gpx+xml', content: '' };

  await nativeCoreAdapters.sharing.shareTextFile(file);

  expect(await mediaCache.getFileUri('Alps.gpx')).toBe('file:///cache/media/Alps.gpx');
});

it('resolves to null when the document picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeCoreAdapters.documentPicker.pickDocument()).toBeNull();
});

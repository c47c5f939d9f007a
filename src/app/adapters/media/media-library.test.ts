import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { mediaLibrary } from './media-library';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

it('asks for write access only', async () => {
  await mediaLibrary.requestPermission();

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

it('creates an asset from the file', async () => {
  await mediaLibrary.saveFile('file:///cache/media/a.jpg');

  expect(Asset.create).toHaveBeenCalledWith('file:///cache/media/a.jpg');
});

import { sizesByUri } from '@test/fakes/expo-file-system';
import { File } from 'expo-file-system';

import { mediaCache } from './media-cache';

jest.mock('expo-file-system', () => require('@test/fakes/expo-file-system'));

const REQUEST = { uri: 'https://wayfolk.example/media/1', onProgress: jest.fn() };

beforeEach(() => sizesByUri.clear());

it('downloads a file into the cache and reports the progress', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, destination, { onProgress }) => {
    sizesByUri.set(destination.uri, 900);
    onProgress({ bytesWritten: 450, totalBytes: 900 });
  });

  await mediaCache.downloadFile('a.jpg', REQUEST);

  expect(await mediaCache.getFileUri('a.jpg')).toBe('file:///cache/media/a.jpg');
  expect(REQUEST.onProgress).toHaveBeenCalledWith(450);
});

it('leaves no file after a download that fails midway', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, destination) => {
    sizesByUri.set(destination.uri, 450);
    throw new Error('connection lost');
  });

  await expect(mediaCache.downloadFile('a.jpg', REQUEST)).rejects.toThrow('connection lost');

  expect([...sizesByUri.keys()]).toEqual(['file:///cache/media']);
});

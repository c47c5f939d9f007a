import { sizesByUri } from '@test/fakes/expo-file-system';
import { File } from 'expo-file-system';

import { localFiles } from './local-files';

jest.mock('expo-file-system', () => require('@test/fakes/expo-file-system'));

const TEMPORARY_URI = 'file:///cache/output.jpg';

beforeEach(() => {
  sizesByUri.clear();
  sizesByUri.set(TEMPORARY_URI, 1234);
});

it('moves an imported file out of the cache directory', async () => {
  const bytes = await localFiles.importFile(TEMPORARY_URI, 'photo.jpg');

  expect(bytes).toBe(1234);
  expect(await localFiles.getFileUri('photo.jpg')).toBe('file:///documents/uploads/photo.jpg');
  expect(sizesByUri.has(TEMPORARY_URI)).toBe(false);
});

it('lists no files before the first import', async () => {
  expect(await localFiles.listFileNames()).toEqual([]);
});

it('lists an imported file', async () => {
  await localFiles.importFile(TEMPORARY_URI, 'photo.jpg');

  expect(await localFiles.listFileNames()).toEqual(['photo.jpg']);
});

it('deletes a file idempotently', async () => {
  await localFiles.importFile(TEMPORARY_URI, 'photo.jpg');

  await localFiles.deleteFile('photo.jpg');
  await localFiles.deleteFile('photo.jpg');

  expect(await localFiles.getFileUri('photo.jpg')).toBeNull();
});

it('passes the method, the headers and the abort signal to the native upload', async () => {
  const { signal } = new AbortController();
  const headers = { Authorization: 'Bearer token' };
  const url = 'https://wayfolk.example/media/uploads/1';

  await localFiles.uploadFile('photo.jpg', { url, method: 'PUT', headers, signal });

  expect(File.prototype.upload).toHaveBeenCalledWith(
    url,
    expect.objectContaining({ httpMethod: 'PUT', headers, signal }),
  );
});

it('reports the progress of an upload in bytes', async () => {
  const onProgress = jest.fn();
  File.prototype.upload.mockImplementationOnce(async (_url, options) =>
    options.onProgress({ bytesSent: 500, totalBytes: 1234 }),
  );

  await localFiles.uploadFile('photo.jpg', { onProgress });

  expect(onProgress).toHaveBeenCalledWith(500);
});

it.each([
  ['foreground', undefined],
  ['background', true],
])(
  'uploads in a %s session if continuesInBackground is %s',
  async (sessionType, continuesInBackground) => {
    await localFiles.uploadFile('photo.jpg', { continuesInBackground });

    expect(File.prototype.upload.mock.lastCall[1]).toMatchObject({ sessionType });
  },
);

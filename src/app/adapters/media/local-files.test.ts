import { File } from 'expo-file-system';

import { localFiles } from './local-files';

/** The size of each file, and null for each directory. */
const mockSizesByUri = new Map();

// Like the library, the mock throws when an operation needs a path that does not exist.
jest.mock('expo-file-system', () => {
  const { posix } = require('node:path');

  function requireExisting(uri) {
    if (!mockSizesByUri.has(uri)) throw new Error(`${uri} does not exist`);
  }

  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = posix.basename(this.uri);
    }
    get exists() {
      return mockSizesByUri.has(this.uri);
    }
    get size() {
      return mockSizesByUri.get(this.uri);
    }
    create() {
      mockSizesByUri.set(this.uri, null);
    }
    delete() {
      requireExisting(this.uri);
      mockSizesByUri.delete(this.uri);
    }
    list() {
      requireExisting(this.uri);
      const childUris = [...mockSizesByUri.keys()].filter((uri) => posix.dirname(uri) === this.uri);
      return childUris.map((uri) => new Entry(uri));
    }
    async move(destination) {
      requireExisting(posix.dirname(destination.uri));
      mockSizesByUri.set(destination.uri, this.size);
      this.delete();
    }
  }
  Entry.prototype.upload = jest.fn();
  const Paths = { document: 'file:///documents', cache: 'file:///cache' };
  return { File: Entry, Directory: Entry, Paths };
});

const TEMPORARY_URI = 'file:///cache/output.jpg';

beforeEach(() => {
  mockSizesByUri.clear();
  mockSizesByUri.set(TEMPORARY_URI, 1234);
});

it('moves an imported file out of the cache directory', async () => {
  const bytes = await localFiles.importFile(TEMPORARY_URI, 'photo.jpg');

  expect(bytes).toBe(1234);
  expect(await localFiles.getFileUri('photo.jpg')).toBe('file:///documents/uploads/photo.jpg');
  expect(mockSizesByUri.has(TEMPORARY_URI)).toBe(false);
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

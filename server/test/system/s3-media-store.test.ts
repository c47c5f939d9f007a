import { randomBytes, randomUUID } from 'node:crypto';
import { PassThrough, Readable } from 'node:stream';
import { buffer as readBuffer, text as readText } from 'node:stream/consumers';

import { afterAll, expect, it } from 'vitest';

import { createS3MediaStore } from '../../src/adapters/s3-media-store.ts';
import { startSeaweedFs } from './support/seaweedfs.ts';
import { findFreePort } from './support/service.ts';

const MEGABYTE = 1024 * 1024;

const objectStore = await startSeaweedFs();
afterAll(() => objectStore.close());
const mediaStore = createS3MediaStore(objectStore.settings);

async function writeContent(content, key = randomUUID()) {
  await mediaStore.writeObject(key, Readable.from(Buffer.from(content)));
  return key;
}

it('reads back an object of several parts', async () => {
  const content = randomBytes(11 * MEGABYTE);
  const key = await writeContent(content);

  const storedContent = await readBuffer(await mediaStore.readObject(key));

  expect(storedContent.equals(content)).toBe(true);
});

it.each([
  [{ start: 2, end: 4 }, '234'],
  [{ start: 8, end: 4099 }, '89'],
])('reads the range %o', async (range, expectedText) => {
  const key = await writeContent('0123456789');

  expect(await readText(await mediaStore.readObject(key, range))).toBe(expectedText);
});

it('reads a range of an empty object as empty', async () => {
  const key = await writeContent('');

  expect(await readText(await mediaStore.readObject(key, { start: 0, end: 4099 }))).toBe('');
});

it('replaces an object', async () => {
  const key = await writeContent('first');

  await writeContent('second', key);

  expect(await readText(await mediaStore.readObject(key))).toBe('second');
});

it('reads a deleted object as undefined', async () => {
  const key = await writeContent('content');

  await mediaStore.deleteObject(key);

  expect(await mediaStore.readObject(key)).toBeUndefined();
});

it('deletes a missing key without an error', async () => {
  await expect(mediaStore.deleteObject(randomUUID())).resolves.toBeUndefined();
});

it('rethrows the error of a failed stream, and leaves neither an object nor parts', async () => {
  const key = randomUUID();
  const content = new PassThrough();
  const write = mediaStore.writeObject(key, content);
  content.write(Buffer.alloc(6 * MEGABYTE));
  await expect.poll(objectStore.countParts).toBe(1);

  content.destroy(new Error('connection closed'));

  await expect(write).rejects.toThrow('connection closed');
  expect(await mediaStore.readObject(key)).toBeUndefined();
  expect(await objectStore.countMultipartUploads()).toBe(0);
});

it.each([
  ['writeObject', Readable.from(Buffer.alloc(6 * MEGABYTE))],
  ['readObject', undefined],
  ['deleteObject', undefined],
])('fails %s with status 503 when the store is unreachable', async (methodName, content) => {
  const endpoint = `http://127.0.0.1:${await findFreePort()}`;
  const unreachableStore = createS3MediaStore({ ...objectStore.settings, endpoint });

  await expect(unreachableStore[methodName](randomUUID(), content)).rejects.toMatchObject({
    status: 503,
    code: 'storage_unavailable',
  });
});

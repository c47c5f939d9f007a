import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { request as createHttpRequest } from 'node:http';
import { join } from 'node:path';
import { json as readJson } from 'node:stream/consumers';

import sharp from 'sharp';
import { onTestFinished } from 'vitest';

export function createTestImage({ width = 640, height = 480 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

/** Creates an avatar upload, unless `overrides` names another purpose. */
export async function createTestUpload(user, overrides = {}) {
  const input = { id: randomUUID(), purpose: 'avatar', mime: 'image/jpeg', bytes: 1000 };
  const response = await user.api
    .post('/media/uploads')
    .send({ ...input, ...overrides })
    .expect(200);
  return response.body;
}

/** Completes an upload, and resolves to its MediaRef. */
export async function uploadTestImage(user, { content, ...overrides } = {}) {
  const { target } = await createTestUpload(user, overrides);
  const body = content ?? (await createTestImage().toBuffer());
  const response = await user.api.put(target).send(body).expect(200);
  return response.body;
}

/** Starts a PUT whose body the test writes to `request` piece by piece. */
export function startStreamedPut(server, user, upload, headers = {}) {
  const request = createHttpRequest(server.url + upload.target, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${user.token}`, ...headers },
  });
  request.flushHeaders();
  onTestFinished(() => void request.on('error', () => undefined).destroy());
  const response = once(request, 'response').then(
    async ([message]) => ({ status: message.statusCode, body: await readJson(message) }),
    (error) => ({ error }),
  );
  return { request, response };
}

/** Returns a function that lists the sizes of the objects that were stored after this call. */
export function trackStoredObjects(server) {
  const existingNames = new Set(readdirSync(server.mediaDirectory));
  return () =>
    readdirSync(server.mediaDirectory)
      .filter((name) => !existingNames.has(name))
      .flatMap(
        (name) =>
          statSync(join(server.mediaDirectory, name), { throwIfNoEntry: false })?.size ?? [],
      );
}

/** A playable MP4 that a trailing `free` box pads to `byteCount` bytes. */
export function createTestVideo(byteCount = 100_000) {
  const video = readFileSync(new URL('../fixtures/located-video.mp4', import.meta.url));
  const content = Buffer.concat([video], byteCount);
  content.writeUInt32BE(byteCount - video.length, video.length);
  content.write('free', video.length + 4);
  return content;
}

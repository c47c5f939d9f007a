import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import {
  createTestImage,
  createTestUpload,
  createTestVideo,
  startStreamedPut,
  trackStoredObjects,
} from '../../../test/support/media.ts';
import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';

const MEGABYTE = 1024 * 1024;

const server = await startTestServer();
const { event, organiser: user } = await createTestEvent(server, { memberCount: 0 });
const VIDEO_INPUT = { purpose: 'message', eventId: event.id, mime: 'video/mp4', bytes: 1000 };

async function putVideo(content, overrides) {
  const { target } = await createTestUpload(user, { ...VIDEO_INPUT, ...overrides });
  return user.api.put(target).send(content);
}

it('returns the declared properties, the counted bytes and a thumbnail', async () => {
  const properties = {
    width: 320,
    height: 240,
    durationMs: 6000,
    trimStartMs: 1000,
    trimEndMs: 7000,
  };
  const frameBase64 = (await createTestImage().toBuffer()).toString('base64');

  const { body } = await putVideo(createTestVideo(50_000), {
    video: { ...properties, frameBase64 },
  });

  expect(body).toMatchObject({ ...properties, mime: 'video/mp4', bytes: 50_000 });
  expect(body.thumbBase64).toMatch(/^\/9j\/.{1,7996}$/);
});

it("removes the video's GPS position", async () => {
  const { body: media } = await putVideo(createTestVideo());

  const download = await user.api.get(`/media/${media.key}`).expect(200);

  expect(download.body.includes('loci')).toBe(false);
});

it('takes the type from the bytes', async () => {
  const content = readFileSync(
    new URL('../../../test/fixtures/located-video.mov', import.meta.url),
  );

  expect((await putVideo(content)).body.mime).toBe('video/quicktime');
});

it('refuses a photo that is declared as a video, and stores nothing', async () => {
  const listObjectSizes = trackStoredObjects(server);

  const response = await putVideo(await createTestImage().toBuffer());

  expect(response).toMatchObject({ status: 422, body: { code: 'unsupported_media_type' } });
  expect(listObjectSizes()).toEqual([]);
});

it.each([
  [413, { bytes: 100 * MEGABYTE + 1 }],
  [422, { purpose: 'receipt' }],
  [422, { video: { width: 1, height: 1, durationMs: 1, frameBase64: 'AAAA' } }],
])('returns %i for a POST with %j', async (status, overrides) => {
  const response = await user.api
    .post('/media/uploads')
    .send({ ...VIDEO_INPUT, id: randomUUID(), ...overrides });

  expect(response.status).toBe(status);
});

it('returns 413 when the real bytes pass 100 MB, and stores nothing', async () => {
  const listObjectSizes = trackStoredObjects(server);
  const put = startStreamedPut(server, user, await createTestUpload(user, VIDEO_INPUT));

  put.request.write(createTestVideo(100 * MEGABYTE + 1));

  expect(await put.response).toMatchObject({
    status: 413,
    body: { details: { limitBytes: 104_857_600 } },
  });
  expect(listObjectSizes()).toEqual([]);
});

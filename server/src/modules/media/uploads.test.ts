import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createDevServer } from '../../../dev/create-dev-server.ts';
import {
  createTestImage,
  createTestUpload,
  startStreamedPut,
  trackStoredObjects,
  uploadTestImage,
} from '../../../test/support/media.ts';
import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';

const MEGABYTE = 1024 * 1024;

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const { mediaStore } = server.context.adapters;
const user = await createTestUser(server);
const otherUser = await createTestUser(server);
const jpeg = await createTestImage().toBuffer();

function postUpload(caller, overrides) {
  const input = { id: randomUUID(), purpose: 'avatar', mime: 'image/jpeg', bytes: 1000 };
  return caller.api.post('/media/uploads').send({ ...input, ...overrides });
}

/** Starts a PUT, and resolves when its first megabyte is in the store. */
async function startPartialUpload() {
  const listObjectSizes = trackStoredObjects(server);
  const upload = await createTestUpload(user);
  const put = startStreamedPut(server, user, upload);
  put.request.write(Buffer.alloc(MEGABYTE));
  await expect.poll(listObjectSizes, { timeout: 10_000 }).toEqual([MEGABYTE]);
  return { upload, put, listObjectSizes };
}

describe('POST /media/uploads', () => {
  it('returns the id and the target', async () => {
    const id = randomUUID();

    const response = await postUpload(user, { id });

    expect(response.body).toEqual({ id, target: `/media/uploads/${id}` });
  });

  it('returns the stored media on a replay', async () => {
    const media = await uploadTestImage(user);

    const response = await postUpload(user, { id: media.key });

    expect(response.body.media).toEqual(media);
  });

  it("returns 409 for another user's id", async () => {
    const { id } = await createTestUpload(user);

    const response = await postUpload(otherUser, { id });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('returns 409 when a replay changes the purpose', async () => {
    const { id } = await createTestUpload(user, { purpose: 'idDocument' });

    const response = await postUpload(user, { id, purpose: 'avatar' });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('returns 413 with the limit for an image over 20 MB', async () => {
    const response = await postUpload(user, { bytes: 20 * MEGABYTE + 1 });

    expect(response).toMatchObject({ status: 413, body: { details: { limitBytes: 20_971_520 } } });
  });

  it('returns 422 for a receipt without eventId', async () => {
    const response = await postUpload(user, { purpose: 'receipt' });

    expect(response.status).toBe(422);
    expect(response.body.message).toContain('eventId');
  });

  it('returns 404 when the caller is not a participant of the event', async () => {
    const { event } = await createTestEvent(server, { memberCount: 0 });

    const response = await postUpload(user, { purpose: 'message', eventId: event.id });

    expect(response.status).toBe(404);
  });
});

describe('PUT /media/uploads/{id}', () => {
  it('leaves only the re-encoded image in the store', async () => {
    const listObjectSizes = trackStoredObjects(server);

    const media = await uploadTestImage(user);

    expect(listObjectSizes()).toEqual([media.bytes]);
  });

  it("removes a photo's GPS metadata", async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '48/1 8/1 14/1' };
    const content = await createTestImage().withExif({ IFD3: gpsTags }).toBuffer();

    const { key } = await uploadTestImage(user, { content });

    const download = await user.api.get(`/media/${key}`);
    expect((await sharp(content).metadata()).exif).toBeDefined();
    expect((await sharp(download.body).metadata()).exif).toBeUndefined();
  });

  it('refuses HTML that is declared as a JPEG, and stores nothing', async () => {
    const listObjectSizes = trackStoredObjects(server);
    const { target } = await createTestUpload(user);

    const response = await user.api
      .put(target)
      .type('image/jpeg')
      .send(Buffer.from('<html></html>'));

    expect(response).toMatchObject({ status: 422, body: { code: 'unsupported_media_type' } });
    expect(listObjectSizes()).toEqual([]);
  });

  it('keeps the first content on a replay', async () => {
    const media = await uploadTestImage(user, { purpose: 'idDocument' });
    const otherContent = await createTestImage({ width: 10 }).toBuffer();

    const response = await user.api.put(`/media/uploads/${media.key}`).send(otherContent);

    expect(response.body).toEqual(media);
  });

  it("returns 404 for another user's upload", async () => {
    const { target } = await createTestUpload(user);

    const response = await otherUser.api.put(target).send(jpeg);

    expect(response.status).toBe(404);
  });

  it('returns 413 before the body when Content-Length is over the limit', async () => {
    const upload = await createTestUpload(user);

    const put = startStreamedPut(server, user, upload, { 'Content-Length': 20 * MEGABYTE + 1 });

    expect(await put.response).toMatchObject({ status: 413 });
  });

  it('returns 413 before the end of a chunked body that passes the limit', async () => {
    const { put, listObjectSizes } = await startPartialUpload();

    put.request.write(Buffer.alloc(19 * MEGABYTE + 1));

    expect(await put.response).toMatchObject({ status: 413 });
    expect(listObjectSizes()).toEqual([]);
  });

  it('accepts a body of exactly 20 MB', async () => {
    const content = Buffer.concat([jpeg], 20 * MEGABYTE);

    const media = await uploadTestImage(user, { content });

    expect(media.mime).toBe('image/jpeg');
  });

  it('deletes the partial object when the connection closes', async () => {
    const { put, listObjectSizes } = await startPartialUpload();

    put.request.destroy();

    await expect.poll(listObjectSizes, { timeout: 10_000 }).toEqual([]);
  });

  it('lets a retry replace a stalled request', async () => {
    const { upload, put, listObjectSizes } = await startPartialUpload();

    const { body: media } = await user.api.put(upload.target).send(jpeg).expect(200);

    expect(await put.response).toMatchObject({ status: 408, body: { code: 'upload_interrupted' } });
    expect(listObjectSizes()).toEqual([media.bytes]);
  });

  it('returns 503 while the disk is full, and accepts the retry', async () => {
    const { target } = await createTestUpload(user);
    const diskFullError = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    vi.spyOn(mediaStore, 'writeObject').mockRejectedValueOnce(diskFullError);
    onTestFinished(() => void vi.restoreAllMocks());

    const response = await user.api.put(target).send(jpeg);
    const retryResponse = await user.api.put(target).send(jpeg);

    expect(response).toMatchObject({ status: 503, body: { code: 'storage_full' } });
    expect(retryResponse.status).toBe(200);
  });
});

describe('DELETE /media/uploads/{id}', () => {
  it('deletes the partial object and fails the PUT in progress', async () => {
    const { upload, put, listObjectSizes } = await startPartialUpload();

    await user.api.delete(upload.target).expect(204);

    expect(listObjectSizes()).toEqual([]);
    expect(await put.response).toMatchObject({ status: 409, body: { code: 'upload_cancelled' } });
  });

  it('fails a PUT that a second server is receiving', async () => {
    const { mediaDirectory, context } = server;
    const secondServer = await createDevServer({ config: context.config, mediaDirectory });
    onTestFinished(() => secondServer.close());
    const listObjectSizes = trackStoredObjects(server);
    const upload = await createTestUpload(user);
    const put = startStreamedPut({ url: `http://127.0.0.1:${secondServer.port}` }, user, upload);
    put.request.write(jpeg);
    await expect.poll(listObjectSizes, { timeout: 10_000 }).toEqual([jpeg.length]);

    await user.api.delete(upload.target).expect(204);
    put.request.end();

    expect(await put.response).toMatchObject({ status: 409 });
    expect(listObjectSizes()).toEqual([]);
  });

  it('leaves no object when it arrives while the image is being processed', async () => {
    const listObjectSizes = trackStoredObjects(server);
    const { target } = await createTestUpload(user);
    const { writeObject } = mediaStore;
    vi.spyOn(mediaStore, 'writeObject')
      .mockImplementationOnce(writeObject)
      .mockImplementationOnce(async (key, content) => {
        await user.api.delete(target).expect(204);
        await writeObject(key, content);
      });
    onTestFinished(() => void vi.restoreAllMocks());

    const response = await user.api.put(target).send(jpeg);

    expect(response).toMatchObject({ status: 409, body: { code: 'upload_cancelled' } });
    expect(listObjectSizes()).toEqual([]);
  });

  it('refuses a PUT that arrives after it', async () => {
    const { target } = await createTestUpload(user);
    await user.api.delete(target).expect(204);

    const response = await user.api.put(target).send(jpeg);

    expect(response).toMatchObject({ status: 409, body: { code: 'upload_cancelled' } });
  });

  it('returns 204 on a replay', async () => {
    const { target } = await createTestUpload(user);
    await user.api.delete(target).expect(204);

    const response = await user.api.delete(target);

    expect(response.status).toBe(204);
  });

  it("returns 404 for another user's upload", async () => {
    const { target } = await createTestUpload(user);

    const response = await otherUser.api.delete(target);

    expect(response.status).toBe(404);
  });

  it('returns 409 for an upload that is attached', async () => {
    const { key } = await uploadTestImage(user);
    await user.api.put('/me/avatar').send({ mediaKey: key }).expect(200);

    const response = await user.api.delete(`/media/uploads/${key}`);

    expect(response).toMatchObject({ status: 409, body: { code: 'upload_attached' } });
  });
});

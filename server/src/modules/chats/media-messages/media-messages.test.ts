import { describe, expect, it } from 'vitest';

import { getMessagePage, postTestMessage } from '../../../../test/support/chat-messages.ts';
import {
  createTestUpload,
  createTestVideo,
  startStreamedPut,
  trackStoredObjects,
  uploadTestImage,
} from '../../../../test/support/media.ts';
import { createTestEvent } from '../../../../test/support/test-event.ts';
import { startTestServer, waitForJobs } from '../../../../test/support/test-server.ts';
import { createTestUser } from '../../../../test/support/test-user.ts';
import { reportReason, reports } from '../../../db/tables/moderation.ts';
import { blocks } from '../../../db/tables/users.ts';

const MEGABYTE = 1024 * 1024;

const server = await startTestServer();

async function createTestChat() {
  const {
    event,
    organiser: sender,
    members: [reader],
  } = await createTestEvent(server);
  const { chatId } = event;
  const uploadInput = { purpose: 'message', eventId: event.id, chatId };
  const postMedia = (id) =>
    sender.api.post(`/chats/${chatId}/messages`).send({ id, kind: 'media', body: 'Caption' });

  async function sendPhoto() {
    const { key } = await uploadTestImage(sender, uploadInput);
    return (await postMedia(key).expect(200)).body;
  }
  return { chatId, sender, reader, uploadInput, postMedia, sendPhoto };
}

describe('a media message', () => {
  it('is stored once on a replay', async () => {
    const { postMedia, sendPhoto } = await createTestChat();
    const message = await sendPhoto();

    expect((await postMedia(message.id)).body).toEqual(message);
  });

  it('returns 422 before its upload is complete', async () => {
    const { sender, uploadInput, postMedia } = await createTestChat();
    const { id } = await createTestUpload(sender, uploadInput);

    expect(await postMedia(id)).toMatchObject({
      status: 422,
      body: { code: 'media_not_uploaded' },
    });
  });

  it('loses its object when it is deleted', async () => {
    const { sender, sendPhoto } = await createTestChat();
    const listObjectSizes = trackStoredObjects(server);
    const { id } = await sendPhoto();

    await sender.api.delete(`/messages/${id}`).expect(200);
    await waitForJobs(server);

    expect(listObjectSizes()).toEqual([]);
  });

  it('is readable by staff while a report of it is open', async () => {
    const { reader, sendPhoto } = await createTestChat();
    const { id } = await sendPhoto();
    const staffUser = await createTestUser(server, { isStaff: true });
    const report = { reporterId: reader.id, reason: reportReason.enumValues[0], messageText: '' };

    await server.context.db.insert(reports).values({ ...report, messageId: id, mediaKey: id });

    expect((await staffUser.api.get(`/media/${id}`)).status).toBe(200);
  });
});

describe('DELETE /media/uploads/{id}', () => {
  it('acceptance 7: cancelling a 60 MB video midway marks its message and leaves no object', async () => {
    const { chatId, sender, uploadInput } = await createTestChat();
    const listObjectSizes = trackStoredObjects(server);
    const video = createTestVideo(60 * MEGABYTE);
    const upload = await createTestUpload(sender, {
      ...uploadInput,
      mime: 'video/mp4',
      bytes: video.length,
    });
    const put = startStreamedPut(server, sender, upload, { 'Content-Length': video.length });
    put.request.write(video.subarray(0, 30 * MEGABYTE));
    await expect.poll(listObjectSizes, { timeout: 20_000 }).toEqual([30 * MEGABYTE]);

    await sender.api.delete(upload.target).expect(204);
    put.request.end(video.subarray(30 * MEGABYTE));

    expect(await put.response).toMatchObject({ status: 409 });
    expect(listObjectSizes()).toEqual([]);
    expect((await getMessagePage(sender, chatId)).items).toMatchObject([
      { id: upload.id, state: 'cancelled', media: null },
      { kind: 'system' },
    ]);
  });

  it('sends no push', async () => {
    const { sender, reader, uploadInput } = await createTestChat();
    const { target } = await createTestUpload(sender, uploadInput);

    await sender.api.delete(target).expect(204);
    await waitForJobs(server);

    expect(server.pushGateway.listPushes(reader.id)).toEqual([]);
  });

  it('does not hide a later message from the unread count', async () => {
    const { chatId, sender, reader, uploadInput } = await createTestChat();
    const { target } = await createTestUpload(sender, uploadInput);
    await sender.api.delete(target).expect(204);
    await reader.api.put(`/chats/${chatId}/read-marker`).send({ sequence: 2 }).expect(204);

    await postTestMessage(sender, chatId);

    expect((await reader.api.get(`/chats/${chatId}`)).body.unreadCount).toBe(1);
  });

  it('withdraws a message that was posted just before it', async () => {
    const { chatId, sender, reader, sendPhoto } = await createTestChat();
    const listObjectSizes = trackStoredObjects(server);
    const { id, revision } = await sendPhoto();

    await sender.api.delete(`/media/uploads/${id}`).expect(204);

    const changes = await getMessagePage(reader, chatId, { afterRevision: revision });
    expect(changes.items).toMatchObject([{ id, state: 'cancelled', body: '', media: null }]);
    expect(listObjectSizes()).toEqual([]);
  });

  it("does not change another user's message that has the upload's id", async () => {
    const { chatId, sender, reader, uploadInput } = await createTestChat();
    const message = await postTestMessage(reader, chatId);
    const { target } = await createTestUpload(sender, { ...uploadInput, id: message.id });

    await sender.api.delete(target).expect(204);

    expect((await getMessagePage(reader, chatId)).items[0]).toEqual(message);
  });
});

describe('GET /chats/{id}/media', () => {
  it('pages the media messages, newest first', async () => {
    const { chatId, reader, sendPhoto } = await createTestChat();
    const messages = [await sendPhoto(), await sendPhoto(), await sendPhoto()];
    const getPage = async (cursor) =>
      (await reader.api.get(`/chats/${chatId}/media`).query({ limit: 2, cursor })).body;

    const firstPage = await getPage();
    const secondPage = await getPage(firstPage.nextCursor);

    expect(firstPage.items).toMatchObject([{ id: messages[2].id }, { id: messages[1].id }]);
    expect(secondPage).toMatchObject({ items: [{ media: messages[0].media }], nextCursor: null });
  });

  it('omits the media of a blocked sender', async () => {
    const { chatId, sender, reader, sendPhoto } = await createTestChat();
    await sendPhoto();

    await server.context.db.insert(blocks).values({ blockerId: reader.id, blockedId: sender.id });

    expect((await reader.api.get(`/chats/${chatId}/media`)).body.items).toEqual([]);
  });

  it('returns 404 to a non-participant', async () => {
    const { chatId } = await createTestChat();
    const user = await createTestUser(server);

    expect((await user.api.get(`/chats/${chatId}/media`)).status).toBe(404);
  });
});

import { describe, expect, it } from 'vitest';

import { createTestUpload, uploadTestImage } from '../../../test/support/media.ts';
import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createAnonymousClient, createTestUser } from '../../../test/support/test-user.ts';

const server = await startTestServer();
const user = await createTestUser(server);
const staffUser = await createTestUser(server, { isStaff: true });
const avatar = await uploadTestImage(await createTestUser(server));

it('serves an avatar to any session', async () => {
  const response = await user.api.get(`/media/${avatar.key}`);

  expect(response.body).toHaveLength(avatar.bytes);
  expect(response.headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'private, max-age=31536000, immutable',
    'x-content-type-options': 'nosniff',
  });
});

it('returns 401 without a session', async () => {
  const response = await createAnonymousClient(server).get(`/media/${avatar.key}`);

  expect(response.status).toBe(401);
});

it('returns 404 for an upload without content', async () => {
  const { id } = await createTestUpload(user);

  const response = await user.api.get(`/media/${id}`);

  expect(response.status).toBe(404);
});

describe.each(['message', 'receipt'])('purpose %s', (purpose) => {
  async function uploadToEvent() {
    const { event, organiser, members } = await createTestEvent(server);
    const { key } = await uploadTestImage(organiser, { purpose, eventId: event.id });
    return { event, organiser, member: members[0], path: `/media/${key}` };
  }

  it('is served to a participant', async () => {
    const { member, path } = await uploadToEvent();

    expect((await member.api.get(path)).status).toBe(200);
  });

  it('returns 404 to a non-participant, including staff', async () => {
    const { path } = await uploadToEvent();

    expect((await user.api.get(path)).status).toBe(404);
    expect((await staffUser.api.get(path)).status).toBe(404);
  });

  it('returns 404 to a removed participant', async () => {
    const { event, organiser, member, path } = await uploadToEvent();

    await organiser.api.delete(`/events/${event.id}/participants/${member.id}`).expect(204);

    expect((await member.api.get(path)).status).toBe(404);
  });
});

describe('purpose idDocument', () => {
  it('is served to staff without caching', async () => {
    const { key } = await uploadTestImage(user, { purpose: 'idDocument' });

    const response = await staffUser.api.get(`/media/${key}`);

    expect(response).toMatchObject({ status: 200, headers: { 'cache-control': 'no-store' } });
  });

  it('returns 404 to its owner', async () => {
    const { key } = await uploadTestImage(user, { purpose: 'idDocument' });

    expect((await user.api.get(`/media/${key}`)).status).toBe(404);
  });
});

describe('the Range header', () => {
  const requestRange = (range) => user.api.get(`/media/${avatar.key}`).set('Range', range);

  it('selects a part of the content', async () => {
    const response = await requestRange('bytes=0-1');

    expect(response.status).toBe(206);
    expect(response.headers['content-range']).toBe(`bytes 0-1/${avatar.bytes}`);
    expect([...response.body]).toEqual([0xff, 0xd8]);
  });

  it('returns 416 when it starts past the end', async () => {
    const response = await requestRange(`bytes=${avatar.bytes}-`);

    expect(response.status).toBe(416);
    expect(response.headers['content-range']).toBe(`bytes */${avatar.bytes}`);
  });

  it.each(['malformed', 'bytes=0-1,5-6'])('is ignored when it is %s', async (range) => {
    const response = await requestRange(range);

    expect(response.status).toBe(200);
    expect(response.body).toHaveLength(avatar.bytes);
  });
});

import { expect, it } from 'vitest';

import {
  createTestUpload,
  trackStoredObjects,
  uploadTestImage,
} from '../../../test/support/media.ts';
import { startTestServer, waitForJobs } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';

const server = await startTestServer();

async function setNewAvatar(user) {
  const { key } = await uploadTestImage(user);
  await user.api.put('/me/avatar').send({ mediaKey: key }).expect(200);
  return key;
}

it('sets the avatar before the profile is complete', async () => {
  const user = await createTestUser(server, { displayName: '' });
  const { key } = await uploadTestImage(user);

  const response = await user.api.put('/me/avatar').send({ mediaKey: key });

  expect(response.body.avatarUrl).toBe(`/media/${key}`);
});

it('keeps the avatar on a replay', async () => {
  const user = await createTestUser(server);
  const key = await setNewAvatar(user);

  await user.api.put('/me/avatar').send({ mediaKey: key }).expect(200);

  expect((await user.api.get(`/media/${key}`)).status).toBe(200);
});

it('deletes the avatar that it replaces', async () => {
  const user = await createTestUser(server);
  const listObjectSizes = trackStoredObjects(server);
  const previousKey = await setNewAvatar(user);

  await setNewAvatar(user);
  await waitForJobs(server);

  expect((await user.api.get(`/media/${previousKey}`)).status).toBe(404);
  expect(listObjectSizes()).toHaveLength(1);
});

it('removes the avatar and its object', async () => {
  const user = await createTestUser(server);
  const listObjectSizes = trackStoredObjects(server);
  await setNewAvatar(user);

  const response = await user.api.delete('/me/avatar');
  await waitForJobs(server);

  expect(response.body.avatarUrl).toBeNull();
  expect(listObjectSizes()).toEqual([]);
});

it.each([
  ['an upload without content', async (user) => (await createTestUpload(user)).id],
  ['an ID document', async (user) => (await uploadTestImage(user, { purpose: 'idDocument' })).key],
  ["another user's upload", async () => (await uploadTestImage(await createTestUser(server))).key],
])('returns 422 for %s and keeps the current avatar', async (_name, createMediaKey) => {
  const user = await createTestUser(server);
  const currentKey = await setNewAvatar(user);
  const mediaKey = await createMediaKey(user);

  const response = await user.api.put('/me/avatar').send({ mediaKey });

  expect(response).toMatchObject({ status: 422, body: { code: 'media_not_uploaded' } });
  expect((await user.api.get('/me')).body.avatarUrl).toBe(`/media/${currentKey}`);
});

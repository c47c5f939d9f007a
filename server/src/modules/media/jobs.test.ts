import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import {
  createTestUpload,
  trackStoredObjects,
  uploadTestImage,
} from '../../../test/support/media.ts';
import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer, waitForJobs } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';
import { events } from '../../db/tables/events.ts';
import { media } from '../../db/tables/media.ts';
import { cleanUpMediaJob } from './jobs.ts';

const server = await startTestServer();
const user = await createTestUser(server);

async function setUploadAge(key, ageHours) {
  const updatedAt = dayjs().subtract(ageHours, 'hour').toISOString();
  await server.context.db.update(media).set({ updatedAt }).where(eq(media.key, key));
}

async function runCleanup() {
  await cleanUpMediaJob.run(server.context, {});
  await waitForJobs(server);
}

it.each([
  { action: 'keeps', ageHours: 23, expectedObjectCount: 1 },
  { action: 'deletes', ageHours: 25, expectedObjectCount: 0 },
])(
  '$action an upload that is unattached for $ageHours hours',
  async ({ ageHours, expectedObjectCount }) => {
    const listObjectSizes = trackStoredObjects(server);
    const { key } = await uploadTestImage(user);
    await setUploadAge(key, ageHours);

    await runCleanup();

    expect(listObjectSizes()).toHaveLength(expectedObjectCount);
  },
);

it('keeps attached media', async () => {
  const { key } = await uploadTestImage(user);
  await user.api.put('/me/avatar').send({ mediaKey: key }).expect(200);
  await setUploadAge(key, 25);

  await runCleanup();

  expect((await user.api.get(`/media/${key}`)).status).toBe(200);
});

it('keeps an old upload whose POST was just replayed', async () => {
  const { key } = await uploadTestImage(user);
  await setUploadAge(key, 25);
  await createTestUpload(user, { id: key });

  await runCleanup();

  expect((await user.api.get(`/media/${key}`)).status).toBe(200);
});

it('lets a client restart an expired upload under the same id', async () => {
  const { id } = await createTestUpload(user);
  await setUploadAge(id, 25);
  await runCleanup();

  const { key } = await uploadTestImage(user, { id });

  expect(key).toBe(id);
});

it('deletes the media of a deleted event', async () => {
  const { event, organiser } = await createTestEvent(server, { memberCount: 0 });
  const listObjectSizes = trackStoredObjects(server);
  await uploadTestImage(organiser, { purpose: 'receipt', eventId: event.id });
  await server.context.db.delete(events).where(eq(events.id, event.id));

  await runCleanup();

  expect(listObjectSizes()).toEqual([]);
});

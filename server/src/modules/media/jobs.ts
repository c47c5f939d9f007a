import dayjs from 'dayjs';
import { z } from 'zod';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { defineJob, enqueueJob } from '../../jobs/define-job.ts';
import { deleteUnusedMedia } from './repository.ts';

const UPLOAD_EXPIRY_HOURS = 24;
/** Lower than the default priority, so that pushes run first. */
const DELETION_PRIORITY = 10;

export const deleteObjectsJob = defineJob({
  name: 'delete_media_objects',
  payload: z.object({ objectKeys: z.array(z.uuid()) }),
  async run(context, { objectKeys }) {
    for (const objectKey of objectKeys) await context.adapters.mediaStore.deleteObject(objectKey);
  },
});

export async function enqueueObjectDeletion(
  context: ServerContext,
  objectKeys: string[],
): Promise<void> {
  if (objectKeys.length === 0) return;
  await enqueueJob(context, deleteObjectsJob, { objectKeys }, { priority: DELETION_PRIORITY });
}

export const cleanUpMediaJob = defineJob({
  name: 'clean_up_media',
  payload: z.object({}),
  schedule: '17 * * * *',
  run: (context) =>
    runTransaction(context, async (context) => {
      const expiredAt = dayjs().subtract(UPLOAD_EXPIRY_HOURS, 'hour').toISOString();
      await enqueueObjectDeletion(context, await deleteUnusedMedia(context.db, expiredAt));
    }),
});

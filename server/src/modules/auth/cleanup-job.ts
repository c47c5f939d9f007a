import dayjs from 'dayjs';
import { z } from 'zod';

import { defineJob } from '../../jobs/define-job.ts';
import {
  deleteExpiredCodes,
  deleteExpiredLimits,
  deleteSessionsUnusedSince,
} from './repository.ts';
import { deleteExpiredNonces } from './social/repository.ts';

/** More than a year, so that a group that meets annually stays signed in. */
const SESSION_IDLE_TIMEOUT_DAYS = 400;

export const cleanupJob = defineJob({
  name: 'delete_expired_sign_in_data',
  payload: z.object({}),
  schedule: '17 * * * *',
  async run({ db }) {
    const idleCutoffAt = dayjs().subtract(SESSION_IDLE_TIMEOUT_DAYS, 'day').toISOString();
    await deleteExpiredCodes(db);
    await deleteExpiredNonces(db);
    await deleteExpiredLimits(db);
    await deleteSessionsUnusedSince(db, idleCutoffAt);
  },
});

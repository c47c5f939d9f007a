import { z } from 'zod';

import { runTransaction } from '../../db/transaction.ts';
import { defineJob } from '../../jobs/define-job.ts';
import { lockEvent } from '../access/index.ts';
import { removeExpiredMembers } from './member-changes.ts';
import { listEventIdsWithExpiredMembers } from './repository.ts';

/** Ends the calls in which no member is left to send a heartbeat. */
export const expiryJob = defineJob({
  name: 'remove_expired_call_members',
  payload: z.object({}),
  schedule: '* * * * *',
  async run(context) {
    for (const eventId of await listEventIdsWithExpiredMembers(context.db)) {
      await runTransaction(context, async (context) => {
        const event = await lockEvent(context.db, eventId);
        if (event) await removeExpiredMembers(context, event);
      });
    }
  },
});

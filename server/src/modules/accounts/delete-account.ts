import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { enqueueJob } from '../../jobs/define-job.ts';
import { removeIdentities, revokeAllSessions } from '../auth/index.ts';
import { deleteUserMedia } from '../media/index.ts';
import { eraseSosPositions } from '../sos/index.ts';
import { anonymizeUser } from '../users/index.ts';
import { eraseMessagesJob } from './erase-messages-job.ts';
import { leaveAllEvents } from './leave-events.ts';
import { deleteUserRows, detachReceipts } from './repository.ts';
import { USER_DATA_RULES } from './user-data.ts';

export function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    await anonymizeUser(context, userId);
    await leaveAllEvents(context, userId);
    await revokeAllSessions(context, userId);
    await removeIdentities(context, userId);
    for (const rule of USER_DATA_RULES) {
      if (rule.isErased) await deleteUserRows(context.db, rule, userId);
    }
    await eraseSosPositions(context.db, userId);
    await detachReceipts(context.db, userId);
    await deleteUserMedia(context, userId);
    await enqueueJob(context, eraseMessagesJob, { userId });
  });
}

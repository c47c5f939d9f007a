import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { enqueueJob } from '../../jobs/define-job.ts';
import { revokeAllSessions } from '../auth/index.ts';
import { deleteUserMedia } from '../media/index.ts';
import { eraseSosPositions } from '../sos/index.ts';
import { anonymizeUser, getNotificationSettings, getUser } from '../users/index.ts';
import { eraseMessagesJob } from './erase-messages-job.ts';
import { leaveAllEvents } from './leave-events.ts';
import { deleteUserRows, detachReceipts, selectUserRows } from './repository.ts';
import type { AccountExport } from './schemas.ts';
import { USER_DATA_RULES } from './user-data.ts';

export async function exportAccount(
  context: ServerContext,
  userId: string,
): Promise<AccountExport> {
  const records: AccountExport['records'] = {};
  for (const rule of USER_DATA_RULES) {
    if (rule.exportName) records[rule.exportName] = await selectUserRows(context.db, rule, userId);
  }
  return {
    exportedAt: new Date().toISOString(),
    profile: await getUser(context, userId),
    notificationSettings: await getNotificationSettings(context, userId),
    records,
  };
}

export function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    await anonymizeUser(context, userId);
    await revokeAllSessions(context, userId);
    for (const rule of USER_DATA_RULES) {
      if (rule.isErased) await deleteUserRows(context.db, rule, userId);
    }
    await eraseSosPositions(context.db, userId);
    await detachReceipts(context.db, userId);
    await deleteUserMedia(context, userId);
    await enqueueJob(context, eraseMessagesJob, { userId });
    // This is last, because it locks the events and their chats until the commit.
    await leaveAllEvents(context, userId);
  });
}

import type { PushDevice } from '../../adapters/push-gateway.ts';
import type { ServerContext } from '../../context.ts';
import { enqueueJob } from '../../jobs/define-job.ts';
import { deliverPushJob } from './jobs.ts';
import { deleteSessionToken, saveToken } from './repository.ts';
import { isUrgentPush, truncateText } from './rules.ts';
import type { PushData } from './schemas.ts';

// APNs and FCM refuse a payload over 4,096 bytes. A code unit takes at most 3 bytes of UTF-8.
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 240;
const URGENT_JOB_PRIORITY = -100;

interface PushToken extends PushDevice {
  sessionId: string;
}

export interface PushService {
  /** Queues a push to every device of `userIds`. Inside a transaction, it is sent on commit. */
  send(userIds: string[], title: string, body: string, data: PushData): Promise<void>;
  /** Sends the user's pushes to `token` for as long as the token's session exists. */
  registerToken(userId: string, token: PushToken): Promise<void>;
  unregisterToken(sessionId: string): Promise<void>;
}

export function createPushService(context: ServerContext): PushService {
  return {
    async send(userIds, title, body, data) {
      if (userIds.length === 0 || !context.adapters.pushGateway) return;
      const push = {
        userIds,
        title: truncateText(title, MAX_TITLE_LENGTH),
        body: truncateText(body, MAX_BODY_LENGTH),
        data,
        queuedAtMs: Date.now(),
      };
      const priority = isUrgentPush(data) ? URGENT_JOB_PRIORITY : undefined;
      await enqueueJob(context, deliverPushJob, push, { priority });
    },
    registerToken: (userId, token) => saveToken(context.db, { ...token, userId }),
    unregisterToken: (sessionId) => deleteSessionToken(context.db, sessionId),
  };
}

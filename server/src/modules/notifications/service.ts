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

export interface Push {
  userIds: string[];
  title: string;
  body: string;
  data: PushData;
}

export interface PushService {
  /** Queues a push to every device of `userIds`. Inside a transaction, it is sent on commit. */
  send(userIds: string[], title: string, body: string, data: PushData): Promise<void>;
  /** As `send` for each of `pushes`, in one job. */
  sendBatch(pushes: Push[]): Promise<void>;
  /** Sends the user's pushes to `token` for as long as the token's session exists. */
  registerToken(userId: string, token: PushToken): Promise<void>;
  unregisterToken(sessionId: string): Promise<void>;
}

async function enqueuePushes(context: ServerContext, pushes: Push[]): Promise<void> {
  const payloads = pushes
    .filter(({ userIds }) => userIds.length > 0)
    .map(({ userIds, title, body, data }) => ({
      userIds,
      title: truncateText(title, MAX_TITLE_LENGTH),
      body: truncateText(body, MAX_BODY_LENGTH),
      data,
      queuedAtMs: Date.now(),
    }));
  if (payloads.length === 0 || !context.adapters.pushGateway) return;

  const isUrgent = payloads.some(({ data }) => isUrgentPush(data));
  const priority = isUrgent ? URGENT_JOB_PRIORITY : undefined;
  await enqueueJob(context, deliverPushJob, payloads, { priority });
}

export function createPushService(context: ServerContext): PushService {
  return {
    send: (userIds, title, body, data) => enqueuePushes(context, [{ userIds, title, body, data }]),
    sendBatch: (pushes) => enqueuePushes(context, pushes),
    registerToken: (userId, token) => saveToken(context.db, { ...token, userId }),
    unregisterToken: (sessionId) => deleteSessionToken(context.db, sessionId),
  };
}

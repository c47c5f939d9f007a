import { defineJob } from '../../jobs/define-job.ts';
import { filterPushRecipients } from '../users/index.ts';
import { listDevices } from './repository.ts';
import { getPushCategory, isPushExpired, isUrgentPush } from './rules.ts';
import { pushJobSchema } from './schemas.ts';

/** Reads the tokens at each attempt, so that a retry skips a device that has since signed out. */
export const deliverPushJob = defineJob({
  name: 'deliver_push',
  payload: pushJobSchema,
  async run(context, { queuedAtMs, ...push }) {
    const { data } = push;
    if (isPushExpired(data, Date.now() - queuedAtMs)) return;

    // Neither a notification setting nor a block silences an urgent push.
    const isUrgent = isUrgentPush(data);
    const origin = { category: getPushCategory(data), senderId: data.senderId };
    const userIds = isUrgent
      ? push.userIds
      : await filterPushRecipients(context, push.userIds, origin);
    const devices = await listDevices(context.db, userIds);
    await context.adapters.pushGateway?.deliverPush({ ...push, userIds, devices, isUrgent });
  },
});

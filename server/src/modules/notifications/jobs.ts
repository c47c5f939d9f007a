import { defineJob } from '../../jobs/define-job.ts';
import { listDevices } from './repository.ts';
import { isUrgentPush } from './rules.ts';
import { pushJobSchema } from './schemas.ts';

/** Reads the tokens at each attempt, so that a retry skips a device that has since signed out. */
export const deliverPushJob = defineJob({
  name: 'deliver_push',
  payload: pushJobSchema,
  async run({ db, adapters }, push) {
    await adapters.pushGateway?.deliverPush({
      ...push,
      devices: await listDevices(db, push.userIds),
      isUrgent: isUrgentPush(push.data),
    });
  },
});

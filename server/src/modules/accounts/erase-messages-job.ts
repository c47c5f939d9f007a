import { z } from 'zod';

import { idSchema } from '../../http/schemas.ts';
import { defineJob } from '../../jobs/define-job.ts';
import { eraseMessage } from '../chats/index.ts';
import { listMediaAndLocationMessageIds } from './repository.ts';

/** Each message has its own transaction, because a long lock on a chat would delay an SOS. */
export const eraseMessagesJob = defineJob({
  name: 'erase_deleted_user_messages',
  payload: z.object({ userId: idSchema }),
  async run(context, { userId }) {
    for (const messageId of await listMediaAndLocationMessageIds(context.db, userId)) {
      await eraseMessage(context, messageId);
    }
  },
});

import { z } from 'zod';

import { idSchema } from '../../http/schemas.ts';

/**
 * What a system message reports. The app words it, with the message's sender as the actor.
 * `userId` names the other person involved: a stored display name would outlive its account.
 */
export const systemPayloadSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('participantJoined') }),
    z.object({ type: z.literal('participantRemoved'), userId: idSchema }),
    z.object({ type: z.literal('eventUpdated'), fields: z.array(z.string()) }),
    z.object({
      type: z.enum(['expenseAdded', 'expenseUpdated', 'expenseDeleted']),
      expenseId: idSchema,
      title: z.string(),
      amountMinor: z.int(),
      currency: z.string(),
    }),
  ])
  .meta({ id: 'SystemPayload' });
export type SystemPayload = z.infer<typeof systemPayloadSchema>;

import { z } from 'zod';

import { idSchema, instantSchema } from '../../http/schemas.ts';

/**
 * What a system message reports. The app words it, with the message's sender as the actor.
 * `userId` names the other person involved: a stored display name would outlive its account.
 */
export const systemPayloadSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('participantJoined') }),
    z.object({ type: z.literal('participantRemoved'), userId: idSchema }),
    z.object({
      type: z.enum([
        'participantReadmitted',
        'participantPromoted',
        'participantDemoted',
        'eventHandedOver',
      ]),
      userId: idSchema,
    }),
    z.object({ type: z.enum(['eventCancelled', 'eventEnded']) }),
    z.object({ type: z.literal('eventUpdated'), fields: z.array(z.string()) }),
    z.object({
      type: z.enum([
        'expenseAdded',
        'expenseUpdated',
        'expenseDeleted',
        'expenseRestored',
        'expenseRepeated',
        'recurrenceStopped',
      ]),
      expenseId: idSchema,
      title: z.string(),
      amountMinor: z.int(),
      currency: z.string(),
    }),
    z.object({ type: z.literal('expensesImported') }),
    z.object({ type: z.literal('guestClaimed') }),
    z.object({ type: z.literal('sosRaised'), sosId: idSchema, at: instantSchema }),
    z.object({ type: z.enum(['sosResponded', 'sosResolved']), sosId: idSchema, userId: idSchema }),
    z.object({ type: z.literal('callStarted') }),
    z.object({ type: z.literal('callEnded'), durationS: z.int() }),
  ])
  .meta({ id: 'SystemPayload' });
export type SystemPayload = z.infer<typeof systemPayloadSchema>;

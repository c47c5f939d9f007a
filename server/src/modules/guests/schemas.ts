import { z } from 'zod';

import { eventType } from '../../db/tables/events.ts';
import { createTextSchema, idSchema } from '../../http/schemas.ts';
import { currencyBalanceSchema } from '../expenses/index.ts';
import { displayNameSchema } from '../users/index.ts';

export const guestInputSchema = z
  .object({ id: idSchema, displayName: displayNameSchema })
  .meta({ id: 'GuestInput' });
export type GuestInput = z.infer<typeof guestInputSchema>;

export const guestParamsSchema = z.object({ id: idSchema, userId: idSchema });
export const claimParamsSchema = z.object({ token: createTextSchema(1, 200) });

export const claimLinkSchema = z.object({ url: z.string() }).meta({ id: 'ClaimLink' });

export const claimPreviewSchema = z
  .object({
    eventId: idSchema,
    eventTitle: z.string(),
    eventType: z.enum(eventType.enumValues),
    guestName: z.string(),
    balances: z.array(currencyBalanceSchema),
  })
  .meta({ id: 'ClaimPreview' });
export type ClaimPreview = z.infer<typeof claimPreviewSchema>;

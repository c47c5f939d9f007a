import { z } from 'zod';

import { idSchema } from '../../../http/schemas.ts';
import { transferSchema } from '../balances/schemas.ts';

const ledgerMemberSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    joinIndex: z.int(),
  })
  .meta({ id: 'LedgerMember' });

export const settlementPlanSchema = z
  .object({
    eventTitle: z.string(),
    transfers: z.array(transferSchema),
    members: z.array(ledgerMemberSchema).describe('The people that the plan names.'),
  })
  .meta({ id: 'SettlementPlan' });
export type SettlementPlan = z.infer<typeof settlementPlanSchema>;

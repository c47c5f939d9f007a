import { z } from 'zod';

import { settlementStatus } from '../../../db/tables/expenses.ts';
import { createPageSchema } from '../../../http/pagination.ts';
import { currencySchema, idSchema, instantSchema } from '../../../http/schemas.ts';
import { transferSchema } from '../balances/schemas.ts';
import { positiveAmountSchema } from '../schemas.ts';

const statusSchema = z.enum(settlementStatus.enumValues).meta({ id: 'SettlementStatus' });
export type SettlementStatus = z.infer<typeof statusSchema>;

const ledgerMemberSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    joinIndex: z.int(),
  })
  .meta({ id: 'LedgerMember' });
export type LedgerMember = z.infer<typeof ledgerMemberSchema>;

// The people and the event are named in place, because a removed participant can list neither.
const plannedTransferSchema = z
  .object({
    ...transferSchema.shape,
    sender: ledgerMemberSchema,
    recipient: ledgerMemberSchema,
    allowedStatuses: z.array(statusSchema).describe('The statuses that the caller may set.'),
  })
  .meta({ id: 'PlannedTransfer' });

export const settlementPlanSchema = z
  .object({ eventTitle: z.string(), transfers: z.array(plannedTransferSchema) })
  .meta({ id: 'SettlementPlan' });
export type SettlementPlan = z.infer<typeof settlementPlanSchema>;

export const settlementSchema = z
  .object({
    id: idSchema,
    eventId: idSchema,
    eventTitle: z.string(),
    ...plannedTransferSchema.shape,
    status: statusSchema,
    canWithdraw: z.boolean(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'Settlement' });
export type Settlement = z.infer<typeof settlementSchema>;

export const settlementPageSchema = createPageSchema(settlementSchema, 'SettlementPage');

export const settlementSortKeySchema = z.object({ isOpen: z.boolean(), sequence: z.int() });
export type SettlementSortKey = z.infer<typeof settlementSortKeySchema>;

export const settlementInputSchema = z
  .object({
    id: idSchema,
    fromId: idSchema,
    toId: idSchema,
    amountMinor: positiveAmountSchema,
    currency: currencySchema,
    status: statusSchema,
  })
  .refine(({ fromId, toId }) => fromId !== toId, 'fromId and toId must differ')
  .meta({ id: 'SettlementInput' });
export type SettlementInput = z.infer<typeof settlementInputSchema>;

export const settlementUpdateSchema = z
  .object({
    status: statusSchema,
    amountMinor: positiveAmountSchema.optional().describe('The amount that was actually paid.'),
  })
  .meta({ id: 'SettlementUpdate' });
export type SettlementUpdate = z.infer<typeof settlementUpdateSchema>;

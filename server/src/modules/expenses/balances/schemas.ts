import { z } from 'zod';

import { eventType } from '../../../db/tables/events.ts';
import { createPageSchema } from '../../../http/pagination.ts';
import { idSchema, instantInputSchema, instantSchema } from '../../../http/schemas.ts';

export const currencyBalanceSchema = z
  .object({
    currency: z.string(),
    amountMinor: z.int().describe('Positive if the person is owed money, negative if they owe.'),
  })
  .meta({ id: 'CurrencyBalance' });
export type CurrencyBalance = z.infer<typeof currencyBalanceSchema>;

const balanceSchema = z
  .object({
    userId: idSchema,
    ...currencyBalanceSchema.shape,
    paidMinor: z.int(),
    shareMinor: z.int(),
    sentMinor: z.int(),
    receivedMinor: z.int(),
  })
  .meta({ id: 'Balance' });
export type Balance = z.infer<typeof balanceSchema>;

export const transferSchema = z
  .object({ fromId: idSchema, toId: idSchema, currency: z.string(), amountMinor: z.int() })
  .meta({ id: 'Transfer' });
export type Transfer = z.infer<typeof transferSchema>;

export const eventBalancesSchema = z
  .object({
    balances: z.array(balanceSchema),
    transfers: z.array(transferSchema).describe('Excludes the settlements that are marked paid.'),
    lastSettledAt: instantSchema
      .optional()
      .describe('When a settlement was last paid or confirmed.'),
  })
  .meta({ id: 'EventBalances' });
export type EventBalances = z.infer<typeof eventBalancesSchema>;

const myEventBalanceSchema = z
  .object({
    eventId: idSchema,
    title: z.string(),
    type: z.enum(eventType.enumValues),
    isRemoved: z.boolean().describe('Whether the caller has left or was removed from the event.'),
    balances: z.array(currencyBalanceSchema),
  })
  .meta({ id: 'MyEventBalance' });
export type MyEventBalance = z.infer<typeof myEventBalanceSchema>;

export const myEventBalancePageSchema = createPageSchema(
  myEventBalanceSchema,
  'MyEventBalancePage',
);

export const eventBalanceSortKeySchema = z.object({
  isOpen: z.boolean(),
  createdAt: instantInputSchema,
  eventId: idSchema,
});
export type EventBalanceSortKey = z.infer<typeof eventBalanceSortKeySchema>;

const balanceTotalSchema = z
  .object({
    currency: z.string(),
    owedMinor: z.number().describe("The sum of the caller's positive balances."),
    owingMinor: z.number().describe("The sum of the caller's debts, as a positive amount."),
  })
  .meta({ id: 'BalanceTotal' });
export type BalanceTotal = z.infer<typeof balanceTotalSchema>;

export const balanceTotalsSchema = z
  .object({ totals: z.array(balanceTotalSchema) })
  .meta({ id: 'BalanceTotals' });

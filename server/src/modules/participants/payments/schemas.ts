import { z } from 'zod';

import { createPageSchema } from '../../../http/pagination.ts';
import {
  amountMinorSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from '../../../http/schemas.ts';
import { paymentSchema } from '../schemas.ts';

export const paymentInputSchema = z
  .object({
    amountPaidMinor: amountMinorSchema.describe('The total paid so far. 0 clears the record.'),
  })
  .meta({ id: 'PaymentInput' });
export type PaymentInput = z.infer<typeof paymentInputSchema>;

export const refundInputSchema = z
  .object({ amountMinor: amountMinorSchema.min(1), status: z.enum(['refundPending', 'refunded']) })
  .meta({ id: 'RefundInput' });
export type RefundInput = z.infer<typeof refundInputSchema>;

export const feeTotalsSchema = z
  .object({
    collectedMinor: z.int().describe('Fees paid, less completed refunds'),
    outstandingMinor: z.int().describe('What the active participants still have to pay'),
    refundPendingMinor: z.int(),
  })
  .meta({ id: 'FeeTotals' });
export type FeeTotals = z.infer<typeof feeTotalsSchema>;

const formerPaymentSchema = paymentSchema
  .extend({
    eventId: idSchema,
    eventTitle: z.string(),
    currency: z.string(),
    removedAt: instantSchema.nullable(),
  })
  .meta({ id: 'FormerPayment' });
export type FormerPayment = z.infer<typeof formerPaymentSchema>;

export const formerPaymentPageSchema = createPageSchema(formerPaymentSchema, 'FormerPaymentPage');

export const formerPaymentCursorSchema = z.object({
  removedAt: instantInputSchema,
  eventId: idSchema,
});
export type FormerPaymentCursor = z.infer<typeof formerPaymentCursorSchema>;

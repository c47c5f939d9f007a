import { z } from 'zod';

import { participantRole, participantStatus, paymentStatus } from '../../db/tables/events.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { amountMinorSchema, idSchema } from '../../http/schemas.ts';

export const roleSchema = z.enum(participantRole.enumValues).meta({ id: 'ParticipantRole' });

/** What an avatar needs. */
export const participantPreviewSchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    joinIndex: z.int(),
  })
  .meta({ id: 'ParticipantPreview' });

export const paymentSchema = z.object({
  paymentStatus: z.enum(paymentStatus.enumValues).meta({ id: 'PaymentStatus' }),
  amountPaidMinor: amountMinorSchema,
  refundAmountMinor: amountMinorSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

export const participantSchema = z
  .object({
    ...participantPreviewSchema.shape,
    eventId: idSchema,
    role: roleSchema,
    status: z.enum(participantStatus.enumValues),
    hasLeft: z.boolean().describe('Whether a removed participant left by themselves'),
    isPlaceholder: z.boolean(),
    joinedVia: idSchema.nullable(),
    // The payment fields are sent only to the participant and to those who manage payments.
    ...paymentSchema.partial().shape,
  })
  .meta({ id: 'Participant' });
export type Participant = z.infer<typeof participantSchema>;

export const participantPageSchema = createPageSchema(participantSchema, 'ParticipantPage');

export const roleInputSchema = z
  .object({
    role: z.enum(['coOrganiser', 'member']).describe('member is familyMember in a family event'),
  })
  .meta({ id: 'RoleInput' });
export type RoleInput = z.infer<typeof roleInputSchema>;

export const participantParamsSchema = z.object({ id: idSchema, userId: idSchema });

export const participantCursorSchema = z.int32();

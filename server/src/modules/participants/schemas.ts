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

export const participantSchema = z
  .object({
    ...participantPreviewSchema.shape,
    eventId: idSchema,
    role: roleSchema,
    status: z.enum(participantStatus.enumValues),
    isPlaceholder: z.boolean(),
    joinedVia: idSchema.nullable(),
    // The payment fields are sent only to the participant and to those who manage payments.
    paymentStatus: z.enum(paymentStatus.enumValues).meta({ id: 'PaymentStatus' }).optional(),
    amountPaidMinor: amountMinorSchema.optional(),
  })
  .meta({ id: 'Participant' });
export type Participant = z.infer<typeof participantSchema>;

export const participantPageSchema = createPageSchema(participantSchema, 'ParticipantPage');

export const participantParamsSchema = z.object({ id: idSchema, userId: idSchema });

export const participantCursorSchema = z.int32();

import { z } from 'zod';

import { createPageSchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { verificationStatusSchema } from '../users/index.ts';

export const verificationInputSchema = z
  .object({
    id: idSchema,
    legalName: createTextSchema(1, 120),
    payoutNote: createTextSchema(1, 500),
    documentKey: idSchema.describe('The key of an upload with the purpose idDocument.'),
  })
  .meta({ id: 'VerificationInput' });
export type VerificationInput = z.infer<typeof verificationInputSchema>;

const requestSchema = z
  .object({
    id: idSchema,
    legalName: z.string(),
    payoutNote: z.string(),
    rejectionReason: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'VerificationRequest' });

export const verificationSchema = z
  .object({ status: verificationStatusSchema, latestRequest: requestSchema.optional() })
  .meta({ id: 'Verification' });
export type Verification = z.infer<typeof verificationSchema>;

const pendingRequestSchema = z
  .object({
    ...requestSchema.omit({ rejectionReason: true }).shape,
    userId: idSchema,
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    documentKey: idSchema,
  })
  .meta({ id: 'PendingVerification' });
export type PendingRequest = z.infer<typeof pendingRequestSchema>;

export const pendingRequestPageSchema = createPageSchema(
  pendingRequestSchema,
  'PendingVerificationPage',
);

export const requestCursorSchema = z.object({ createdAt: instantInputSchema, id: idSchema });
export type RequestCursor = z.infer<typeof requestCursorSchema>;

export const decisionSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('verified') }),
    z.object({ status: z.literal('rejected'), rejectionReason: createTextSchema(1, 500) }),
  ])
  .meta({ id: 'VerificationDecision' });
export type Decision = z.infer<typeof decisionSchema>;

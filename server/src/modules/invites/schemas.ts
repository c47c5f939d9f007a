import { z } from 'zod';

import { createPageSchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from '../../http/schemas.ts';
import { eventSchema } from '../events/index.ts';

export const inviteInputSchema = z
  .object({ id: idSchema, targetGroupId: idSchema.optional() })
  .meta({ id: 'InviteInput' });
export type InviteInput = z.infer<typeof inviteInputSchema>;

export const inviteSchema = z
  .object({
    id: idSchema,
    eventId: idSchema,
    token: z.string(),
    url: z.string(),
    targetGroupId: idSchema.nullable(),
    targetGroupName: z.string().nullable(),
    expiresAt: instantSchema,
    revoked: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Invite' });
export type Invite = z.infer<typeof inviteSchema>;

export const invitePageSchema = createPageSchema(inviteSchema, 'InvitePage');

export const invitePreviewSchema = eventSchema
  .pick({
    title: true,
    type: true,
    startAt: true,
    endAt: true,
    timezone: true,
    isPaid: true,
    priceMinor: true,
    currency: true,
  })
  .extend({
    eventId: idSchema,
    originLabel: z.string(),
    organiserName: z.string(),
    participantCount: z.int(),
    isFull: z.boolean(),
    sessionDates: z.array(z.iso.date()).optional().describe("The dates of a workshop's plan"),
    expiresAt: instantSchema,
  })
  .meta({ id: 'InvitePreview' });
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

const receivedInviteSchema = invitePreviewSchema
  .pick({ eventId: true, title: true, type: true, startAt: true, endAt: true, timezone: true })
  .extend({ token: z.string(), inviterName: z.string() })
  .meta({ id: 'ReceivedInvite' });
export type ReceivedInvite = z.infer<typeof receivedInviteSchema>;

export const receivedInvitePageSchema = createPageSchema(
  receivedInviteSchema,
  'ReceivedInvitePage',
);

export const inviteParamsSchema = z.object({ id: idSchema, inviteId: idSchema });

export const tokenParamsSchema = z.object({ token: createTextSchema(1, 200) });

export const inviteCursorSchema = z.object({ createdAt: instantInputSchema, id: idSchema });
export type InviteCursor = z.infer<typeof inviteCursorSchema>;

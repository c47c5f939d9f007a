import { z } from 'zod';

import { createPageSchema } from '../../http/pagination.ts';
import { createTextSchema, idSchema } from '../../http/schemas.ts';

/** Includes the owner. */
export const MAX_MEMBER_COUNT = 500;

const contactSchema = z
  .object({ userId: idSchema, displayName: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'Contact' });
export type Contact = z.infer<typeof contactSchema>;

const editableFieldsSchema = z.object({
  name: createTextSchema(1, 60),
  memberIds: z
    .array(idSchema)
    .max(MAX_MEMBER_COUNT - 1)
    .describe('The members besides the owner'),
});

export const groupInputSchema = editableFieldsSchema
  .extend({ id: idSchema })
  .meta({ id: 'GroupInput' });
export type GroupInput = z.infer<typeof groupInputSchema>;

// A change names the difference, so that an outdated form does not add back someone who has left.
export const groupChangesSchema = z
  .object({
    name: editableFieldsSchema.shape.name,
    addedMemberIds: z.array(idSchema).max(MAX_MEMBER_COUNT),
    removedMemberIds: z.array(idSchema).max(MAX_MEMBER_COUNT),
  })
  .partial()
  .meta({ id: 'GroupChanges' });
export type GroupChanges = z.infer<typeof groupChangesSchema>;

const groupListItemSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    name: z.string(),
    memberCount: z.int(),
    memberPreviews: z.array(contactSchema),
  })
  .meta({ id: 'GroupListItem' });
export type GroupListItem = z.infer<typeof groupListItemSchema>;

export const groupSchema = z
  .object({ id: idSchema, ownerId: idSchema, name: z.string(), members: z.array(contactSchema) })
  .meta({ id: 'Group' });
export type Group = z.infer<typeof groupSchema>;

export const groupPageSchema = createPageSchema(groupListItemSchema, 'GroupPage');
export const contactPageSchema = createPageSchema(contactSchema, 'ContactPage');

export const nameCursorSchema = z.object({ name: createTextSchema(0, 200), id: idSchema });
export type NameCursor = z.infer<typeof nameCursorSchema>;

import { z } from 'zod';

import { verificationStatus } from '../../db/tables/users.ts';
import { createTextSchema, idSchema, instantSchema, placeSchema } from '../../http/schemas.ts';

const VISIBLE_CHARACTER_PATTERN = /[^\p{C}\p{M}\p{Z}\p{Default_Ignorable_Code_Point}]/u;

/** One line of text. Bidirectional controls are removed, since they reorder the text after them. */
export const displayNameSchema = createTextSchema(1, 50)
  .overwrite((name) =>
    name
      .replaceAll(/\p{Bidi_Control}/gu, '')
      .replaceAll(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  )
  .refine((name) => VISIBLE_CHARACTER_PATTERN.test(name), 'expected a visible character');

export const verificationStatusSchema = z
  .enum(verificationStatus.enumValues)
  .meta({ id: 'VerificationStatus' });

/** The caller's own account. It holds contact details, so it is never sent to another user. */
export const userSchema = z
  .object({
    id: idSchema,
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    homeCity: z.string().nullable(),
    homePlace: z.union([placeSchema, z.null()]),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    profileComplete: z.boolean(),
    verification: verificationStatusSchema,
    isStaff: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const profileInputSchema = z
  .object({
    displayName: displayNameSchema,
    homeCity: createTextSchema(0, 200)
      .nullish()
      .describe('A home city without coordinates. It is ignored if homePlace is set.'),
    homePlace: z.union([placeSchema, z.null()]).optional(),
  })
  .meta({ id: 'ProfileInput' });
export type ProfileInput = z.infer<typeof profileInputSchema>;

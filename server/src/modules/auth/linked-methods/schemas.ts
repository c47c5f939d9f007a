import { z } from 'zod';

import { channelSchema, socialProviderSchema } from '../schemas.ts';

const signInMethodSchema = z
  .enum([...channelSchema.options, ...socialProviderSchema.options])
  .meta({ id: 'SignInMethod' });
export type SignInMethod = z.infer<typeof signInMethodSchema>;

export const methodParamsSchema = z.object({ method: signInMethodSchema });

export const linkedMethodsSchema = z
  .object({
    email: z.string().nullable(),
    phone: z.string().nullable(),
    providers: z.array(socialProviderSchema),
  })
  .meta({ id: 'LinkedMethods' });
export type LinkedMethods = z.infer<typeof linkedMethodsSchema>;

import { z } from 'zod';

import { socialProviderSchema } from '../schemas.ts';

export const nonceSchema = z.object({ nonce: z.string() }).meta({ id: 'Nonce' });

export const socialCredentialSchema = z
  .object({
    provider: socialProviderSchema,
    idToken: z.string().max(8192),
    nonce: z.string().max(200).describe('From POST /auth/nonces. The ID token must contain it.'),
    authorizationCode: z
      .string()
      .max(1024)
      .optional()
      .describe("Apple's authorisation code. With it, the server can revoke the grant later."),
  })
  .meta({ id: 'SocialCredential' });
export type SocialCredential = z.infer<typeof socialCredentialSchema>;

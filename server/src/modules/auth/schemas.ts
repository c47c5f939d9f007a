import { z } from 'zod';

import { socialProvider } from '../../db/tables/auth.ts';
import { userSchema } from '../users/index.ts';

export const channelSchema = z.enum(['email', 'phone']).meta({ id: 'CodeChannel' });
export type CodeChannel = z.infer<typeof channelSchema>;

export const socialProviderSchema = z
  .enum(socialProvider.enumValues)
  .meta({ id: 'SocialProvider' });
export type SocialProvider = z.infer<typeof socialProviderSchema>;

const providerConfigSchema = z
  .object({
    provider: socialProviderSchema,
    clientIds: z.record(z.string(), z.string()).describe('Keyed by platform: ios or android.'),
  })
  .meta({ id: 'ProviderConfig' });

export const signInMethodsSchema = z
  .object({ channels: z.array(channelSchema), providers: z.array(providerConfigSchema) })
  .meta({ id: 'SignInMethods' });
export type SignInMethods = z.infer<typeof signInMethodsSchema>;

export const codeRecipientSchema = z
  .object({
    channel: channelSchema,
    address: z.string().max(320).describe('An email address, or a number with its country code.'),
  })
  .meta({ id: 'CodeRecipient' });
export type CodeRecipient = z.infer<typeof codeRecipientSchema>;

export const codeSubmissionSchema = z
  .object({
    ...codeRecipientSchema.shape,
    code: z
      .string()
      .max(20)
      .overwrite((code) => code.normalize('NFKC').replaceAll(/[\s-]/g, ''))
      .refine((code) => /^\d{6}$/.test(code), 'expected 6 digits'),
  })
  .meta({ id: 'CodeSubmission' });
export type CodeSubmission = z.infer<typeof codeSubmissionSchema>;

export const signInResultSchema = z
  .object({
    token: z.string(),
    user: userSchema,
    suggestedName: z.string().optional().describe('The name that a social provider gave.'),
  })
  .meta({ id: 'SignInResult' });
export type SignInResult = z.infer<typeof signInResultSchema>;

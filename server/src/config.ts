import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

const positiveIntegerSchema = z.coerce.number().int().positive();

/** A comma-separated list. */
function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) => text.trim().split(/\s*,\s*/))
    .pipe(z.array(itemSchema));
}

const appleIdentifierSchema = z.string().regex(/^[A-Z0-9]{10}$/);

/** PEM text. Its line breaks can be written as `\n`, for a one-line environment file. */
const privateKeySchema = z.string().transform((text, context) => {
  try {
    return createPrivateKey(text.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('expected the PEM text of a .p8 file');
    return z.NEVER;
  }
});

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  RATE_LIMIT_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(600),
  SIGN_IN_REQUESTS_PER_IP_PER_HOUR: positiveIntegerSchema.default(600),
  SMS_DAILY_LIMIT: positiveIntegerSchema.default(1000),
  IOS_BUNDLE_ID: z.string().default('app.wayfolk'),
  APPLE_TEAM_ID: appleIdentifierSchema.optional(),
  ANDROID_PACKAGE: z.string().default('app.wayfolk'),
  ANDROID_CERT_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/),
  ).optional(),
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  PLAY_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  STUN_URLS: createListSchema(z.string().regex(/^stuns?:[^\s/]+$/)).optional(),
  TURN_URLS: createListSchema(z.string().regex(/^turns?:[^\s/]+$/)).optional(),
  TURN_SECRET: z.string().optional(),
  ICE_TRANSPORT_POLICY: z.enum(['all', 'relay']).default('all'),
});

const APPLE_KEY_SETTING_NAMES = [
  'APPLE_CLIENT_ID',
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY',
] as const;

const adapterConfigSchema = configSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  EMAIL_FROM: z.string().min(3),
  SMS_GATEWAY_URL: z.url().optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  PUSH_GATEWAY_URL: z.url().optional(),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_KEY_ID: appleIdentifierSchema.optional(),
  APPLE_PRIVATE_KEY: privateKeySchema.optional(),
  APPLE_AUTH_URL: z.url({ protocol: /^https?$/ }).default('https://appleid.apple.com'),
  GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
  MEDIA_DIRECTORY: z.string().default('storage/media'),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

const productionConfigSchema = adapterConfigSchema.superRefine((config, context) => {
  if (!config.APPLE_KEY_ID && !config.APPLE_PRIVATE_KEY) return;
  for (const name of APPLE_KEY_SETTING_NAMES) {
    if (!config[name]) context.addIssue({ code: 'custom', path: [name] });
  }
});

/** The settings that `createServer` reads. */
export type Config = z.infer<typeof configSchema>;
/** `Config` plus the settings of the production adapters. */
export type ProductionConfig = z.infer<typeof productionConfigSchema>;

type Environment = Record<string, string | undefined>;

/** A start-up failure whose message is complete without a stack trace. */
export class ConfigError extends Error {}

function parseEnvironment<Output extends Config>(
  schema: z.ZodType<Output>,
  environment: Environment,
): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema
    .refine((config) => !config.TURN_URLS || config.TURN_SECRET, { path: ['TURN_SECRET'] })
    .refine((config) => config.ICE_TRANSPORT_POLICY === 'all' || config.TURN_URLS, {
      path: ['TURN_URLS'],
    })
    .safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in variables ? `${name} is invalid (${issue.message})` : `${name} is not set`;
  });
  throw new ConfigError(`Invalid configuration: ${problems.join('; ')}`);
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseProductionConfig(environment: Environment): ProductionConfig {
  return parseEnvironment(productionConfigSchema, environment);
}

import { generateKeyPairSync } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createIdentityProviders } from './adapters/identity-provider.ts';
import { parseProductionConfig } from './config.ts';

const environment = {
  DATABASE_URL: 'postgres://localhost/wayfolk',
  PUBLIC_URL: 'https://wayfolk.example',
  SMTP_URL: 'smtp://localhost:2525',
  EMAIL_FROM: 'hello@wayfolk.example',
};

it('names a missing variable', () => {
  expect(() => parseProductionConfig({ ...environment, SMTP_URL: undefined })).toThrow(
    'Invalid configuration: SMTP_URL is not set',
  );
});

it('names an invalid variable', () => {
  expect(() => parseProductionConfig({ ...environment, PORT: 'http' })).toThrow('PORT is invalid');
});

it('treats an empty variable as unset', () => {
  expect(parseProductionConfig({ ...environment, PORT: '' }).PORT).toBe(4000);
});

describe('the Sign in with Apple key', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pemText = privateKey.export({ type: 'pkcs8', format: 'pem' });
  const appleEnvironment = {
    ...environment,
    APPLE_AUTH_URL: 'http://localhost',
    APPLE_CLIENT_ID: 'app.wayfolk',
    APPLE_TEAM_ID: 'TEAM123456',
    APPLE_KEY_ID: 'KEY1234567',
  };

  it.each([
    ['line breaks', pemText],
    ['escaped line breaks', pemText.replaceAll('\n', '\\n')],
  ])('enables revocation when written with %s', (_title, keyText) => {
    const config = parseProductionConfig({ ...appleEnvironment, APPLE_PRIVATE_KEY: keyText });

    expect(createIdentityProviders(config).apple.grantClient).toBeDefined();
  });

  it('is required with a key id', () => {
    expect(() => parseProductionConfig(appleEnvironment)).toThrow('APPLE_PRIVATE_KEY is not set');
  });

  it('is refused as a file name', () => {
    expect(() =>
      parseProductionConfig({ ...appleEnvironment, APPLE_PRIVATE_KEY: 'AuthKey.p8' }),
    ).toThrow('APPLE_PRIVATE_KEY is invalid (expected the PEM text of a .p8 file)');
  });
});

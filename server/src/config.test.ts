import { expect, it } from 'vitest';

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

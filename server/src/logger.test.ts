import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { createLogger } from './logger.ts';

it('logs a failed query without its parameters', () => {
  const lines = [];
  const logger = createLogger('error', { write: (line) => lines.push(line) });
  const error = new DrizzleQueryError('select $1', ['mira@example.com'], new Error('timeout'));

  logger.error({ error }, 'request failed');

  expect(lines[0]).toContain('select $1');
  expect(lines[0]).not.toContain('mira@example.com');
});

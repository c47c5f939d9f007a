import type { z } from 'zod';

import { ValidationError } from './errors.ts';

const MAX_REPORTED_ISSUE_COUNT = 10;

/** Parses client input, or throws a `ValidationError` that names each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => ({ path: issue.path.join('.') || 'body', message: issue.message }));
  const summary = issues.map((issue) => `${issue.path}: ${issue.message}`).join('; ');
  throw new ValidationError('invalid_input', summary, { issues });
}

import { sql } from 'drizzle-orm';
import type { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { definePreparedQuery } from '../db/queries.ts';

/** A background job. A failed job is retried with backoff, so `run` must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  payload: z.ZodType<Payload>;
  /** A crontab pattern in UTC. One server process runs each occurrence, with the payload `{}`. */
  schedule?: string;
  run(context: ServerContext, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  /** Lower values run first. The default is 0. */
  priority?: number;
  runAt?: string;
}

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

const getEnqueueQuery = definePreparedQuery((db) =>
  db
    .select({ id: sql`id` })
    .from(
      sql`graphile_worker.add_job(
        ${sql.placeholder('name')},
        ${sql.placeholder('payload')}::json,
        priority => ${sql.placeholder('priority')},
        run_at => ${sql.placeholder('runAt')}
      )`,
    )
    .prepare('enqueue_job'),
);

/**
 * Inside a transaction, the job is stored only if the transaction commits. An array is stored as
 * one batch job, whose payloads run concurrently. Only those that failed are retried.
 */
export async function enqueueJob<Payload>(
  context: ServerContext,
  job: Job<Payload>,
  payload: NoInfer<Payload | Payload[]>,
  { priority = 0, runAt }: EnqueueOptions = {},
): Promise<void> {
  await getEnqueueQuery(context.db).execute({
    name: job.name,
    payload: JSON.stringify(payload),
    priority,
    runAt: runAt ?? null,
  });
}

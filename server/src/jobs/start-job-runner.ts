import { Logger as WorkerLogger, parseCronItems, run, type Runner } from 'graphile-worker';

import type { ServerContext } from '../context.ts';
import type { Job } from './define-job.ts';

const JOB_CONCURRENCY = 4;

async function runJob(context: ServerContext, job: Job, payload: unknown): Promise<void> {
  try {
    await job.run(context, job.payload.parse(payload));
  } catch (error) {
    context.logger.error({ error, job: job.name }, 'job failed');
    // The queue stores and logs the thrown message, and the original can hold query parameters.
    throw new Error(`job ${job.name} failed; see the server log`);
  }
}

/** Runs queued jobs. The runner is woken by LISTEN/NOTIFY, so a job does not wait for a poll. */
export function startJobRunner(context: ServerContext, jobs: Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    pgPool: context.pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => {
      if (level === 'error') context.logger.warn({ source: 'job-runner' }, message);
    }),
    taskList: Object.fromEntries(
      jobs.map((job) => [job.name, (payload: unknown) => runJob(context, job, payload)]),
    ),
    parsedCronItems: parseCronItems(cronItems),
  });
}

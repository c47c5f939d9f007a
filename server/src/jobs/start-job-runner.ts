import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { Logger as WorkerLogger, runTaskList, type Task, type WorkerEvents } from 'graphile-worker';

import type { ServerContext } from '../context.ts';
import { runWithClient } from '../db/connection.ts';
import type { Job } from './define-job.ts';
import { enqueueScheduledJobs } from './scheduled-jobs.ts';
import { acquireWorkerLocks, unlockOrphanedJobs } from './worker-locks.ts';

const JOB_CONCURRENCY = 4;
const MAINTENANCE_INTERVAL_MS = 5_000;
const RESTART_DELAY_MS = 2_000;

interface Workers {
  ids: string[];
  /** graphile-worker does not replace a worker that a database error ended. */
  hasFailed(): boolean;
  stop(): Promise<void>;
}

interface JobRunner {
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

async function runJob(context: ServerContext, job: Job, payload: unknown): Promise<void> {
  try {
    await job.run(context, job.payload.parse(payload));
  } catch (error) {
    context.logger.error({ error, job: job.name }, 'job failed');
    // The queue stores and logs the thrown message, and the original can hold query parameters.
    throw new Error(`job ${job.name} failed; see the server log`);
  }
}

/** For a batch job, graphile-worker takes one promise per payload and keeps the rejected ones. */
function createTask(context: ServerContext, job: Job): Task {
  const runPayload = (payload: unknown): Promise<void> => runJob(context, job, payload);
  return (payload) => (Array.isArray(payload) ? payload.map(runPayload) : runPayload(payload));
}

function startWorkers(context: ServerContext, jobs: Job[]): Workers {
  const ids: string[] = [];
  let hasFailed = false;
  const events: WorkerEvents = new EventEmitter();
  events.on('worker:create', ({ worker }) => ids.push(worker.workerId));
  events.on('worker:getJob:error', () => (hasFailed = true));
  events.on('worker:fatalError', () => (hasFailed = true));

  const logger = new WorkerLogger(() => (level, message) => {
    if (level === 'error') context.logger.warn({ source: 'job-runner' }, message);
  });
  const taskList = Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)]));
  const options = { concurrency: JOB_CONCURRENCY, noHandleSignals: true, events, logger };
  const workerPool = runTaskList(options, taskList, context.pool);
  return { ids, hasFailed: () => hasFailed, stop: () => workerPool.gracefulShutdown() };
}

function sleepUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return sleep(delayMs, undefined, { signal }).catch(() => undefined);
}

/** Runs one set of workers until `signal` aborts or a database error occurs. */
function runWorkers(context: ServerContext, jobs: Job[], signal: AbortSignal): Promise<void> {
  return runWithClient(context.config.DATABASE_URL, async (lockClient) => {
    const workers = startWorkers(context, jobs);
    try {
      await acquireWorkerLocks(lockClient, workers.ids);
      while (!signal.aborted && !workers.hasFailed()) {
        // Throws if the connection, and with it the locks, was lost.
        await lockClient.query('select 1');
        await unlockOrphanedJobs(context.pool);
        await enqueueScheduledJobs(context.pool, jobs, new Date());
        await sleepUnlessAborted(MAINTENANCE_INTERVAL_MS, signal);
      }
    } finally {
      await workers.stop();
    }
  });
}

/**
 * Runs queued and scheduled jobs, and restarts its workers after a database error. The workers are
 * woken by LISTEN/NOTIFY, so a job does not wait for a poll.
 */
export function startJobRunner(context: ServerContext, jobs: Job[]): JobRunner {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function superviseWorkers(): Promise<void> {
    while (!signal.aborted) {
      await runWorkers(context, jobs, signal).catch((error: unknown) =>
        context.logger.warn({ error }, 'job runner failed and will restart'),
      );
      await sleepUnlessAborted(RESTART_DELAY_MS, signal);
    }
  }

  const completion = superviseWorkers();
  return {
    stop() {
      abortController.abort();
      return completion;
    },
  };
}

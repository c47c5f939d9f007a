import { parseCronItem } from 'graphile-worker';
import type pg from 'pg';

import type { Job } from './define-job.ts';

function isScheduledAt({ name, schedule }: Job, instant: Date): boolean {
  if (!schedule) return false;
  return parseCronItem({ task: name, match: schedule }).match({
    min: instant.getUTCMinutes(),
    hour: instant.getUTCHours(),
    date: instant.getUTCDate(),
    month: instant.getUTCMonth() + 1,
    dow: instant.getUTCDay(),
  });
}

/**
 * Enqueues the occurrences of the minute after `now`. The job key makes repeated calls, from any
 * process, store each one once. graphile-worker's own cron is not used, because version 0.16 ends
 * the process with an unhandled rejection if an occurrence falls in a database outage.
 */
export async function enqueueScheduledJobs(pool: pg.Pool, jobs: Job[], now: Date): Promise<void> {
  const runAt = new Date(now);
  runAt.setUTCMinutes(now.getUTCMinutes() + 1, 0, 0);
  for (const { name } of jobs.filter((job) => isScheduledAt(job, runAt))) {
    await pool.query(
      `select graphile_worker.add_job($1, run_at => $2, job_key => $3, job_key_mode => 'unsafe_dedupe')`,
      [name, runAt, `${name}:${runAt.toISOString()}`],
    );
  }
}

import type pg from 'pg';

// graphile-worker leaves the job of a dead worker locked for four hours, which an SOS cannot wait.
// Each live worker therefore has an advisory lock, which PostgreSQL releases with the connection.

/** Marks the workers as alive for as long as `client` is connected. */
export async function acquireWorkerLocks(client: pg.Client, workerIds: string[]): Promise<void> {
  await client.query(
    'select pg_advisory_lock(hashtextextended(id, 0)) from unnest($1::text[]) as id',
    [workerIds],
  );
}

/** Skips the newest jobs, because a worker can take its first job before it has its lock. */
export async function unlockOrphanedJobs(pool: pg.Pool): Promise<void> {
  await pool.query(
    `select graphile_worker.force_unlock_workers(array(
       select locked_by from graphile_worker.jobs
       where locked_at < now() - interval '5 seconds'
         and pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
     ))`,
  );
}

import { expect, it } from 'vitest';

import { startTestServer } from '../../test/support/test-server.ts';
import { enqueueScheduledJobs } from './scheduled-jobs.ts';

const { pool } = (await startTestServer()).context;

async function listRunTimes({ name }) {
  const { rows } = await pool.query(
    'select run_at from graphile_worker.jobs where task_identifier = $1',
    [name],
  );
  return rows.map((row) => row.run_at.toISOString());
}

it('stores the occurrence of the next minute once for repeated calls', async () => {
  const job = { name: 'due_job', schedule: '0 * * * *' };

  await enqueueScheduledJobs(pool, [job], new Date('2027-07-03T09:59:01Z'));
  await enqueueScheduledJobs(pool, [job], new Date('2027-07-03T09:59:58Z'));

  expect(await listRunTimes(job)).toEqual(['2027-07-03T10:00:00.000Z']);
});

it('stores nothing when the next minute does not match the schedule', async () => {
  const job = { name: 'later_job', schedule: '17 * * * *' };

  await enqueueScheduledJobs(pool, [job], new Date('2027-07-03T09:17:00Z'));

  expect(await listRunTimes(job)).toEqual([]);
});

it("is applied to the server's scheduled jobs by the job runner", async () => {
  await expect
    .poll(() => listRunTimes({ name: 'remove_expired_call_members' }), { timeout: 20_000 })
    .not.toEqual([]);
});

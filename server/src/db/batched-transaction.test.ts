import { eq, sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';

import { startTestServer } from '../../test/support/test-server.ts';
import { runBatchedTransaction } from './batched-transaction.ts';
import { users } from './tables/users.ts';
import { runAfterCommit } from './transaction.ts';

const { context } = await startTestServer();

async function getTransactionId({ db }) {
  const { rows } = await db.execute(sql`select pg_current_xact_id() as id`);
  return rows[0].id;
}

async function rejectWrite() {
  throw new Error('invalid write');
}

/** Queues `actions` behind a running write, so that they form one batch. */
function runBatch(actions) {
  void runBatchedTransaction(context, 'key', getTransactionId);
  return Promise.allSettled(actions.map((action) => runBatchedTransaction(context, 'key', action)));
}

it('runs the queued writes of one key in one transaction', async () => {
  const [first, second] = await runBatch([getTransactionId, getTransactionId]);

  expect(first).toEqual({ status: 'fulfilled', value: second.value });
});

it('does not delay a write behind another key', async () => {
  const result = await runBatchedTransaction(context, 'key', () =>
    runBatchedTransaction(context, 'other-key', async () => 'committed'),
  );

  expect(result).toBe('committed');
});

it('rejects only the write that failed', async () => {
  const results = await runBatch([getTransactionId, rejectWrite, getTransactionId]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

it('stores a write once when another write of its batch fails', async () => {
  const insertUser = ({ db }) => db.insert(users).values({ displayName: 'Batched' });

  await runBatch([insertUser, rejectWrite]);

  expect(await context.db.$count(users, eq(users.displayName, 'Batched'))).toBe(1);
});

it('runs a commit callback once when another write of its batch fails', async () => {
  const callback = vi.fn();

  await runBatch([async (context) => runAfterCommit(context, callback), rejectWrite]);

  expect(callback).toHaveBeenCalledOnce();
});

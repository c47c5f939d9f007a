import { eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';

import { startTestServer } from '../../test/support/test-server.ts';
import { defineBatchedTransaction } from './batched-transaction.ts';
import { users } from './tables/users.ts';
import { runAfterCommit, runTransaction } from './transaction.ts';

const { context } = await startTestServer();

/** Resolves to all inputs of the caller's batch. */
const getBatchInputs = defineBatchedTransaction(async (_context, _key, inputs) =>
  inputs.map(() => inputs),
);

const runAction = defineBatchedTransaction(async (context, _key, actions) => {
  const results = [];
  for (const action of actions) results.push(await action(context));
  return results;
});

async function rejectWrite() {
  throw new Error('invalid write');
}

/** Queues `actions` behind a running write, so that they form one batch. */
function runBatch(actions) {
  void runAction(context, 'key', () => undefined);
  return Promise.allSettled(actions.map((action) => runAction(context, 'key', action)));
}

it('starts the first write alone, and batches those that arrive meanwhile', async () => {
  const batches = await Promise.all(
    [1, 2, 3].map((input) => getBatchInputs(context, 'key', input)),
  );

  expect(batches).toEqual([[1], [2, 3], [2, 3]]);
});

it('limits a batch to 32 writes', async () => {
  const batches = await Promise.all(
    Array.from({ length: 35 }, (_, input) => getBatchInputs(context, 'key', input)),
  );

  expect([...new Set(batches)].map((batch) => batch.length)).toEqual([1, 32, 2]);
});

it('gives each caller the result of its own input', async () => {
  const results = await runBatch([() => 'first', () => 'second']);

  expect(results.map(({ value }) => value)).toEqual(['first', 'second']);
});

it('does not delay a write behind another key', async () => {
  const result = await runAction(context, 'key', () =>
    runAction(context, 'other-key', () => 'committed'),
  );

  expect(result).toBe('committed');
});

it('rejects only the write that failed', async () => {
  const results = await runBatch([() => 'first', rejectWrite, () => 'third']);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

it('stores a write once when another write of its batch fails', async () => {
  const insertUser = ({ db }) => db.insert(users).values({ displayName: 'Batched' });

  await runBatch([insertUser, rejectWrite]);

  expect(await context.db.$count(users, eq(users.displayName, 'Batched'))).toBe(1);
});

it('runs a commit callback once when another write of its batch fails', async () => {
  const callback = vi.fn();

  await runBatch([(context) => runAfterCommit(context, callback), rejectWrite]);

  expect(callback).toHaveBeenCalledOnce();
});

it('rolls back with an outer transaction', async () => {
  const insertUser = ({ db }) => db.insert(users).values({ displayName: 'Nested' });

  const transaction = runTransaction(context, (context) =>
    runAction(context, 'key', insertUser).then(rejectWrite),
  );

  await expect(transaction).rejects.toThrow('invalid write');
  expect(await context.db.$count(users, eq(users.displayName, 'Nested'))).toBe(0);
});

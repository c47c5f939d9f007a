import { eq, sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';

import { startTestServer } from '../../test/support/test-server.ts';
import { users } from './tables/users.ts';
import { runAfterCommit, runTransaction } from './transaction.ts';

const server = await startTestServer();

it('rolls back a nested transaction with the outer one', async () => {
  const transaction = runTransaction(server.context, async (context) => {
    await runTransaction(context, ({ db }) => db.insert(users).values({ displayName: 'Nested' }));
    throw new Error('rollback');
  });

  await expect(transaction).rejects.toThrow('rollback');
  expect(await server.context.db.$count(users, eq(users.displayName, 'Nested'))).toBe(0);
});

it('runs a commit callback after the transaction body', async () => {
  const steps = [];

  await runTransaction(server.context, async (context) => {
    runAfterCommit(context, () => steps.push('callback'));
    steps.push('body');
  });

  expect(steps).toEqual(['body', 'callback']);
});

it('skips the commit callbacks on rollback', async () => {
  const callback = vi.fn();

  const transaction = runTransaction(server.context, async (context) => {
    runAfterCommit(context, callback);
    throw new Error('rollback');
  });

  await expect(transaction).rejects.toThrow('rollback');
  expect(callback).not.toHaveBeenCalled();
});

it('rejects when the action caught the error of a failed query', async () => {
  const transaction = runTransaction(server.context, async ({ db }) => {
    await db.execute(sql`select 1 / 0`).catch(() => undefined);
  });

  await expect(transaction).rejects.toThrow('ROLLBACK');
});

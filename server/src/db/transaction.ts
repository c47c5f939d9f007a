import type { ServerContext } from '../context.ts';
import { getDatabase } from './connection.ts';

/** Runs `action` in a transaction. A nested call joins the outer transaction. */
export async function runTransaction<Result>(
  context: ServerContext,
  action: (context: ServerContext) => Promise<Result>,
): Promise<Result> {
  if (context.commitCallbacks) return action(context);

  const client = await context.pool.connect();
  const commitCallbacks: (() => void)[] = [];
  let result: Result;
  try {
    await client.query('begin');
    result = await action({ ...context, db: getDatabase(client), commitCallbacks });
    // PostgreSQL answers the commit of an aborted transaction with ROLLBACK, and no error.
    const { command } = await client.query('commit');
    if (command !== 'COMMIT') throw new Error(`commit returned ${command}, expected COMMIT`);
  } catch (error) {
    // Passing the rollback error to `release` discards the broken connection.
    await client.query('rollback').then(() => client.release(), client.release);
    throw error;
  }
  client.release();
  for (const callback of commitCallbacks) callback();
  return result;
}

/** Runs `callback` after the current transaction commits, or immediately outside a transaction. */
export function runAfterCommit(context: ServerContext, callback: () => void): void {
  if (context.commitCallbacks) context.commitCallbacks.push(callback);
  else callback();
}

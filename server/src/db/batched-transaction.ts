import type pg from 'pg';

import type { ServerContext } from '../context.ts';
import { getFirstRow } from './queries.ts';
import { runTransaction } from './transaction.ts';

/** Limits the time for which one transaction holds its locks. */
const MAX_BATCH_SIZE = 32;

interface QueuedWrite<Input, Result> {
  input: Input;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Defines a transaction with group commit, for writes that lock the row that `key` names. A write
 * starts at once if no other has that key. Those that arrive meanwhile share the next call of
 * `writeBatch`, so a burst takes one connection, one set of statements and one disk flush.
 *
 * `writeBatch` returns one result per input, in order. If it throws, each input is written again
 * alone, so that an error reaches only its own caller. It must therefore have no effect that a
 * rollback does not undo.
 */
export function defineBatchedTransaction<Input, Result>(
  writeBatch: (context: ServerContext, key: string, inputs: Input[]) => Promise<Result[]>,
): (context: ServerContext, key: string, input: Input) => Promise<Result> {
  type Write = QueuedWrite<Input, Result>;
  const queuesByPool = new WeakMap<pg.Pool, Map<string, Write[]>>();

  async function commitBatch(context: ServerContext, key: string, writes: Write[]): Promise<void> {
    const inputs = writes.map((write) => write.input);
    try {
      const results = await runTransaction(context, (context) => writeBatch(context, key, inputs));
      results.forEach((result, index) => writes[index]?.resolve(result));
    } catch (error) {
      if (writes.length === 1) return writes[0]?.reject(error);
      for (const write of writes) await commitBatch(context, key, [write]);
    }
  }

  async function enqueueWrite(context: ServerContext, key: string, write: Write): Promise<void> {
    const queuesByKey = queuesByPool.get(context.pool) ?? new Map<string, Write[]>();
    queuesByPool.set(context.pool, queuesByKey);
    const activeQueue = queuesByKey.get(key);
    if (activeQueue) {
      activeQueue.push(write);
      return;
    }

    const queue = [write];
    queuesByKey.set(key, queue);
    while (queue.length > 0) await commitBatch(context, key, queue.splice(0, MAX_BATCH_SIZE));
    queuesByKey.delete(key);
  }

  return async (context, key, input) => {
    if (context.commitCallbacks) return getFirstRow(await writeBatch(context, key, [input]));
    return new Promise((resolve, reject) => {
      void enqueueWrite(context, key, { input, resolve, reject });
    });
  };
}

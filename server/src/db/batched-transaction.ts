import type { QueuedWrite, ServerContext } from '../context.ts';
import { runAfterCommit, runTransaction } from './transaction.ts';

/** Limits the time for which one transaction holds its locks. */
const MAX_BATCH_SIZE = 32;

/** After a failure, each write is repeated alone, so that an error reaches only its own caller. */
async function commitBatch(context: ServerContext, writes: QueuedWrite[]): Promise<void> {
  try {
    await runTransaction(context, async (context) => {
      for (const write of writes) await write.run(context);
    });
  } catch (error) {
    if (writes.length === 1) return writes[0]?.reject(error);
    for (const write of writes) await commitBatch(context, [write]);
  }
}

async function flushQueue(
  context: ServerContext,
  key: string,
  queue: QueuedWrite[],
): Promise<void> {
  context.writeQueuesByKey.set(key, queue);
  while (queue.length > 0) await commitBatch(context, queue.splice(0, MAX_BATCH_SIZE));
  context.writeQueuesByKey.delete(key);
}

/**
 * As `runTransaction`, with group commit for writes that lock the row that `key` names. A write
 * starts at once if no other has that key. Those that arrive meanwhile share the next transaction,
 * so a burst takes one connection and one disk flush. `action` can run twice, and must have no
 * effect that a rollback does not undo.
 */
export function runBatchedTransaction<Result>(
  context: ServerContext,
  key: string,
  action: (context: ServerContext) => Promise<Result>,
): Promise<Result> {
  if (context.commitCallbacks) return action(context);

  return new Promise((resolve, reject) => {
    const write: QueuedWrite = {
      async run(context) {
        const result = await action(context);
        runAfterCommit(context, () => resolve(result));
      },
      reject,
    };
    const queue = context.writeQueuesByKey.get(key);
    if (queue) queue.push(write);
    else void flushQueue(context, key, [write]);
  });
}

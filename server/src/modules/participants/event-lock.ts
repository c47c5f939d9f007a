import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { lockEvent } from '../access/index.ts';

/**
 * Runs `action` in a transaction that holds the event's row lock. Every change to an event or to
 * its participants takes this lock, so what `action` reads about them stays true until the commit.
 */
export function runWithEventLock<Result>(
  context: ServerContext,
  eventId: string,
  action: (context: ServerContext) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (context) => {
    await lockEvent(context.db, eventId);
    return action(context);
  });
}

import type pg from 'pg';
import type { Logger } from 'pino';
import type { Server as SocketServer } from 'socket.io';

import type { ServerAdapters } from './adapters/index.ts';
import type { Config } from './config.ts';
import type { Database } from './db/connection.ts';

export interface QueuedWrite {
  /** Runs the write, and resolves its caller's promise if the transaction commits. */
  run(context: ServerContext): Promise<void>;
  reject(error: unknown): void;
}

/** The first argument of every service function. */
export interface ServerContext {
  config: Config;
  logger: Logger;
  adapters: ServerAdapters;
  socketServer: SocketServer;
  pool: pg.Pool;
  /** The pool, or the transaction's connection inside `runTransaction`. */
  db: Database;
  /** The state of `runBatchedTransaction`. */
  writeQueuesByKey: Map<string, QueuedWrite[]>;
  /** Set inside `runTransaction`: the callbacks to run after the commit. */
  commitCallbacks?: (() => void)[];
}

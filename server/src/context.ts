import type pg from 'pg';
import type { Logger } from 'pino';
import type { Server as SocketServer } from 'socket.io';

import type { ServerAdapters } from './adapters/index.ts';
import type { Config } from './config.ts';
import type { Database } from './db/connection.ts';

/** The first argument of every service function. */
export interface ServerContext {
  config: Config;
  logger: Logger;
  adapters: ServerAdapters;
  socketServer: SocketServer;
  pool: pg.Pool;
  /** The pool, or the transaction's connection inside `runTransaction`. */
  db: Database;
  /** Set inside `runTransaction`: the callbacks to run after the commit. */
  commitCallbacks?: (() => void)[];
}

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

import { ConfigError } from '../config.ts';

/** TCP keepalive detects a database host that went down without closing its connections. */
const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
};

/** A new connection prepares every query again, which the default of 10 s would do at each burst. */
const POOL_IDLE_TIMEOUT_MS = 600_000;

export type Database = NodePgDatabase;

const databasesByClient = new WeakMap<pg.Pool | pg.PoolClient, Database>();

/** Returns one Drizzle instance per client, so that `definePreparedQuery` can cache on it. */
export function getDatabase(client: pg.Pool | pg.PoolClient): Database {
  let db = databasesByClient.get(client);
  if (!db) {
    db = drizzle({ client, casing: 'snake_case' });
    databasesByClient.set(client, db);
  }
  return db;
}

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    idleTimeoutMillis: POOL_IDLE_TIMEOUT_MS,
    ...CONNECTION_OPTIONS,
  });
  const logConnectionError = (error: Error): void =>
    logger.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  // A checked-out client emits `error` itself, which is fatal to the process without a listener.
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Runs `action` on a dedicated connection, which is closed afterwards. */
export async function runWithClient<Result>(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    ...CONNECTION_OPTIONS,
  });
  // `action` sees a lost connection as a failed query.
  client.on('error', () => undefined);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
      { cause: error },
    );
  });
  try {
    return await action(client);
  } finally {
    await client.end();
  }
}

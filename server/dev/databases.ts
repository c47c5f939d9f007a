import pg from 'pg';

import { ConfigError } from '../src/config.ts';
import { runWithClient } from '../src/db/connection.ts';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/wayfolk';

/** Returns the URL of another database on the PostgreSQL server of `DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `action` on the maintenance database, which exists on every PostgreSQL server. */
export function runWithAdminClient<Result>(
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  return runWithClient(getDatabaseUrl('postgres'), action);
}

export async function createDatabaseIfMissing(): Promise<void> {
  try {
    await runWithClient(DATABASE_URL, (client) => client.query('select 1'));
  } catch (error) {
    const cause = error instanceof ConfigError ? error.cause : undefined;
    if (!(cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE_SQLSTATE))
      throw error;

    const databaseName = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
    await runWithAdminClient((client) =>
      client.query(`create database ${pg.escapeIdentifier(databaseName)}`),
    );
  }
}

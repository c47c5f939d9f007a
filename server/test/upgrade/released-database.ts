import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { onTestFinished } from 'vitest';

import { getDatabaseUrl, runWithAdminClient } from '../../dev/databases.ts';
import { runWithClient } from '../../src/db/connection.ts';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/db/migrate.ts';

const RELEASED_MIGRATION_COUNT = 2;
/** A `pg_dump --data-only --column-inserts` of the demo data, with few places and pings. */
const DUMP_URL = new URL('1.0.0.sql.gz', import.meta.url);

async function applyReleasedMigrations(databaseUrl: string): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'wayfolk-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  const entries = journal.entries.slice(0, RELEASED_MIGRATION_COUNT);
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
  await migrateDatabase(databaseUrl, directory);
  await rm(directory, { recursive: true });
}

/** Returns the URL of a database as release 1.0.0 left it. It is dropped after the test. */
export async function createReleasedDatabase(): Promise<string> {
  const name = `wayfolk_test_${randomBytes(8).toString('hex')}`;
  await runWithAdminClient((client) => client.query(`create database ${name}`));
  onTestFinished(async () => {
    await runWithAdminClient((client) => client.query(`drop database ${name} with (force)`));
  });

  const databaseUrl = getDatabaseUrl(name);
  await applyReleasedMigrations(databaseUrl);
  const dump = gunzipSync(await readFile(DUMP_URL)).toString();
  await runWithClient(databaseUrl, (client) => client.query(dump));
  return databaseUrl;
}

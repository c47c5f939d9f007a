import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getDatabaseUrl, runWithAdminClient } from '../../dev/databases.ts';
import type { TemporaryDatabase } from '../../dev/temporary-database.ts';
import { runWithClient } from '../../src/db/connection.ts';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/db/migrate.ts';

const MIGRATION_COUNTS_BY_RELEASE: Record<string, number> = { '1.0.0': 2, '1.1.0': 6 };

export const RELEASES = Object.keys(MIGRATION_COUNTS_BY_RELEASE);

async function applyMigrations(databaseUrl: string, migrationCount: number): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'wayfolk-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  const entries = journal.entries.slice(0, migrationCount);
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
  await migrateDatabase(databaseUrl, directory);
  await rm(directory, { recursive: true });
}

/** Creates a database with the schema of `release`, and runs the inserts of `dumpSql` in it. */
export async function createReleasedDatabase(
  release: string,
  dumpSql: string,
): Promise<TemporaryDatabase> {
  const migrationCount = MIGRATION_COUNTS_BY_RELEASE[release];
  if (!migrationCount) throw new Error(`release ${release} is not in MIGRATION_COUNTS_BY_RELEASE`);

  const name = `wayfolk_test_${randomBytes(8).toString('hex')}`;
  const url = getDatabaseUrl(name);
  await runWithAdminClient((client) => client.query(`create database ${name}`));
  await applyMigrations(url, migrationCount);
  await runWithClient(url, (client) => client.query(dumpSql));

  return {
    url,
    async drop() {
      await runWithAdminClient((client) => client.query(`drop database ${name} with (force)`));
    },
  };
}

// 1.0.0.sql.gz is a `pg_dump --data-only --column-inserts` of that release's demo data.
import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { afterAll, expect, it } from 'vitest';

import { getDatabaseUrl, runWithAdminClient } from '../../dev/databases.ts';
import { runWithClient } from '../../src/db/connection.ts';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/db/migrate.ts';

const RELEASED_MIGRATION_COUNT = 2;

const databaseName = `wayfolk_test_${randomBytes(8).toString('hex')}`;
const databaseUrl = getDatabaseUrl(databaseName);

async function applyReleasedMigrations() {
  const directory = await mkdtemp(join(tmpdir(), 'wayfolk-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  const entries = journal.entries.slice(0, RELEASED_MIGRATION_COUNT);
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
  await migrateDatabase(databaseUrl, directory);
  await rm(directory, { recursive: true });
}

async function restoreReleasedData() {
  const dump = gunzipSync(await readFile(new URL('1.0.0.sql.gz', import.meta.url)));
  await runWithClient(databaseUrl, (client) => client.query(dump.toString()));
}

function readRowsByTable() {
  return runWithClient(databaseUrl, async (client) => {
    const tables = await client.query(
      "select tablename from pg_tables where schemaname = 'public'",
    );
    const rowsByTable = {};
    for (const { tablename } of tables.rows) {
      rowsByTable[tablename] = (await client.query(`select * from ${tablename}`)).rows;
    }
    return rowsByTable;
  });
}

await runWithAdminClient((client) => client.query(`create database ${databaseName}`));
afterAll(() =>
  runWithAdminClient((client) => client.query(`drop database ${databaseName} with (force)`)),
);
await applyReleasedMigrations();
await restoreReleasedData();
const { places: releasedPlaces, ...releasedRowsByTable } = await readRowsByTable();

await migrateDatabase(databaseUrl);
const migratedRowsByTable = await readRowsByTable();

it('keeps every value that release 1.0.0 stored', () => {
  expect(releasedRowsByTable.messages).toHaveLength(284);
  expect(migratedRowsByTable).toMatchObject(releasedRowsByTable);
});

it('keeps the values of the renamed places column', () => {
  const expectedPlaces = releasedPlaces.map(({ fame, ...place }) => ({
    ...place,
    notability: fame,
  }));

  expect(migratedRowsByTable.places).toEqual(expectedPlaces);
});

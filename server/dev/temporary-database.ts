import { createHash, randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type pg from 'pg';

import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../src/db/migrate.ts';
import { importPlaces } from '../src/modules/geo/index.ts';
import { getDatabaseUrl, runWithAdminClient } from './databases.ts';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

async function hashMigrations(): Promise<string> {
  const hash = createHash('sha256');
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  for (const fileName of fileNames.filter((name) => name.endsWith('.sql')).sort()) {
    hash.update(await readFile(join(MIGRATIONS_DIRECTORY, fileName)));
  }
  return hash.digest('hex').slice(0, 12);
}

/** Returns a template database for the current migrations, and drops the outdated ones. */
async function prepareTemplate(client: pg.Client, withPlaces: boolean): Promise<string> {
  const prefix = withPlaces ? 'wayfolk_template_places_' : 'wayfolk_template_schema_';
  await client.query('select pg_advisory_lock(hashtext($1))', [prefix]);
  const templateName = prefix + (await hashMigrations());
  const { rows: templates } = await client.query<{ name: string }>(
    'select datname as name from pg_database where starts_with(datname, $1)',
    [prefix],
  );
  if (templates.some(({ name }) => name === templateName)) return templateName;

  for (const { name } of templates) await client.query(`drop database ${name} with (force)`);
  // The final name is given last, so that an interrupted build is never used.
  const partialName = `${prefix}partial`;
  await client.query(`create database ${partialName}`);
  await migrateDatabase(getDatabaseUrl(partialName));
  if (withPlaces) await importPlaces(getDatabaseUrl(partialName));
  await client.query(`alter database ${partialName} rename to ${templateName}`);
  return templateName;
}

/** Creates a migrated database on the PostgreSQL server of `DATABASE_URL`. */
export async function createTemporaryDatabase(options: {
  withPlaces: boolean;
}): Promise<TemporaryDatabase> {
  const databaseName = `wayfolk_test_${randomBytes(8).toString('hex')}`;
  const url = getDatabaseUrl(databaseName);
  await runWithAdminClient(async (client) => {
    const templateName = await prepareTemplate(client, options.withPlaces);
    await client.query(`create database ${databaseName} template ${templateName}`);
  });
  // A no-op unless the places file changed after the template was built.
  if (options.withPlaces) await importPlaces(url);

  return {
    url,
    async drop() {
      await runWithAdminClient((client) =>
        client.query(`drop database ${databaseName} with (force)`),
      );
    },
  };
}

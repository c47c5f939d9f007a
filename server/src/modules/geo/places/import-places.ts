import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createBrotliDecompress } from 'node:zlib';

import { getTableColumns, getTableName, type Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

import { runWithClient } from '../../../db/connection.ts';
import { adminAreas, placeNames, places } from '../../../db/tables/places.ts';
import { getTableFilePath } from './table-files.ts';

const IMPORT_NAME = 'places';
/** In the order in which a search locks them, so that an import cannot deadlock with one. */
const TABLES = [placeNames, places, adminAreas];

async function calculateChecksum(): Promise<string> {
  const hash = createHash('sha256');
  for (const table of TABLES) hash.update(await readFile(getTableFilePath(table)));
  return hash.digest('hex');
}

async function replaceRows(client: pg.Client, table: Table): Promise<void> {
  const tableName = getTableName(table);
  const columnNames = Object.keys(getTableColumns(table)).map(toSnakeCase).join(', ');
  // Building an index after the copy is several times faster than updating it for each row.
  const { rows: indexes } = await client.query<{ name: string; definition: string }>(
    `select indexrelid::regclass as name, pg_get_indexdef(indexrelid) as definition
     from pg_index where indrelid = $1::regclass and not indisprimary`,
    [tableName],
  );

  await client.query(`truncate ${tableName}`);
  for (const { name } of indexes) await client.query(`drop index ${name}`);
  await pipeline(
    createReadStream(getTableFilePath(table)),
    createBrotliDecompress(),
    client.query(
      copyFrom(`copy ${tableName} (${columnNames}) from stdin (format csv, header, freeze)`),
    ),
  );
  for (const { definition } of indexes) await client.query(definition);
  await client.query(`analyze ${tableName}`);
}

/**
 * Loads the bundled places in one transaction, unless the database already holds the same files.
 * An advisory lock serialises processes that start together.
 */
export async function importPlaces(databaseUrl: string): Promise<void> {
  const checksum = await calculateChecksum();
  await runWithClient(databaseUrl, async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [IMPORT_NAME]);
    const { rowCount } = await client.query(
      'select 1 from data_imports where name = $1 and checksum = $2',
      [IMPORT_NAME, checksum],
    );
    if (rowCount === 1) return;

    // After an error, closing the connection rolls the transaction back.
    await client.query('begin');
    for (const table of TABLES) await replaceRows(client, table);
    await client.query(
      `insert into data_imports (name, checksum) values ($1, $2)
       on conflict (name) do update set checksum = excluded.checksum`,
      [IMPORT_NAME, checksum],
    );
    await client.query('commit');
  });
}

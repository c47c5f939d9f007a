import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { runWithClient } from '../../src/db/connection.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { createReleasedDatabase, RELEASES } from './released-database.ts';

let databaseUrl;

/** A dump holds the release's demo data, with few places and pings. */
async function loadDump(release) {
  const dump = gunzipSync(await readFile(new URL(`${release}.sql.gz`, import.meta.url)));
  const database = await createReleasedDatabase(release, dump.toString());
  onTestFinished(database.drop);
  databaseUrl = database.url;
}

async function runQuery(text) {
  const { rows } = await runWithClient(databaseUrl, (client) => client.query(text));
  return rows;
}

async function readRowsByTable() {
  const tables = await runQuery("select tablename from pg_tables where schemaname = 'public'");
  const rowsByTable = {};
  for (const { tablename } of tables) {
    rowsByTable[tablename] = await runQuery(
      `select * from ${tablename} order by ${tablename}::text`,
    );
  }
  return rowsByTable;
}

it.each(RELEASES)('keeps every value that release %s stored', async (release) => {
  await loadDump(release);
  const { places: _places, ...releasedRowsByTable } = await readRowsByTable();

  await migrateDatabase(databaseUrl);

  expect(releasedRowsByTable.messages).toHaveLength(284);
  expect(await readRowsByTable()).toMatchObject(releasedRowsByTable);
});

it.each(RELEASES)(
  'erases the thumbnails that release %s kept of deleted media',
  async (release) => {
    await loadDump(release);
    await runQuery(`
    update media set declared_properties = '{"thumbBase64": "AAAA"}';
    update media set status = 'deleted' where key = (select key from media limit 1)`);

    await migrateDatabase(databaseUrl);

    expect(
      await runQuery('select distinct status from media where declared_properties is not null'),
    ).toEqual([{ status: 'attached' }]);
  },
);

it.each(RELEASES)(
  'erases the names that release %s kept of guests without an event',
  async (release) => {
    await loadDump(release);
    await runQuery(`
      insert into users (id, display_name, is_placeholder)
      values (gen_random_uuid(), 'Oma', true), (gen_random_uuid(), 'Opa', true);
      insert into guests (user_id, event_id, claim_token)
      select id, (select id from events limit 1), 'token' from users where display_name = 'Opa'`);

    await migrateDatabase(databaseUrl);

    const rows = await runQuery('select display_name from users where is_placeholder order by 1');
    expect(rows).toEqual([{ display_name: '' }, { display_name: 'Opa' }]);
  },
);

describe('from release 1.0.0', () => {
  beforeEach(() => loadDump('1.0.0'));

  it('keeps the values of the renamed places column', async () => {
    const releasedScores = await runQuery('select id, fame as score from places order by id');

    await migrateDatabase(databaseUrl);

    expect(await runQuery('select id, notability as score from places order by id')).toEqual(
      releasedScores,
    );
  });

  it('clears the trail segments that were cached in the old format', async () => {
    await runQuery("update trail_chunks set segments = '[[[47.7, 11.7, 1799000000000]]]'");

    await migrateDatabase(databaseUrl);

    expect(await runQuery('select distinct segments from trail_chunks')).toEqual([
      { segments: null },
    ]);
  });

  it('repairs a read marker that counted a cancelled upload', async () => {
    const [{ chat_id: chatId }] = await runQuery(`
    with event as (select id, owner_id from events limit 1),
    chat as (
      insert into chats (id, event_id, last_sequence, revision, user_message_count)
      select gen_random_uuid(), id, 1, 1, 0 from event returning id
    ),
    message as (
      insert into messages (id, chat_id, sender_id, sequence, revision, kind, body, state)
      select gen_random_uuid(), chat.id, owner_id, 1, 1, 'media', '', 'cancelled' from chat, event
    )
    insert into read_markers (chat_id, user_id, read_sequence, read_count)
    select chat.id, owner_id, 1, 1 from chat, event returning chat_id`);

    await migrateDatabase(databaseUrl);

    const markers = await runQuery(
      `select read_count from read_markers where chat_id = '${chatId}'`,
    );
    expect(markers).toEqual([{ read_count: 0 }]);
  });
});

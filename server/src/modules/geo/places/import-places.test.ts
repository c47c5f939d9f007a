import { expect, it } from 'vitest';

import { startTestServer } from '../../../../test/support/test-server.ts';
import { timezoneSchema } from '../../../http/schemas.ts';
import { importPlaces } from './import-places.ts';
import { foldText } from './normalize-name.ts';

const server = await startTestServer({ withPlaces: true });
const databaseUrl = server.context.config.DATABASE_URL;

async function queryValues(text) {
  const { rows } = await server.context.pool.query({ text, rowMode: 'array' });
  return rows.flat();
}

it('leaves the rows unchanged when the checksum is current', async () => {
  const transactionIdQuery = 'select xmin from places where id = 1';
  const transactionIds = await queryValues(transactionIdQuery);

  await importPlaces(databaseUrl);

  expect(await queryValues(transactionIdQuery)).toEqual(transactionIds);
});

it('replaces outdated rows and keeps the indexes when two imports start together', async () => {
  const countsQuery = `select (select count(*) from places), (select count(*) from place_names),
    (select count(*) from pg_indexes where schemaname = 'public')`;
  const expectedCounts = await queryValues(countsQuery);
  await queryValues('delete from places where id <= 10');
  await queryValues("update data_imports set checksum = 'outdated'");

  await Promise.all([importPlaces(databaseUrl), importPlaces(databaseUrl)]);

  expect(await queryValues(countsQuery)).toEqual(expectedCounts);
}, 180_000);

it('imports only time zones that an event accepts', async () => {
  const timezones = await queryValues('select distinct timezone from places');

  expect(timezones.filter((timezone) => !timezoneSchema.safeParse(timezone).success)).toEqual([]);
});

it('imports names that were folded with the current rules', async () => {
  const names = await queryValues('select name from place_names where place_id <= 1000');

  expect(names.filter((name) => foldText(name) !== name)).toEqual([]);
});

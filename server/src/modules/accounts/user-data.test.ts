import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/test-server.ts';
import { USER_DATA_RULES } from './user-data.ts';

const server = await startTestServer();

it('has a rule for every column that refers to a user or is named user_id', async () => {
  const { rows } = await server.context.pool.query(`
    select conrelid::regclass || '.' || source.attname as name
    from pg_constraint
    cross join unnest(conkey, confkey) as keys(source_number, target_number)
    join pg_attribute source on (source.attrelid, source.attnum) = (conrelid, source_number)
    join pg_attribute target on (target.attrelid, target.attnum) = (confrelid, target_number)
    where confrelid = 'users'::regclass or target.attname = 'user_id'
    union
    select table_name || '.' || column_name from information_schema.columns
    where table_schema = 'public' and column_name = 'user_id'`);

  const ruleNames = USER_DATA_RULES.map(
    ({ column }) => `${getTableName(column.table)}.${toSnakeCase(column.name)}`,
  );

  expect(ruleNames.sort()).toEqual(rows.map(({ name }) => name).sort());
});

import { execFileSync } from 'node:child_process';

const DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432';
const EXCLUDED_TABLES = 'places|place_names|admin_areas|data_imports|sign_in_limits';
/** Comments, blank lines, psql commands and session settings. */
const OMITTED_LINE_PATTERN = /^(--.*|\\.*|SET .*|SELECT pg_catalog\.set_config.*)?\n/gm;

function runPostgresTool(command, databaseName, options) {
  const url = new URL(databaseName, DATABASE_URL).href;
  return execFileSync(command, [...options, url], { encoding: 'utf8' });
}

/** Returns the rows of the dev server's database as SQL inserts. */
export function dumpDatabase() {
  const databaseName = runPostgresTool('psql', 'postgres', [
    '--tuples-only',
    `--command=select distinct datname from pg_stat_activity
      where application_name = '${process.env.PGAPPNAME}' and datname <> 'postgres'`,
  ]).trim();
  return runPostgresTool('pg_dump', databaseName, [
    '--schema=public',
    `--exclude-table=(${EXCLUDED_TABLES})`,
    '--data-only',
    '--column-inserts',
    '--rows-per-insert=1000',
  ]).replace(OMITTED_LINE_PATTERN, '');
}

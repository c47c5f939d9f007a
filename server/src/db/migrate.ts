import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger as WorkerLogger, runMigrations as runJobQueueMigrations } from 'graphile-worker';

import { runWithClient } from './connection.ts';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations. An advisory lock serialises processes that start together. */
export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory = MIGRATIONS_DIRECTORY,
): Promise<void> {
  await runWithClient(databaseUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: migrationsDirectory });
    await runJobQueueMigrations({
      connectionString: databaseUrl,
      logger: new WorkerLogger(() => () => undefined),
    });
  });
}

// The server for the app's upgrade tests, on the migrated dump of a release.
// Usage: upgraded-main.ts <release> <path of the SQL dump>
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createDevServer } from '../../dev/create-dev-server.ts';
import { parseConfig } from '../../src/config.ts';
import { runWithClient } from '../../src/db/connection.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { runUntilSignal } from '../../src/process-lifecycle.ts';
import { createReleasedDatabase } from './released-database.ts';

const [release, dumpPath] = process.argv.slice(2);

await runUntilSignal(async () => {
  const database = await createReleasedDatabase(release, await readFile(dumpPath, 'utf8'));
  await migrateDatabase(database.url);
  // The clean-up job would delete the sessions of a dump older than SESSION_IDLE_TIMEOUT_DAYS.
  await runWithClient(database.url, (client) =>
    client.query('update sessions set last_used_at = now()'),
  );

  const mediaDirectory = await mkdtemp(join(tmpdir(), 'wayfolk-media-'));
  const config = parseConfig({
    PUBLIC_URL: 'https://wayfolk.example',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    DATABASE_URL: database.url,
  });
  const server = await createDevServer({ config, mediaDirectory });
  console.log(`Listening on http://127.0.0.1:${server.port}`);

  return {
    async close() {
      await server.close();
      await database.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
});

// First, because it compiles only the schemas that are created after it.
import 'zod/compile';

import { destination as createLogDestination } from 'pino';

import { createProductionAdapters } from './adapters/index.ts';
import { parseProductionConfig } from './config.ts';
import { createServer } from './create-server.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createLogger } from './logger.ts';
import { importPlaces, preloadGeoData } from './modules/geo/index.ts';
import { runUntilSignal } from './process-lifecycle.ts';

const MAX_BUFFERED_LOG_BYTES = 1_000_000;

await runUntilSignal(async () => {
  const config = parseProductionConfig(process.env);
  const logDestination = createLogDestination({
    dest: process.stdout.fd,
    sync: true,
    maxLength: MAX_BUFFERED_LOG_BYTES,
  });
  // Without a listener, a log file on a full disk would end the process.
  logDestination.on('error', () => undefined);
  const logger = createLogger(config.LOG_LEVEL, logDestination);
  const adapters = await createProductionAdapters(config);

  await migrateDatabase(config.DATABASE_URL);
  await importPlaces(config.DATABASE_URL);
  const server = await createServer({ config, logger, adapters });
  await preloadGeoData(server.context);
  logger.info({ port: server.port }, 'server started');
  return server;
});

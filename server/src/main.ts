import { createProductionAdapters } from './adapters/index.ts';
import { parseProductionConfig } from './config.ts';
import { createServer } from './create-server.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createLogger } from './logger.ts';
import { importPlaces } from './modules/geo/index.ts';
import { runUntilSignal } from './process-lifecycle.ts';

await runUntilSignal(async () => {
  const config = parseProductionConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);

  await migrateDatabase(config.DATABASE_URL);
  await importPlaces(config.DATABASE_URL);
  const server = await createServer({ config, logger, adapters: createProductionAdapters(config) });
  logger.info({ port: server.port }, 'server started');
  return server;
});

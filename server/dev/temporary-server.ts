import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ServerAdapters } from '../src/adapters/index.ts';
import { parseConfig } from '../src/config.ts';
import { createDevServer, type DevServer } from './create-dev-server.ts';
import { createTemporaryDatabase } from './temporary-database.ts';

export interface TemporaryServerOptions {
  withPlaces?: boolean;
  environment?: Record<string, string | undefined>;
  adapters?: Partial<ServerAdapters>;
}

export interface TemporaryServer extends DevServer {
  url: string;
  mediaDirectory: string;
}

/** Starts a dev server on loopback. `close` deletes its database and its media directory. */
export async function startTemporaryServer(
  options: TemporaryServerOptions = {},
): Promise<TemporaryServer> {
  const database = await createTemporaryDatabase({ withPlaces: options.withPlaces ?? false });
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'wayfolk-media-'));
  const config = parseConfig({
    PUBLIC_URL: 'https://wayfolk.example',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    RATE_LIMIT_REQUESTS_PER_MINUTE: '1000000',
    SIGN_IN_REQUESTS_PER_IP_PER_HOUR: '1000000',
    ...options.environment,
    DATABASE_URL: database.url,
  });
  const server = await createDevServer({ config, mediaDirectory, adapters: options.adapters });

  return {
    ...server,
    url: `http://127.0.0.1:${server.port}`,
    mediaDirectory,
    async close() {
      await server.close();
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

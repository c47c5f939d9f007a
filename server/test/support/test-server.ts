import { afterAll, vi } from 'vitest';

import { startTemporaryServer, type TemporaryServerOptions } from '../../dev/temporary-server.ts';

/** Starts a server with its own database, and closes it after the test file. */
export async function startTestServer(options?: TemporaryServerOptions) {
  const server = await startTemporaryServer(options);
  afterAll(() => server.close());
  return server;
}

/** Resolves when no job is due or running, so that a test can assert that a push was not sent. */
export function waitForJobs(server) {
  return vi.waitUntil(
    async () => {
      const { rowCount } = await server.context.pool.query(
        'select 1 from graphile_worker.jobs where run_at <= now() limit 1',
      );
      return rowCount === 0;
    },
    { timeout: 20_000, interval: 20 },
  );
}

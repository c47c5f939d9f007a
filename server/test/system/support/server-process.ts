import { spawnProductionServer } from '../../../dev/production-process.ts';
import { createPool, getDatabase } from '../../../src/db/connection.ts';
import { createLogger } from '../../../src/logger.ts';
import { createAnonymousClient } from '../../support/test-user.ts';
import { findFreePort } from './service.ts';

/**
 * Starts the production build on a port that a restart keeps. The result has the `url` and
 * `context.db` that the helpers in `test/support` need.
 */
export async function startServerProcess(environment) {
  const port = await findFreePort();
  const unreachableSmtpUrl = `smtp://127.0.0.1:${await findFreePort()}`;
  const pool = createPool(environment.DATABASE_URL, 2, createLogger('silent'));
  let serverProcess;

  async function startProcess() {
    serverProcess ??= spawnProductionServer({
      SMTP_URL: unreachableSmtpUrl,
      PORT: `${port}`,
      ...environment,
    });
    await serverProcess.waitForUrl();
  }

  async function killProcess() {
    await serverProcess?.stop('SIGKILL');
    serverProcess = undefined;
  }

  await startProcess();
  return {
    url: `http://127.0.0.1:${port}`,
    context: { pool, db: getDatabase(pool) },
    getOutput: () => serverProcess.getOutput(),
    start: startProcess,
    kill: killProcess,
    async close() {
      await killProcess();
      await pool.end();
    },
  };
}

/** Returns `user` with an `api` that sends its requests to `server`. */
export function routeUserTo(server, user) {
  return { ...user, api: createAnonymousClient(server).auth(user.token, { type: 'bearer' }) };
}

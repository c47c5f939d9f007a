import { execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runWithClient } from '../../../src/db/connection.ts';
import { createService, findFreePort } from './service.ts';

function runCommand(command, args, options = {}) {
  return execFileSync(command, args, { ...options, encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
  if (process.getuid() !== 0) return undefined;
  return {
    uid: Number(runCommand('id', ['-u', 'postgres'])),
    gid: Number(runCommand('id', ['-g', 'postgres'])),
  };
}

/** Creates a private cluster. `stop` skips the checkpoint, so the next `start` is a crash recovery. */
export async function startPostgresCluster() {
  const binaryDirectory = runCommand('pg_config', ['--bindir']);
  const dataDirectory = await mkdtemp(join(tmpdir(), 'wayfolk-postgres-'));
  const owner = getClusterOwner();
  if (owner) await chown(dataDirectory, owner.uid, owner.gid);
  const spawnOptions = {
    ...owner,
    cwd: dataDirectory,
    env: { PGDATA: dataDirectory, LC_ALL: 'C.UTF-8' },
  };
  runCommand(
    join(binaryDirectory, 'initdb'),
    ['--username=postgres', '--auth=trust', '--no-sync'],
    spawnOptions,
  );

  const port = await findFreePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const service = createService({
    command: join(binaryDirectory, 'postgres'),
    // Unsynced writes survive a process crash, because the kernel has them.
    args: [
      `--port=${port}`,
      '--listen_addresses=127.0.0.1',
      '--unix_socket_directories=',
      '--fsync=off',
    ],
    spawnOptions,
    stopSignal: 'SIGQUIT',
    checkReadiness: () => runWithClient(url, (client) => client.query('select 1')),
  });
  await service.start();

  return {
    ...service,
    url,
    async close() {
      await service.stop();
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}

// The server side of the app's fault run. It reports its event over IPC, then runs one command per
// message, and cleans up when the parent process disconnects.
import { on, once } from 'node:events';
import { tmpdir } from 'node:os';

import { buildProductionServer } from '../../dev/production-process.ts';
import { createTestEvent } from '../support/test-event.ts';
import { startPostgresCluster } from './support/postgres-cluster.ts';
import { startServerProcess } from './support/server-process.ts';

async function runCommands(server, cluster) {
  const commands = {
    killServer: server.kill,
    startServer: server.start,
    crashDatabase: cluster.stop,
    startDatabase: cluster.start,
  };
  const { event, organiser, members } = await createTestEvent(server, { memberCount: 3 });
  const users = [organiser, ...members].map(({ id, token }) => ({ id, token }));
  process.send({ url: server.url, event, users });

  for await (const [commandName] of on(process, 'message')) {
    await commands[commandName]();
    process.send(commandName);
  }
}

const disconnection = once(process, 'disconnect');
await buildProductionServer();
const cluster = await startPostgresCluster();
let server;
try {
  server = await startServerProcess({
    DATABASE_URL: cluster.url,
    MEDIA_DIRECTORY: tmpdir(),
    RATE_LIMIT_REQUESTS_PER_MINUTE: '1000000',
  });
  await Promise.race([runCommands(server, cluster), disconnection]);
} finally {
  await server?.close();
  await cluster.close();
}

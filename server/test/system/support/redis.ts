import { once } from 'node:events';
import { connect } from 'node:net';

import { createService, findFreePort } from './service.ts';

/** Starts `redis-server` without persistence, so that a restart loses its data. */
export async function startRedis() {
  const port = await findFreePort();
  const service = createService({
    command: 'redis-server',
    args: ['--bind', '127.0.0.1', '--port', `${port}`, '--save', ''],
    async checkReadiness() {
      const socket = connect(port, '127.0.0.1');
      await once(socket, 'connect');
      socket.destroy();
    },
  });
  await service.start();
  return { ...service, url: `redis://127.0.0.1:${port}` };
}

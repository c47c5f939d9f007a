import { once } from 'node:events';

import { createAdapter } from '@socket.io/redis-streams-adapter';
import { Redis } from 'ioredis';
import type { Logger } from 'pino';
import type { Server as SocketServer } from 'socket.io';

import { ConfigError } from '../config.ts';

/** Fails if the first connection fails. After that, the client reconnects by itself. */
export async function connectRedis(redisUrl: string, logger: Logger): Promise<Redis> {
  const redis = new Redis(redisUrl);
  await once(redis, 'ready').catch((error: NodeJS.ErrnoException) => {
    redis.disconnect();
    throw new ConfigError(
      `Cannot connect to Redis at ${new URL(redisUrl).host} (${error.message || error.code}). Start it, or change REDIS_URL.`,
    );
  });
  redis.on('error', (error) => logger.warn({ error }, 'redis connection lost'));
  return redis;
}

/**
 * Shares emits and room changes with the other server processes. Without Redis a socket would miss
 * events, and could stay in a room after its user's removal, so none is kept during an outage.
 */
export function attachRedisAdapter(socketServer: SocketServer, redis: Redis): void {
  socketServer.adapter(createAdapter(redis, { onlyPlaintext: true }));

  socketServer.engine.use((_request: unknown, _response: unknown, next: (error?: Error) => void) =>
    next(redis.status === 'ready' ? undefined : new Error(`redis status is ${redis.status}`)),
  );
  redis.on('close', () => {
    for (const socket of socketServer.sockets.sockets.values()) socket.conn.close();
  });
  // The sockets of the other processes may have missed what this process could not publish.
  redis.on('ready', () => socketServer.disconnectSockets(true));
}

import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import express, { type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { Server as SocketServer } from 'socket.io';

import type { ServerAdapters } from './adapters/index.ts';
import type { Config } from './config.ts';
import type { ServerContext } from './context.ts';
import { createPool, getDatabase } from './db/connection.ts';
import { createRouter } from './http/create-router.ts';
import { createErrorHandler } from './http/error-handler.ts';
import { NotFoundError } from './http/errors.ts';
import { createRequestLimiter } from './http/rate-limit.ts';
import { createRequestLogger } from './http/request-logger.ts';
import { startJobRunner } from './jobs/start-job-runner.ts';
import { serverModules } from './modules/index.ts';
import { acceptSockets } from './realtime/accept-sockets.ts';
import { attachRedisAdapter, connectRedis } from './realtime/redis.ts';

const SHUTDOWN_GRACE_PERIOD_MS = 10_000;
/** Longer than the 60 s idle timeout of common proxies, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Allows a 100 MB upload at about 250 kbit/s. */
const REQUEST_TIMEOUT_MS = 60 * 60 * 1000;

interface ServerDependencies {
  config: Config;
  logger: Logger;
  adapters: ServerAdapters;
  /** Runs before the API routes. */
  middleware?: RequestHandler[];
}

export interface RunningServer {
  port: number;
  context: ServerContext;
  /** Stops accepting connections, then waits for the running requests and jobs. */
  close(): Promise<void>;
}

/** Starts HTTP, Socket.IO and the job runner on a migrated database. */
export async function createServer(dependencies: ServerDependencies): Promise<RunningServer> {
  const { config, logger, adapters, middleware = [] } = dependencies;
  const modules = Object.values(serverModules);
  const routes = modules.flatMap((serverModule) => serverModule.routes);
  const socketHandlers = modules.flatMap((serverModule) => serverModule.socketHandlers ?? []);
  const jobs = modules.flatMap((serverModule) => serverModule.jobs ?? []);

  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const redis = config.REDIS_URL ? await connectRedis(config.REDIS_URL, logger) : undefined;
  const limitRequest = createRequestLimiter(config.RATE_LIMIT_REQUESTS_PER_MINUTE, redis);

  const app = express();
  const httpServer = createHttpServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    app,
  );
  const socketServer = new SocketServer(httpServer, {
    serveClient: false,
    // WebSocket alone needs no sticky sessions behind a load balancer.
    transports: ['websocket'],
  });
  if (redis) attachRedisAdapter(socketServer, redis);
  const db = getDatabase(pool);
  const context = { config, logger, adapters, socketServer, pool, db };

  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(helmet(), createRequestLogger(logger), ...middleware);
  app.use(createRouter(context, routes, limitRequest));
  app.use((request) => {
    throw new NotFoundError('route', `${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  acceptSockets(context, socketHandlers, limitRequest);

  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const jobRunner = startJobRunner(context, jobs);

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    async close() {
      const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_PERIOD_MS);
      await socketServer.close();
      clearTimeout(timer);
      await jobRunner.stop();
      redis?.disconnect();
      await pool.end();
    },
  };
}

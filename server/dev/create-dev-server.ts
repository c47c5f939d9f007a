import cors from 'cors';
import { Router } from 'express';
import pinoPretty from 'pino-pretty';

import type { ServerAdapters } from '../src/adapters/index.ts';
import { createDirectoryMediaStore } from '../src/adapters/directory-media-store.ts';
import { createOcrEngine } from '../src/adapters/ocr-engine.ts';
import type { Config } from '../src/config.ts';
import { createServer, type RunningServer } from '../src/create-server.ts';
import { NotFoundError } from '../src/http/errors.ts';
import { createLogger } from '../src/logger.ts';
import {
  createFakeCodeSender,
  createFakePushGateway,
  type FakeCodeSender,
  type FakePushGateway,
} from './fake-senders.ts';
import { localIdentityProviders, localIssuerRouter } from './local-issuer.ts';
import { createStaffRouter } from './staff-router.ts';

interface DevServerOptions {
  config: Config;
  mediaDirectory: string;
  /** Replaces individual stand-ins. */
  adapters?: Partial<ServerAdapters>;
  onCode?: (address: string, code: string) => void;
}

export interface DevServer extends RunningServer {
  codeSender: FakeCodeSender;
  pushGateway: FakePushGateway;
}

function createDevRouter(codeSender: FakeCodeSender, pushGateway: FakePushGateway): Router {
  return Router()
    .get('/dev/codes', (request, response) => {
      const address = String(request.query.address);
      const code = codeSender.getLastCode(address);
      if (!code) throw new NotFoundError('code', `for ${address}`);
      response.json({ code });
    })
    .get('/dev/pushes', (request, response) => {
      const items = pushGateway.listPushes(String(request.query.userId));
      response.json({ items, nextCursor: null });
    });
}

/** The real server with stand-ins for outside services, and CORS for the browser preview. */
export async function createDevServer(options: DevServerOptions): Promise<DevServer> {
  const codeSender = createFakeCodeSender(options.onCode);
  const pushGateway = createFakePushGateway();
  const server = await createServer({
    config: options.config,
    logger: createLogger(options.config.LOG_LEVEL, pinoPretty({ sync: true })),
    adapters: {
      emailSender: codeSender,
      smsSender: codeSender,
      pushGateway,
      mediaStore: createDirectoryMediaStore(options.mediaDirectory),
      ocrEngine: createOcrEngine(['--import', 'tsx']),
      identityProviders: localIdentityProviders,
      ...options.adapters,
    },
    middleware: [
      cors({ maxAge: 7200 }),
      createDevRouter(codeSender, pushGateway),
      localIssuerRouter,
      createStaffRouter(options.config.DATABASE_URL),
    ],
  });
  return { ...server, codeSender, pushGateway };
}

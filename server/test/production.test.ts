import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { startLocalSmtpServer } from '../dev/local-smtp-server.ts';
import { buildProductionServer, spawnProductionServer } from '../dev/production-process.ts';
import { createTemporaryDatabase } from '../dev/temporary-database.ts';
import { connectTestSocket } from './support/test-socket.ts';

await buildProductionServer();
const smtpServer = await startLocalSmtpServer();
const database = await createTemporaryDatabase({ withPlaces: true });

afterAll(async () => {
  smtpServer.close();
  await database.drop();
});

function spawnServer(environmentOverrides = {}) {
  return spawnProductionServer({
    DATABASE_URL: database.url,
    SMTP_URL: smtpServer.url,
    LOG_LEVEL: 'debug',
    ...environmentOverrides,
  });
}

async function startServer() {
  const server = spawnServer();
  return { ...server, url: await server.waitForUrl() };
}

async function signInByEmail(server, address) {
  const api = supertest(server.url);
  await api.post('/auth/request-code').send({ channel: 'email', address }).expect(204);
  const code = smtpServer.getLastCode(address);
  const { body } = await api
    .post('/auth/verify')
    .send({ channel: 'email', address, code })
    .expect(200);
  return { code, token: body.token };
}

describe('the running production build', () => {
  let server;
  beforeAll(async () => {
    server = await startServer();
    return () => server.stop();
  });

  it('signs a user in with a code sent over SMTP', async () => {
    const { token } = await signInByEmail(server, 'ada@example.com');

    const { body } = await supertest(server.url).get('/me').auth(token, { type: 'bearer' });

    expect(body.email).toBe('ada@example.com');
  });

  it.each(['/dev/codes', '/dev/pushes'])('has no route %s', async (path) => {
    const { status, body } = await supertest(server.url).get(path);

    expect({ status, code: body.code }).toEqual({ status: 404, code: 'route_not_found' });
  });
});

describe('the production process', () => {
  it('names a missing variable and exits with code 1', async () => {
    const server = spawnServer({ SMTP_URL: undefined });

    expect(await server.exitCode).toBe(1);
    expect(server.getOutput()).toBe('Invalid configuration: SMTP_URL is not set\n');
  });

  it('logs no address, code or token', async () => {
    const server = await startServer();
    onTestFinished(() => server.stop());

    const { code, token } = await signInByEmail(server, 'grace@example.com');
    await supertest(server.url).get('/me').auth(token, { type: 'bearer' }).expect(200);
    await server.stop('SIGTERM');

    expect(server.getOutput()).toContain('/auth/verify');
    expect(server.getOutput()).not.toContain('grace@example.com');
    expect(server.getOutput()).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(server.getOutput()).not.toContain(token);
  });

  it('exits with code 0 on SIGTERM while a socket is connected', async () => {
    const server = await startServer();
    onTestFinished(() => server.stop());
    await connectTestSocket(server, await signInByEmail(server, 'linus@example.com'));

    const exitCode = await server.stop('SIGTERM');

    expect(exitCode).toBe(0);
  });
});

import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { SMTPServer } from 'smtp-server';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createTemporaryDatabase } from '../dev/temporary-database.ts';
import { connectTestSocket } from './support/test-socket.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

const emailsByRecipient = new Map();
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, session, callback) {
    emailsByRecipient.set(session.envelope.rcptTo[0].address, await text(stream));
    callback();
  },
});
let database;

beforeAll(async () => {
  // `npm run typecheck` checks the types, and --noCheck emits the same files.
  await promisify(exec)('npm run build -- --noCheck', { cwd: SERVER_DIRECTORY });
  database = await createTemporaryDatabase({ withPlaces: true });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
});

afterAll(async () => {
  smtpServer.close();
  await database.drop();
});

function spawnServer(environmentOverrides = {}) {
  const childProcess = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: {
      DATABASE_URL: database.url,
      PUBLIC_URL: 'https://wayfolk.example',
      SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
      EMAIL_FROM: 'Wayfolk <hello@wayfolk.example>',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'debug',
      ...environmentOverrides,
    },
  });
  let output = '';
  childProcess.stdout.on('data', (chunk) => (output += chunk));
  childProcess.stderr.on('data', (chunk) => (output += chunk));
  const exitCode = once(childProcess, 'close').then(([code]) => code);

  return {
    exitCode,
    getOutput: () => output,
    sendSigterm() {
      childProcess.kill('SIGTERM');
      return exitCode;
    },
  };
}

async function startServer() {
  const server = spawnServer();
  await vi.waitFor(() => expect(server.getOutput()).toContain('server started'), 25_000);
  return { ...server, url: `http://127.0.0.1:${server.getOutput().match(/"port":(\d+)/)[1]}` };
}

async function signInByEmail(server, address) {
  const api = supertest(server.url);
  await api.post('/auth/request-code').send({ channel: 'email', address }).expect(204);
  const email = emailsByRecipient.get(address);
  const [code] = email.slice(email.indexOf('\r\n\r\n')).match(/\b\d{6}\b/);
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
    return server.sendSigterm;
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
    onTestFinished(server.sendSigterm);

    const { code, token } = await signInByEmail(server, 'grace@example.com');
    await supertest(server.url).get('/me').auth(token, { type: 'bearer' }).expect(200);
    await server.sendSigterm();

    expect(server.getOutput()).toContain('/auth/verify');
    expect(server.getOutput()).not.toContain('grace@example.com');
    expect(server.getOutput()).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(server.getOutput()).not.toContain(token);
  });

  it('exits with code 0 on SIGTERM while a socket is connected', async () => {
    const server = await startServer();
    onTestFinished(server.sendSigterm);
    await connectTestSocket(server, await signInByEmail(server, 'linus@example.com'));

    const exitCode = await server.sendSigterm();

    expect(exitCode).toBe(0);
  });
});

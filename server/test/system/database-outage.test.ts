import { tmpdir } from 'node:os';

import { afterAll, beforeEach, expect, it, onTestFinished } from 'vitest';

import { buildTextInput, postTestMessage } from '../support/chat-messages.ts';
import { createTestEvent } from '../support/test-event.ts';
import { waitForJobs } from '../support/test-server.ts';
import { connectTestSocket } from '../support/test-socket.ts';
import { createTestUser } from '../support/test-user.ts';
import { startPostgresCluster } from './support/postgres-cluster.ts';
import { registerTestDevice, startPushGateway } from './support/push-gateway.ts';
import { startServerProcess } from './support/server-process.ts';

const WORKER_COUNT = 4;
const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'database_unavailable' } };

const cluster = await startPostgresCluster();
afterAll(() => cluster.close());
const pushGateway = await startPushGateway();
afterAll(() => pushGateway.close());
const server = await startServerProcess({
  DATABASE_URL: cluster.url,
  PUSH_GATEWAY_URL: pushGateway.url,
  MEDIA_DIRECTORY: tmpdir(),
});
afterAll(() => server.close());

beforeEach(() => cluster.start());

it.each(['/health', '/events'])('answers GET %s with 503', async (path) => {
  const user = await createTestUser(server);

  await cluster.stop();

  expect(await user.api.get(path)).toMatchObject(UNAVAILABLE_RESPONSE);
});

it('answers a write whose connection is terminated with 503', async () => {
  const { event, organiser } = await createTestEvent(server);
  const { pool } = server.context;
  const lockClient = await pool.connect();
  onTestFinished(() => lockClient.release(true));
  await lockClient.query('begin');
  await lockClient.query('select 1 from chats where id = $1 for update', [event.chatId]);
  const response = organiser.api
    .post(`/chats/${event.chatId}/messages`)
    .send(buildTextInput())
    .then();
  await expect
    .poll(() => pool.query('select 1 from pg_locks where not granted'))
    .toMatchObject({ rowCount: 1 });

  await pool.query('select pg_terminate_backend(pid) from pg_locks where not granted');

  expect(await response).toMatchObject(UNAVAILABLE_RESPONSE);
});

it('keeps a socket connected through a restart', async () => {
  const { event, organiser, members } = await createTestEvent(server);
  const memberSocket = await connectTestSocket(server, members[0]);
  await postTestMessage(organiser, event.chatId, 'Before');
  await waitForJobs(server);

  await cluster.stop();
  await cluster.start();
  const message = await postTestMessage(organiser, event.chatId, 'After');

  expect(await memberSocket.waitForPayload('message:new', ({ body }) => body === 'After')).toEqual(
    message,
  );
});

it('runs jobs again after a crash during a job of every worker', async () => {
  const { event, organiser, members } = await createTestEvent(server);
  const listPushTexts = () => pushGateway.listPushTexts(members[0]);
  await waitForJobs(server);
  await registerTestDevice(members[0]);
  pushGateway.holdResponses();
  for (let index = 0; index < WORKER_COUNT; index += 1)
    await postTestMessage(organiser, event.chatId);
  await expect.poll(() => listPushTexts().length).toBeGreaterThanOrEqual(WORKER_COUNT);

  await cluster.stop();
  pushGateway.releaseResponses();
  await expect.poll(() => server.getOutput()).toContain('Failed to release job');
  await cluster.start();
  await postTestMessage(organiser, event.chatId, 'After the crash');

  await expect.poll(() => listPushTexts().join()).toContain('After the crash');
});

import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import {
  countConcurrentStatuses,
  createEmailRecipient,
  createPhoneRecipient,
  receiveCode,
  requestCode,
  signIn,
  verifyCode,
} from '../../../test/support/sign-in.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createServer } from '../../create-server.ts';
import { signInLimits } from '../../db/tables/auth.ts';

const server = await startTestServer({
  environment: {
    SIGN_IN_REQUESTS_PER_IP_PER_HOUR: undefined,
    RATE_LIMIT_REQUESTS_PER_MINUTE: undefined,
    SMS_DAILY_LIMIT: '3',
  },
});

beforeEach(async () => {
  await server.context.db.delete(signInLimits);
});

/** Starts another server on the same database, and closes it after the test. */
async function startSecondServer(configOverrides = {}) {
  const { config, logger, adapters } = server.context;
  const { port, close } = await createServer({
    config: { ...config, ...configOverrides },
    logger,
    adapters,
  });
  onTestFinished(close);
  return { url: `http://127.0.0.1:${port}` };
}

describe('per address', () => {
  it('sends 5 codes an hour across concurrent requests to two servers', async () => {
    const servers = [server, await startSecondServer()];
    const recipient = createEmailRecipient();

    const counts = await countConcurrentStatuses(8, (index) =>
      requestCode(servers[index % 2], recipient),
    );

    expect(counts).toEqual({ 204: 5, 429: 3 });
  });

  it('counts every spelling of an address together, and names the limit', async () => {
    const { channel, address } = createEmailRecipient();
    await countConcurrentStatuses(5, () => requestCode(server, { channel, address }));

    const { body } = await requestCode(server, { channel, address: address.toUpperCase() });

    expect(body).toEqual({
      code: 'too_many_codes',
      message: 'the limit is 5 codes per address in 1 h',
      details: { retryAfterS: expect.closeTo(3600, -2) },
    });
  });

  it('sends a code again after the window ends', async () => {
    const recipient = createEmailRecipient();
    await countConcurrentStatuses(6, () => requestCode(server, recipient));
    await server.context.db.update(signInLimits).set({ expire: Date.now() - 1 });

    const response = await requestCode(server, recipient);

    expect(response.status).toBe(204);
  });

  it('checks 20 of 25 concurrent wrong guesses', async () => {
    const recipient = createEmailRecipient();

    const counts = await countConcurrentStatuses(25, () => verifyCode(server, recipient, '000000'));

    expect(counts).toEqual({ 401: 20, 429: 5 });
  });

  it('refuses a correct code for a day after 20 wrong guesses', async () => {
    const recipient = createEmailRecipient();
    await countConcurrentStatuses(20, () => verifyCode(server, recipient, '000000'));

    const { body } = await verifyCode(server, recipient, await receiveCode(server, recipient));

    expect(body).toMatchObject({
      code: 'too_many_guesses',
      details: { retryAfterS: expect.closeTo(86_400, -2) },
    });
  });

  it('does not count a correct code as a wrong guess', async () => {
    const recipient = createEmailRecipient();
    await countConcurrentStatuses(19, () => verifyCode(server, recipient, '000000'));
    await signIn(server, recipient);

    const response = await verifyCode(server, recipient, await receiveCode(server, recipient));

    expect(response.status).toBe(200);
  });
});

describe('per IP address', () => {
  it('lets 100 people sign in from one network by default', async () => {
    const counts = await countConcurrentStatuses(100, async () => {
      const recipient = createEmailRecipient();
      return verifyCode(server, recipient, await receiveCode(server, recipient));
    });

    expect(counts).toEqual({ 200: 100 });
  });

  it.each([
    { proxyCount: 0, firstIp: '192.0.2.1', secondIp: '192.0.2.2', expectedStatus: 429 },
    { proxyCount: 1, firstIp: '192.0.2.1', secondIp: '192.0.2.2', expectedStatus: 204 },
    { proxyCount: 1, firstIp: '192.0.2.1', secondIp: '::ffff:192.0.2.1', expectedStatus: 429 },
    { proxyCount: 1, firstIp: '2001:db8::1', secondIp: '2001:db8::2', expectedStatus: 429 },
    { proxyCount: 1, firstIp: '2001:db8::1', secondIp: '2001:db8:0:1::1', expectedStatus: 204 },
  ])(
    'returns $expectedStatus for X-Forwarded-For $secondIp after $firstIp with $proxyCount trusted proxies',
    async ({ proxyCount, firstIp, secondIp, expectedStatus }) => {
      const strictServer = await startSecondServer({
        SIGN_IN_REQUESTS_PER_IP_PER_HOUR: 1,
        TRUSTED_PROXY_COUNT: proxyCount,
      });
      await requestCode(strictServer, createEmailRecipient()).set('X-Forwarded-For', firstIp);

      const response = await requestCode(strictServer, createEmailRecipient()).set(
        'X-Forwarded-For',
        secondIp,
      );

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('limits guesses across addresses', async () => {
    const strictServer = await startSecondServer({ SIGN_IN_REQUESTS_PER_IP_PER_HOUR: 2 });

    const counts = await countConcurrentStatuses(3, () =>
      verifyCode(strictServer, createEmailRecipient(), '000000'),
    );

    expect(counts).toEqual({ 401: 2, 429: 1 });
  });
});

describe('SMS_DAILY_LIMIT', () => {
  it('caps the messages across all numbers', async () => {
    const counts = await countConcurrentStatuses(5, () =>
      requestCode(server, createPhoneRecipient()),
    );

    expect(counts).toEqual({ 204: 3, 429: 2 });
  });

  it('does not affect email', async () => {
    await countConcurrentStatuses(4, () => requestCode(server, createPhoneRecipient()));

    const response = await requestCode(server, createEmailRecipient());

    expect(response.status).toBe(204);
  });
});

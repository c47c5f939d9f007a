import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { json, text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import {
  createEmailRecipient,
  createPhoneRecipient,
  requestCode,
  verifyCode,
} from '../../../test/support/sign-in.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createAnonymousClient } from '../../../test/support/test-user.ts';
import { createSmtpEmailSender } from '../../adapters/email-sender.ts';
import { createHttpSmsSender } from '../../adapters/sms-sender.ts';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const { adapters, logger } = server.context;

const extractCode = (message) => message.match(/code is (\d{6})/)[1];

/** Starts an SMTP server on loopback, and connects the production email adapter to it. */
async function startSmtpServer({ isRejecting = false } = {}) {
  const emails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(isRejecting ? new Error(`${address} is unknown`) : null),
    async onData(stream, { envelope }, callback) {
      emails.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const close = () => new Promise((resolve) => listener.close(resolve));
  onTestFinished(close);
  adapters.emailSender = createSmtpEmailSender(
    `smtp://127.0.0.1:${listener.address().port}`,
    'Wayfolk <codes@wayfolk.example>',
  );
  return { emails, close };
}

/** Starts an HTTP server on loopback, and connects the production SMS adapter to it. */
async function startSmsGateway({ status = 202 } = {}) {
  const requests = [];
  const gateway = createHttpServer(async (request, response) => {
    requests.push({ authorization: request.headers.authorization, body: await json(request) });
    response.writeHead(status).end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void gateway.close());
  adapters.smsSender = createHttpSmsSender(
    `http://127.0.0.1:${gateway.address().port}`,
    'gateway-token',
  );
  return { requests };
}

describe('SMTP', () => {
  it('delivers a valid code to the address', async () => {
    const { emails } = await startSmtpServer();
    const recipient = createEmailRecipient();

    await requestCode(server, recipient).expect(204);

    expect(emails).toMatchObject([{ recipients: [recipient.address] }]);
    await verifyCode(server, recipient, extractCode(emails[0].source)).expect(200);
  });

  it('returns 503 when the SMTP server is down', async () => {
    const { close } = await startSmtpServer();
    await close();

    const response = await requestCode(server, createEmailRecipient());

    expect(response).toMatchObject({ status: 503, body: { code: 'email_delivery_failed' } });
  });

  it('keeps the previous code valid when a resend fails', async () => {
    const { emails, close } = await startSmtpServer();
    const recipient = createEmailRecipient();
    await requestCode(server, recipient).expect(204);
    await close();

    await requestCode(server, recipient).expect(503);

    const response = await verifyCode(server, recipient, extractCode(emails[0].source));
    expect(response.status).toBe(200);
  });

  it("does not count a failed delivery against the address's limit", async () => {
    const recipient = createEmailRecipient();
    await startSmtpServer({ isRejecting: true });
    await Promise.all(Array.from({ length: 5 }, () => requestCode(server, recipient).expect(503)));
    await startSmtpServer();

    const response = await requestCode(server, recipient);

    expect(response.status).toBe(204);
  });

  it('logs a rejection without the address', async () => {
    await startSmtpServer({ isRejecting: true });
    const logError = vi.spyOn(logger, 'error');

    await requestCode(server, createEmailRecipient());

    expect(logError).toHaveBeenCalledWith(
      { channel: 'email', reason: expect.stringContaining('[address] is unknown') },
      'code delivery failed',
    );
  });
});

describe('SMS gateway', () => {
  it('posts a valid code with the bearer token', async () => {
    const { requests } = await startSmsGateway();
    const recipient = createPhoneRecipient();

    await requestCode(server, recipient).expect(204);

    expect(requests).toEqual([
      {
        authorization: 'Bearer gateway-token',
        body: { to: recipient.address, text: expect.any(String) },
      },
    ]);
    await verifyCode(server, recipient, extractCode(requests[0].body.text)).expect(200);
  });

  it('returns 503 when the gateway fails', async () => {
    await startSmsGateway({ status: 500 });

    const response = await requestCode(server, createPhoneRecipient());

    expect(response).toMatchObject({ status: 503, body: { code: 'phone_delivery_failed' } });
  });

  it('is not listed as a method when it is not configured', async () => {
    adapters.smsSender = undefined;

    const { body } = await createAnonymousClient(server).get('/auth/methods');

    expect(body.channels).toEqual(['email']);
  });

  it('returns 422 when it is not configured', async () => {
    adapters.smsSender = undefined;

    const response = await requestCode(server, createPhoneRecipient());

    expect(response).toMatchObject({ status: 422, body: { code: 'sign_in_method_unavailable' } });
  });
});

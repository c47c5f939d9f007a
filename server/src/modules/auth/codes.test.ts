import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import {
  countConcurrentStatuses,
  createEmailRecipient,
  createPhoneRecipient,
  getWrongCode,
  receiveCode,
  requestCode,
  signIn,
  verifyCode,
} from '../../../test/support/sign-in.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createAnonymousClient, createTestUser } from '../../../test/support/test-user.ts';
import { signInCodes } from '../../db/tables/auth.ts';

const server = await startTestServer();
const { db } = server.context;

async function getCodeRow({ address }) {
  const [row] = await db.select().from(signInCodes).where(eq(signInCodes.address, address));
  return row;
}

describe('GET /auth/methods', () => {
  it('lists phone and email when both senders are configured', async () => {
    const { body } = await createAnonymousClient(server).get('/auth/methods');

    expect(body.channels).toEqual(['phone', 'email']);
  });
});

describe('POST /auth/request-code', () => {
  it('returns the same response for a known and an unknown address', async () => {
    const { email } = await createTestUser(server);

    const knownResponse = await requestCode(server, { channel: 'email', address: email });
    const unknownResponse = await requestCode(server, createEmailRecipient());

    expect(knownResponse).toMatchObject({ status: 204, text: '' });
    expect(unknownResponse).toMatchObject({ status: 204, text: '' });
  });

  it('stores a hash and not the code', async () => {
    const recipient = createEmailRecipient();

    const code = await receiveCode(server, recipient);

    const row = await getCodeRow(recipient);
    expect(row.codeHash).toMatch(/^[\da-f]{64}$/);
    expect(Object.values(row)).not.toContain(code);
  });

  it('sets the expiry to 10 minutes', async () => {
    const recipient = createEmailRecipient();

    await receiveCode(server, recipient);

    const { expiresAt } = await getCodeRow(recipient);
    expect(dayjs(expiresAt).diff(dayjs(), 'minute', true)).toBeCloseTo(10, 0);
  });

  it('returns 422 with the cause for a number without a country code', async () => {
    const response = await requestCode(server, { channel: 'phone', address: '07700 900123' });

    expect(response).toMatchObject({ status: 422, body: { code: 'country_code_missing' } });
  });
});

describe('POST /auth/verify', () => {
  it.each([createEmailRecipient(), createPhoneRecipient()])(
    'creates an account with an incomplete profile for a new $channel address',
    async (recipient) => {
      const { user } = await signIn(server, recipient);

      expect(user).toMatchObject({
        [recipient.channel]: recipient.address,
        profileComplete: false,
      });
    },
  );

  it.each([
    { channel: 'email', address: 'mira@example.com', typedAddress: ' Mira@Example.com ' },
    { channel: 'phone', address: '+447700900999', typedAddress: '0044 (0)7700 900 999' },
  ])(
    'finds the account of $address from $typedAddress',
    async ({ channel, address, typedAddress }) => {
      const { user } = await signIn(server, { channel, address });
      const typedRecipient = { channel, address: typedAddress };
      await requestCode(server, typedRecipient);

      const { body } = await verifyCode(
        server,
        typedRecipient,
        server.codeSender.getLastCode(address),
      );

      expect(body.user.id).toBe(user.id);
    },
  );

  it('accepts a code that contains a space', async () => {
    const recipient = createEmailRecipient();
    const code = await receiveCode(server, recipient);

    const response = await verifyCode(server, recipient, `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.status).toBe(200);
  });

  it('returns 401 invalid_code for a wrong code', async () => {
    const recipient = createEmailRecipient();
    const code = await receiveCode(server, recipient);

    const response = await verifyCode(server, recipient, getWrongCode(code));

    expect(response).toMatchObject({ status: 401, body: { code: 'invalid_code' } });
  });

  it('rejects the code of another address', async () => {
    const code = await receiveCode(server, createEmailRecipient());

    const response = await verifyCode(server, createEmailRecipient(), code);

    expect(response.status).toBe(401);
  });

  it('rejects an expired code', async () => {
    const recipient = createEmailRecipient();
    const code = await receiveCode(server, recipient);
    await db.update(signInCodes).set({ expiresAt: dayjs().subtract(1, 'second').toISOString() });

    const response = await verifyCode(server, recipient, code);

    expect(response.status).toBe(401);
  });

  it('accepts a code once among concurrent requests', async () => {
    const recipient = createEmailRecipient();
    const code = await receiveCode(server, recipient);

    const counts = await countConcurrentStatuses(4, () => verifyCode(server, recipient, code));

    expect(counts).toEqual({ 200: 1, 401: 3 });
  });

  it.each([
    { wrongGuessCount: 4, expectedStatus: 200 },
    { wrongGuessCount: 5, expectedStatus: 401 },
  ])(
    'returns $expectedStatus for the correct code after $wrongGuessCount concurrent wrong guesses',
    async ({ wrongGuessCount, expectedStatus }) => {
      const recipient = createEmailRecipient();
      const code = await receiveCode(server, recipient);
      await countConcurrentStatuses(wrongGuessCount, () =>
        verifyCode(server, recipient, getWrongCode(code)),
      );

      const response = await verifyCode(server, recipient, code);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('accepts a new code after the previous one ran out of attempts', async () => {
    const recipient = createEmailRecipient();
    const wrongCode = getWrongCode(await receiveCode(server, recipient));
    await countConcurrentStatuses(5, () => verifyCode(server, recipient, wrongCode));

    const response = await verifyCode(server, recipient, await receiveCode(server, recipient));

    expect(response.status).toBe(200);
  });
});

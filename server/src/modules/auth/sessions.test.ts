import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createEmailRecipient, receiveCode, signIn } from '../../../test/support/sign-in.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';
import { signInCodes, signInLimits } from '../../db/tables/auth.ts';
import { sessions } from '../../db/tables/users.ts';
import { cleanupJob } from './cleanup-job.ts';

const server = await startTestServer();
const { db } = server.context;

const getPastInstant = (dayCount) => dayjs().subtract(dayCount, 'day').toISOString();

it('stores a hash and not the token', async () => {
  const { token, user } = await signIn(server);

  const rows = await db.select().from(sessions).where(eq(sessions.userId, user.id));

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(token);
});

describe('POST /auth/sign-out', () => {
  it('revokes the token', async () => {
    const { api } = await signIn(server);

    await api.post('/auth/sign-out').expect(204);

    expect(await api.get('/me')).toMatchObject({ status: 401, body: { code: 'not_signed_in' } });
  });

  it("disconnects the session's socket", async () => {
    const session = await signIn(server);
    const { socket } = await connectTestSocket(server, session);

    await session.api.post('/auth/sign-out').expect(204);

    await expect.poll(() => socket.connected, { timeout: 10_000 }).toBe(false);
  });

  it("keeps the user's other sessions", async () => {
    const recipient = createEmailRecipient();
    const firstSession = await signIn(server, recipient);
    const secondSession = await signIn(server, recipient);

    await firstSession.api.post('/auth/sign-out').expect(204);

    expect(await secondSession.api.get('/me')).toMatchObject({ status: 200 });
  });
});

describe('cleanupJob', () => {
  it('deletes a session that has been unused for more than 400 days', async () => {
    const { api } = await signIn(server);
    await db.update(sessions).set({ lastUsedAt: getPastInstant(401) });

    await cleanupJob.run(server.context, {});

    expect(await api.get('/me')).toMatchObject({ status: 401 });
  });

  it('keeps an old session that is in use', async () => {
    const { api } = await signIn(server);
    await db
      .update(sessions)
      .set({ createdAt: getPastInstant(900), lastUsedAt: getPastInstant(401) });
    await api.get('/me').expect(200);

    await cleanupJob.run(server.context, {});

    expect(await api.get('/me')).toMatchObject({ status: 200 });
  });

  it('deletes only the expired codes', async () => {
    await receiveCode(server, createEmailRecipient());
    await db.update(signInCodes).set({ expiresAt: getPastInstant(1) });
    const recipient = createEmailRecipient();
    await receiveCode(server, recipient);

    await cleanupJob.run(server.context, {});

    expect(await db.select().from(signInCodes)).toMatchObject([{ address: recipient.address }]);
  });

  it('deletes only the expired counters', async () => {
    await receiveCode(server, createEmailRecipient());
    await db.update(signInLimits).set({ expire: Date.now() - 1 });
    await db.insert(signInLimits).values({ key: 'current', expire: Date.now() + 3_600_000 });

    await cleanupJob.run(server.context, {});

    expect(await db.select().from(signInLimits)).toMatchObject([{ key: 'current' }]);
  });
});

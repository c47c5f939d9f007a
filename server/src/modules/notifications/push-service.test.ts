import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it, vi } from 'vitest';

import { startTestServer, waitForJobs } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';
import { blocks } from '../../db/tables/users.ts';
import { runTransaction } from '../../db/transaction.ts';
import { enqueueJob } from '../../jobs/define-job.ts';
import { deliverPushJob } from './jobs.ts';
import { createPushService } from './service.ts';

const MESSAGE_DATA = { type: 'message', path: '/chats/1' };
const SOS_DATA = { type: 'sos', path: '/events/1/map' };

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const pushService = createPushService(server.context);
const deliverPush = vi.spyOn(server.pushGateway, 'deliverPush');

let user;
beforeEach(async () => {
  user = await createTestUser(server);
});

async function registerDevice(owner, token = randomUUID()) {
  const device = { token, platform: 'ios' };
  await owner.api.put('/me/push-token').send(device).expect(204);
  return device;
}

/** Sends a push, and resolves to what the gateway receives. */
async function sendPush(recipient, { body = 'Hello', data = MESSAGE_DATA } = {}) {
  await pushService.send([recipient.id], 'Mira', body, data);
  await waitForJobs(server);
  return deliverPush.mock.lastCall[0];
}

describe('tokens', () => {
  it("delivers to the recipient's device only", async () => {
    const device = await registerDevice(user);
    await registerDevice(await createTestUser(server));

    expect((await sendPush(user)).devices).toEqual([device]);
  });

  it("replaces the session's previous token", async () => {
    await registerDevice(user);

    const device = await registerDevice(user);

    expect((await sendPush(user)).devices).toEqual([device]);
  });

  it('moves a token to the user who registered it last', async () => {
    const device = await registerDevice(user);
    const nextUser = await createTestUser(server);

    await registerDevice(nextUser, device.token);

    expect((await sendPush(user)).devices).toEqual([]);
    expect((await sendPush(nextUser)).devices).toEqual([device]);
  });

  it('removes the token on DELETE /me/push-token', async () => {
    await registerDevice(user);

    await user.api.delete('/me/push-token').expect(204);

    expect((await sendPush(user)).devices).toEqual([]);
  });

  it('removes the token at sign-out', async () => {
    await registerDevice(user);

    await user.api.post('/auth/sign-out').expect(204);

    expect((await sendPush(user)).devices).toEqual([]);
  });

  it('returns 422 for a token with a NUL character', async () => {
    const response = await user.api.put('/me/push-token').send({ token: 'a\0', platform: 'ios' });

    expect(response.status).toBe(422);
  });
});

describe('send', () => {
  it('delivers the title, the body and the data', async () => {
    await sendPush(user);

    expect(server.pushGateway.listPushes(user.id)).toEqual([
      { title: 'Mira', body: 'Hello', data: MESSAGE_DATA },
    ]);
  });

  it('truncates the body to 240 characters', async () => {
    const { body } = await sendPush(user, { body: 'a'.repeat(4000) });

    expect(body).toBe(`${'a'.repeat(239)}…`);
  });

  it("delivers nothing when the caller's transaction rolls back", async () => {
    const transaction = runTransaction(server.context, async (context) => {
      await createPushService(context).send([user.id], 'Mira', 'Hello', MESSAGE_DATA);
      throw new Error('rollback');
    });

    await expect(transaction).rejects.toThrow('rollback');
    await waitForJobs(server);
    expect(server.pushGateway.listPushes(user.id)).toEqual([]);
  });

  it('retries after the gateway fails', async () => {
    deliverPush.mockRejectedValueOnce(new Error('connection refused'));

    await pushService.send([user.id], 'Mira', 'Hello', MESSAGE_DATA);

    await expect
      .poll(() => server.pushGateway.listPushes(user.id), { timeout: 20_000 })
      .toHaveLength(1);
  });

  it('retries only the push of a batch that failed', async () => {
    deliverPush.mockRejectedValueOnce(new Error('connection refused'));
    const push = { userIds: [user.id], title: 'Mira', data: MESSAGE_DATA };
    const listBodies = () => server.pushGateway.listPushes(user.id).map(({ body }) => body);

    await pushService.sendBatch([
      { ...push, body: 'First' },
      { ...push, body: 'Second' },
    ]);
    await vi.waitUntil(() => listBodies().length > 1, { timeout: 20_000 });
    await waitForJobs(server);

    expect(listBodies().toSorted()).toEqual(['First', 'Second']);
  });

  it('delivers a stored job that is not a batch', async () => {
    const push = { title: 'Mira', body: 'Hello', data: MESSAGE_DATA };

    await enqueueJob(server.context, deliverPushJob, {
      ...push,
      userIds: [user.id],
      queuedAtMs: Date.now(),
    });
    await waitForJobs(server);

    expect(server.pushGateway.listPushes(user.id)).toEqual([push]);
  });

  it('delivers only an SOS from a blocked sender', async () => {
    const { id: senderId } = await createTestUser(server);
    await server.context.db.insert(blocks).values({ blockerId: user.id, blockedId: senderId });

    await sendPush(user, { data: { ...MESSAGE_DATA, senderId } });
    await sendPush(user, { data: { ...SOS_DATA, senderId } });

    expect(server.pushGateway.listPushes(user.id)).toMatchObject([{ data: SOS_DATA }]);
  });

  it('marks only an SOS as urgent', async () => {
    expect((await sendPush(user, { data: SOS_DATA })).isUrgent).toBe(true);
    expect((await sendPush(user, { data: MESSAGE_DATA })).isUrgent).toBe(false);
  });

  it('delivers an SOS ahead of a backlog', async () => {
    await runTransaction(server.context, async (context) => {
      for (const data of [...Array(100).fill(MESSAGE_DATA), SOS_DATA]) {
        await createPushService(context).send([user.id], 'Mira', 'Hello', data);
      }
    });

    await waitForJobs(server);

    // Several workers run at once, so the SOS starts first but need not finish first.
    const types = server.pushGateway.listPushes(user.id).map((push) => push.data.type);
    expect(types.slice(0, 50)).toContain('sos');
  });
});

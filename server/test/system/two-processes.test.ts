import { randomUUID } from 'node:crypto';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { postTestMessage } from '../support/chat-messages.ts';
import {
  createTestUpload,
  createTestVideo,
  startStreamedPut,
  uploadTestImage,
} from '../support/media.ts';
import {
  countConcurrentStatuses,
  createEmailRecipient,
  getWrongCode,
  requestCode,
  verifyCode,
} from '../support/sign-in.ts';
import { createTestEvent, joinTestEvent } from '../support/test-event.ts';
import { buildPing, getPastInstant, postPings, setSharing } from '../support/test-pings.ts';
import { waitForJobs } from '../support/test-server.ts';
import { connectTestSocket } from '../support/test-socket.ts';
import { createTestUser } from '../support/test-user.ts';
import { registerTestDevice } from './support/push-gateway.ts';
import { startServerPair } from './support/server-pair.ts';
import { routeUserTo } from './support/server-process.ts';

const MEGABYTE = 1024 * 1024;

const { firstServer, secondServer, redis, objectStore, smtpServer, pushGateway } =
  await startServerPair({ RATE_LIMIT_REQUESTS_PER_MINUTE: '50' });

const selectServer = (requestIndex) => (requestIndex % 2 === 0 ? firstServer : secondServer);

/** The organiser uses the first process, and the member the second. */
async function createSharedEvent() {
  const { event, organiser, members } = await createTestEvent(firstServer);
  return { event, organiser, member: routeUserTo(secondServer, members[0]) };
}

describe('a socket on the other process', () => {
  it('receives messages once and in order', async () => {
    const { event, organiser, member } = await createSharedEvent();
    const memberSocket = await connectTestSocket(secondServer, member);

    for (const body of ['1', '2', '3']) await postTestMessage(organiser, event.chatId, body);

    await memberSocket.waitForPayload('message:new', ({ body }) => body === '3');
    const texts = memberSocket.listPayloads('message:new').filter(({ kind }) => kind === 'text');
    expect(texts.map(({ body }) => body)).toEqual(['1', '2', '3']);
  });

  it('receives a ping', async () => {
    const { event, organiser, member } = await createSharedEvent();
    const memberSocket = await connectTestSocket(secondServer, member);
    await setSharing(organiser, event, true, getPastInstant(5)).expect(204);

    await postPings(organiser, event, [buildPing(0, 0, { at: new Date().toISOString() })]).expect(
      204,
    );

    expect(await memberSocket.waitForPayload('location:ping')).toMatchObject({
      userId: organiser.id,
      lat: 47,
    });
  });

  it('receives a call signal', async () => {
    const { event, organiser, member } = await createSharedEvent();
    const organiserSocket = await connectTestSocket(firstServer, organiser);
    const memberSocket = await connectTestSocket(secondServer, member);
    const [fromMemberId, toMemberId] = [randomUUID(), randomUUID()];
    await organiser.api
      .post(`/events/${event.id}/call/members`)
      .send({ id: fromMemberId })
      .expect(200);
    await member.api.post(`/events/${event.id}/call/members`).send({ id: toMemberId }).expect(200);
    const message = { type: 'offer', offerNumber: 1, sdp: 'v=0' };
    const signal = { eventId: event.id, fromMemberId, toMemberId, message };

    await organiserSocket.socket.emitWithAck('call:signal', signal);

    expect(await memberSocket.waitForPayload('call:signal')).toEqual(signal);
  });

  it("enters the event's room when its user joins", async () => {
    const { event, organiser } = await createSharedEvent();
    const user = await createTestUser(firstServer);
    const userSocket = await connectTestSocket(secondServer, user);

    await joinTestEvent(event, organiser, user);
    const message = await postTestMessage(organiser, event.chatId);

    expect(await userSocket.waitForPayload('message:new', ({ kind }) => kind === 'text')).toEqual(
      message,
    );
  });

  it("receives no message after its user's removal", async () => {
    const { event, organiser, member } = await createSharedEvent();
    const otherEvent = await createSharedEvent();
    await joinTestEvent(otherEvent.event, otherEvent.organiser, member);
    const memberSocket = await connectTestSocket(secondServer, member);

    await organiser.api.delete(`/events/${event.id}/participants/${member.id}`).expect(204);
    await postTestMessage(organiser, event.chatId, 'After the removal');
    await postTestMessage(otherEvent.organiser, otherEvent.event.chatId, 'In another event');

    const firstText = await memberSocket.waitForPayload(
      'message:new',
      ({ kind }) => kind === 'text',
    );
    expect(firstText.body).toBe('In another event');
  });

  it('is disconnected on sign-out', async () => {
    const user = await createTestUser(firstServer);
    const { socket } = await connectTestSocket(secondServer, user);

    await user.api.post('/auth/sign-out').expect(204);

    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe('limits', () => {
  it('accepts a code that the other process sent', async () => {
    const recipient = createEmailRecipient();
    await requestCode(firstServer, recipient).expect(204);

    const response = await verifyCode(
      secondServer,
      recipient,
      smtpServer.getLastCode(recipient.address),
    );

    expect(response.status).toBe(200);
  });

  it('sends an address 5 codes in total', async () => {
    const recipient = createEmailRecipient();

    const counts = await countConcurrentStatuses(10, (index) =>
      requestCode(selectServer(index), recipient),
    );

    expect(counts).toEqual({ 204: 5, 429: 5 });
  });

  it('invalidates a code after 5 wrong guesses in total', async () => {
    const recipient = createEmailRecipient();
    await requestCode(firstServer, recipient).expect(204);
    const code = smtpServer.getLastCode(recipient.address);

    await countConcurrentStatuses(5, (index) =>
      verifyCode(selectServer(index), recipient, getWrongCode(code)),
    );

    expect((await verifyCode(secondServer, recipient, code)).status).toBe(401);
  });

  it("counts a user's requests to both processes together", async () => {
    const user = await createTestUser(firstServer);

    const counts = await countConcurrentStatuses(60, (index) =>
      routeUserTo(selectServer(index), user).api.get('/me'),
    );

    expect(counts).toEqual({ 200: 50, 429: 10 });
  });
});

describe('jobs', () => {
  it('sends each push once', async () => {
    const { event, organiser, member } = await createSharedEvent();
    await waitForJobs(firstServer);
    await registerTestDevice(member);

    for (let index = 0; index < 20; index += 1) {
      await postTestMessage(routeUserTo(selectServer(index), organiser), event.chatId, `${index}`);
    }

    await waitForJobs(firstServer);
    expect(pushGateway.listPushTexts(member)).toHaveLength(20);
    expect(new Set(pushGateway.listPushTexts(member)).size).toBe(20);
  });

  it('repeats the job of a killed process on the other process', async () => {
    const { event, organiser, members } = await createTestEvent(firstServer);
    await waitForJobs(firstServer);
    await registerTestDevice(members[0]);
    await secondServer.kill();
    pushGateway.holdResponses();
    await postTestMessage(organiser, event.chatId);
    await expect.poll(() => pushGateway.listPushTexts(members[0])).toHaveLength(1);

    await firstServer.kill();
    onTestFinished(() => firstServer.start());
    pushGateway.releaseResponses();
    await secondServer.start();

    await expect.poll(() => pushGateway.listPushTexts(members[0])).toHaveLength(2);
  });
});

describe('media', () => {
  /** Resolves when the first process has stored one part of a video and waits for the rest. */
  async function startPartialUpload() {
    const { event, organiser } = await createSharedEvent();
    const upload = await createTestUpload(organiser, {
      purpose: 'message',
      eventId: event.id,
      chatId: event.chatId,
      mime: 'video/mp4',
      bytes: 60 * MEGABYTE,
    });
    const put = startStreamedPut(firstServer, organiser, upload);
    put.request.write(createTestVideo(60 * MEGABYTE).subarray(0, 6 * MEGABYTE));
    await expect.poll(objectStore.countParts).toBe(1);
    const cancelUpload = () =>
      routeUserTo(secondServer, organiser).api.delete(upload.target).expect(204);
    return { put, cancelUpload };
  }

  it('serves an image that the other process stored', async () => {
    const user = await createTestUser(firstServer);
    const media = await uploadTestImage(user);

    const response = await routeUserTo(secondServer, user)
      .api.get(`/media/${media.key}`)
      .expect(200);

    expect(response.body).toHaveLength(media.bytes);
  });

  it('cancels an upload that the other process is receiving', async () => {
    const expectedKeys = await objectStore.listObjectKeys();
    const { put, cancelUpload } = await startPartialUpload();

    await cancelUpload();

    expect(await objectStore.countMultipartUploads()).toBe(0);
    expect(await put.response).toMatchObject({ status: 409, body: { code: 'upload_cancelled' } });
    expect(await objectStore.listObjectKeys()).toEqual(expectedKeys);
  });

  it('deletes the parts that a killed process left', async () => {
    const { cancelUpload } = await startPartialUpload();
    await firstServer.kill();
    onTestFinished(() => firstServer.start());

    await cancelUpload();

    expect(await objectStore.countMultipartUploads()).toBe(0);
  });
});

describe('a Redis outage', () => {
  it('closes the sockets and refuses new ones', async () => {
    const user = await createTestUser(firstServer);
    const { socket } = await connectTestSocket(firstServer, user);

    await redis.stop();

    await expect.poll(() => socket.connected).toBe(false);
    await expect(connectTestSocket(firstServer, user)).rejects.toThrow('websocket error');
  });

  it('leaves writes and jobs working', async () => {
    await redis.stop();
    const { event, organiser, member } = await createSharedEvent();
    await registerTestDevice(member);

    await postTestMessage(organiser, event.chatId, 'Without Redis');

    await expect.poll(() => pushGateway.listPushTexts(member).join()).toContain('Without Redis');
  });

  it('ends without a restart of the processes', async () => {
    await redis.stop();

    await redis.start();

    // The processes reconnect at different times, and each then disconnects every socket once.
    await vi.waitFor(
      async () => {
        const { event, organiser, member } = await createSharedEvent();
        await connectTestSocket(firstServer, organiser);
        const memberSocket = await connectTestSocket(secondServer, member);
        const message = await postTestMessage(organiser, event.chatId);
        expect(
          await memberSocket.waitForPayload('message:new', ({ kind }) => kind === 'text'),
        ).toEqual(message);
      },
      { timeout: 90_000, interval: 1000 },
    );
  });
});

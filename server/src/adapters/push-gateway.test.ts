import { once } from 'node:events';
import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { expect, it, onTestFinished } from 'vitest';

import { createHttpPushGateway } from './push-gateway.ts';

const IOS_DEVICE = { token: 'apns-token', platform: 'ios' };
const ANDROID_DEVICE = { token: 'fcm-token', platform: 'android' };
const DATA = { type: 'message', path: '/chats/1' };

/** Delivers a push to a relay on loopback, and resolves to the notifications that it received. */
async function deliverToRelay(overrides, responseStatus = 200) {
  let notifications;
  const relay = createServer(async (request, response) => {
    ({ notifications } = await readJson(request));
    response.writeHead(responseStatus).end();
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());

  const gateway = createHttpPushGateway(`http://127.0.0.1:${relay.address().port}`, 'app.wayfolk');
  const delivery = { userIds: [], title: 'Mira', body: 'Hello', data: DATA, isUrgent: false };
  await gateway.deliverPush({ ...delivery, ...overrides });
  return notifications;
}

it('sends an iOS alert with the data under the body key', async () => {
  expect(await deliverToRelay({ devices: [IOS_DEVICE] })).toEqual([
    {
      tokens: ['apns-token'],
      platform: 1,
      topic: 'app.wayfolk',
      push_type: 'alert',
      'thread-id': '/chats/1',
      interruption_level: 'active',
      title: 'Mira',
      message: 'Hello',
      data: { body: DATA },
      priority: 'high',
      sound: 'default',
    },
  ]);
});

it('sends an Android notification without a topic, which FCM would broadcast to', async () => {
  expect(await deliverToRelay({ devices: [ANDROID_DEVICE] })).toEqual([
    {
      tokens: ['fcm-token'],
      platform: 2,
      android: { priority: 'high', notification: { channel_id: 'default', tag: DATA.path } },
      title: 'Mira',
      message: 'Hello',
      data: { body: JSON.stringify(DATA), tag: DATA.path },
      priority: 'high',
      sound: 'default',
    },
  ]);
});

it('makes an urgent push time-sensitive on iOS and uses the sos channel on Android', async () => {
  const devices = [IOS_DEVICE, ANDROID_DEVICE];

  expect(await deliverToRelay({ devices, isUrgent: true })).toMatchObject([
    { interruption_level: 'time-sensitive' },
    { android: { notification: { channel_id: 'sos' } } },
  ]);
});

it('gives an urgent Android push no tag, so that no other replaces it', async () => {
  const [{ data, android }] = await deliverToRelay({ devices: [ANDROID_DEVICE], isUrgent: true });

  expect([data.tag, android.notification.tag]).toEqual([undefined, undefined]);
});

it('splits the tokens into batches of 500', async () => {
  const notifications = await deliverToRelay({ devices: Array(501).fill(ANDROID_DEVICE) });

  expect(notifications.map(({ tokens }) => tokens.length)).toEqual([500, 1]);
});

it('sends no request without devices', async () => {
  expect(await deliverToRelay({ devices: [] })).toBeUndefined();
});

it('throws when the relay returns an error status', async () => {
  await expect(deliverToRelay({ devices: [IOS_DEVICE] }, 503)).rejects.toThrow('status 503');
});

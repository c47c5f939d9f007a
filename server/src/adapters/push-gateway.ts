import { postJson } from './post-json.ts';

/** gorush hands a notification's tokens to FCM as one batch, which has this limit. */
const MAX_TOKENS_PER_NOTIFICATION = 500;
const GORUSH_PLATFORM_CODES = { ios: 1, android: 2 };

export interface PushDevice {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushDelivery {
  userIds: string[];
  /** The registered devices of `userIds`. It can be empty. */
  devices: PushDevice[];
  title: string;
  body: string;
  data: Record<string, string>;
  /** An urgent push breaks through a Focus on iOS, and has its own channel on Android. */
  isUrgent: boolean;
}

export interface PushGateway {
  deliverPush(delivery: PushDelivery): Promise<void>;
}

function listTokenBatches(devices: PushDevice[], platform: PushDevice['platform']): string[][] {
  const tokens = devices.filter((device) => device.platform === platform).map(({ token }) => token);
  const batches = [];
  while (tokens.length > 0) batches.push(tokens.splice(0, MAX_TOKENS_PER_NOTIFICATION));
  return batches;
}

function buildNotifications(delivery: PushDelivery, iosBundleId: string): object[] {
  const { devices, title, body, data, isUrgent } = delivery;
  const commonFields = {
    title,
    message: body,
    priority: 'high',
    sound: 'default',
  };
  // expo-notifications reads `content.data` from the payload's `body` key on both platforms.
  const iosFields = {
    ...commonFields,
    data: { body: data },
    platform: GORUSH_PLATFORM_CODES.ios,
    topic: iosBundleId,
    push_type: 'alert',
    'thread-id': data.path,
    interruption_level: isUrgent ? 'time-sensitive' : 'active',
  };
  // A notification replaces the one with the same tag. Without tags, a busy chat would reach
  // Android's limit of 50 notifications per app, after which an SOS is not shown.
  const tag = isUrgent ? undefined : data.path;
  const notification = { channel_id: isUrgent ? 'sos' : 'default', tag };
  const androidFields = {
    ...commonFields,
    // FCM accepts only strings here. In the foreground, expo-notifications reads this `tag`.
    data: { body: JSON.stringify(data), tag },
    platform: GORUSH_PLATFORM_CODES.android,
    android: { priority: 'high', notification },
  };
  return [
    ...listTokenBatches(devices, 'ios').map((tokens) => ({ ...iosFields, tokens })),
    ...listTokenBatches(devices, 'android').map((tokens) => ({ ...androidFields, tokens })),
  ];
}

/** Posts to a self-hosted relay that accepts the body of gorush's `POST /api/push`. */
export function createHttpPushGateway(gatewayUrl: string, iosBundleId: string): PushGateway {
  return {
    async deliverPush(delivery) {
      const notifications = buildNotifications(delivery, iosBundleId);
      if (notifications.length > 0) await postJson(gatewayUrl, { notifications });
    },
  };
}

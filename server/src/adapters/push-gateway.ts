import { postJson } from './post-json.ts';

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
}

export interface PushGateway {
  deliverPush(delivery: PushDelivery): Promise<void>;
}

/** Posts to a self-hosted relay that accepts the body of gorush's `POST /api/push`. */
export function createHttpPushGateway(gatewayUrl: string, iosBundleId: string): PushGateway {
  return {
    async deliverPush({ devices, title, body, data }) {
      const notifications = Object.entries(GORUSH_PLATFORM_CODES)
        .map(([platform, platformCode]) => ({
          tokens: devices
            .filter((device) => device.platform === platform)
            .map(({ token }) => token),
          platform: platformCode,
          topic: platform === 'ios' ? iosBundleId : undefined,
          title,
          message: body,
          data,
        }))
        .filter(({ tokens }) => tokens.length > 0);
      if (notifications.length > 0) await postJson(gatewayUrl, { notifications });
    },
  };
}

import { createHmac } from 'node:crypto';

import type { Config } from '../../config.ts';
import type { IceConfiguration } from './schemas.ts';

const CREDENTIAL_LIFETIME_S = 60 * 60;

/** The TURN credentials have the format of coturn's `use-auth-secret`. */
export function buildIceConfiguration(
  config: Config,
  userId: string,
  nowMs: number,
): IceConfiguration {
  const iceServers: IceConfiguration['iceServers'] = [];
  if (config.STUN_URLS) iceServers.push({ urls: config.STUN_URLS });
  if (config.TURN_URLS && config.TURN_SECRET) {
    const username = `${Math.floor(nowMs / 1000) + CREDENTIAL_LIFETIME_S}:${userId}`;
    const credential = createHmac('sha1', config.TURN_SECRET).update(username).digest('base64');
    iceServers.push({ urls: config.TURN_URLS, username, credential });
  }
  return { iceServers, iceTransportPolicy: config.ICE_TRANSPORT_POLICY };
}

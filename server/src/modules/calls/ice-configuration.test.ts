import { expect, it } from 'vitest';

import { parseConfig } from '../../config.ts';
import { buildIceConfiguration } from './ice-configuration.ts';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/wayfolk',
  PUBLIC_URL: 'https://wayfolk.example',
};

it('has no ICE server by default', () => {
  expect(buildIceConfiguration(parseConfig(ENVIRONMENT), 'user-1', 0)).toEqual({
    iceServers: [],
    iceTransportPolicy: 'all',
  });
});

it('signs TURN credentials that expire after an hour', () => {
  const config = parseConfig({
    ...ENVIRONMENT,
    STUN_URLS: 'stun:turn.example',
    TURN_URLS: 'turn:turn.example, turns:turn.example:443',
    TURN_SECRET: 'secret',
  });

  expect(buildIceConfiguration(config, 'user-1', 1_000_000).iceServers).toEqual([
    { urls: ['stun:turn.example'] },
    {
      urls: ['turn:turn.example', 'turns:turn.example:443'],
      username: '4600:user-1',
      credential: 'KCyXA+QcYcsdAuxjmU1WENnBZRA=',
    },
  ]);
});

it.each([
  [{ TURN_URLS: 'turn:turn.example' }, 'TURN_SECRET is not set'],
  [{ ICE_TRANSPORT_POLICY: 'relay' }, 'TURN_URLS is not set'],
  [{ STUN_URLS: 'stun://turn.example' }, 'STUN_URLS is invalid'],
])('rejects the settings %j', (settings, expectedMessage) => {
  expect(() => parseConfig({ ...ENVIRONMENT, ...settings })).toThrow(expectedMessage);
});

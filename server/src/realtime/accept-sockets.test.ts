import { expect, it } from 'vitest';

import { startTestServer } from '../../test/support/test-server.ts';
import { connectTestSocket } from '../../test/support/test-socket.ts';
import { createTestUser } from '../../test/support/test-user.ts';

const server = await startTestServer();

it('accepts a socket with a session token', async () => {
  const { socket } = await connectTestSocket(server, await createTestUser(server));

  expect(socket.connected).toBe(true);
});

it.each([undefined, 'unknown', 42])('refuses a socket with the token %s', async (token) => {
  await expect(connectTestSocket(server, { token })).rejects.toThrow('not_signed_in');
});

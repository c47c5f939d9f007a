import { expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/test-server.ts';
import { createAnonymousClient } from '../../../test/support/test-user.ts';

const server = await startTestServer();

it('returns 200 without a session', async () => {
  const response = await createAnonymousClient(server).get('/health');

  expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
});

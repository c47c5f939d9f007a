import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

import { startTestServer } from '../../test/support/test-server.ts';
import { createTestUser } from '../../test/support/test-user.ts';
import { updateStaffStatus } from './staff-status.ts';

const server = await startTestServer();
const { DATABASE_URL } = server.context.config;

it('grants staff status from the command line', async () => {
  const user = await createTestUser(server);

  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/commands/staff.ts', 'grant', user.email.toUpperCase()],
    { env: { ...process.env, DATABASE_URL } },
  );

  expect(await user.api.get('/staff/reports')).toMatchObject({ status: 200 });
});

it('revokes staff status for the existing sessions', async () => {
  const user = await createTestUser(server, { isStaff: true });

  await updateStaffStatus(DATABASE_URL, user.email, false);

  expect(await user.api.get('/staff/reports')).toMatchObject({ status: 403 });
});

it('names an address that has no account', async () => {
  await expect(updateStaffStatus(DATABASE_URL, 'nobody@example.com', true)).rejects.toThrow(
    'account nobody@example.com was not found',
  );
});

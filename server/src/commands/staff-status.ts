import { drizzle } from 'drizzle-orm/node-postgres';

import { runWithClient } from '../db/connection.ts';
import { NotFoundError } from '../http/errors.ts';
import { normalizeAddress } from '../modules/auth/index.ts';
import { setStaffStatus } from '../modules/users/index.ts';

export async function updateStaffStatus(
  databaseUrl: string,
  typedAddress: string,
  isStaff: boolean,
): Promise<void> {
  const channel = typedAddress.includes('@') ? 'email' : 'phone';
  const address = normalizeAddress(channel, typedAddress);
  const isFound = await runWithClient(databaseUrl, (client) =>
    setStaffStatus(drizzle({ client, casing: 'snake_case' }), channel, address, isStaff),
  );
  if (!isFound) throw new NotFoundError('account', address);
}

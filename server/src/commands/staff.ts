// Grants or revokes staff status. No API route can do either.
import { ConfigError } from '../config.ts';
import { ApiError } from '../http/errors.ts';
import { updateStaffStatus } from './staff-status.ts';

async function runCommand([action, address]: string[]): Promise<void> {
  const { DATABASE_URL } = process.env;
  if (!DATABASE_URL) throw new ConfigError('DATABASE_URL is not set');
  if ((action !== 'grant' && action !== 'revoke') || !address) {
    throw new ConfigError('Usage: npm run staff -- grant|revoke <email address or phone number>');
  }

  const isStaff = action === 'grant';
  await updateStaffStatus(DATABASE_URL, address, isStaff);
  console.log(`${address}: isStaff is now ${isStaff}`);
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof ConfigError || error instanceof ApiError ? error.message : error);
  process.exitCode = 1;
}

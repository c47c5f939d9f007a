import { randomBytes, randomInt, scrypt, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';

import dayjs from 'dayjs';

import type { ServerContext } from '../../context.ts';
import { UnauthorizedError } from '../../http/errors.ts';
import { normalizeAddress } from './address.ts';
import { CODE_LIFETIME_MINUTES, deliverCode } from './code-delivery.ts';
import { createCodeLimit, createGuessLimit, createIpLimit, runWithinLimit } from './limits.ts';
import { deleteMatchingCode, recordCodeAttempt, upsertCode } from './repository.ts';
import type { CodeRecipient, CodeSubmission } from './schemas.ts';

const MAX_ATTEMPT_COUNT = 5;
/** A code has only 10^6 values, so a fast hash could be reversed before the code expires. */
const SCRYPT_OPTIONS = { cost: 4096 };

const deriveKey = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

async function hashCode(code: string, salt: string): Promise<string> {
  const key = await deriveKey(code, salt, 32, SCRYPT_OPTIONS);
  return key.toString('hex');
}

/** Sends a new code. It never reads the users table, so the reply cannot reveal an account. */
export async function requestCode(
  context: ServerContext,
  clientIp: string | undefined,
  { channel, address: typedAddress }: CodeRecipient,
): Promise<void> {
  const address = normalizeAddress(channel, typedAddress);
  await createIpLimit(context, clientIp).consume();

  await runWithinLimit(createCodeLimit(context, address), async () => {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const salt = randomBytes(16).toString('hex');
    const codeHash = await hashCode(code, salt);
    // Delivery comes first, so that the previous code stays valid if it fails.
    await deliverCode(context, { channel, address }, code);
    const expiresAt = dayjs().add(CODE_LIFETIME_MINUTES, 'minute').toISOString();
    await upsertCode(context.db, { address, codeHash, salt, expiresAt, attemptCount: 0 });
  });
}

/**
 * Consumes a correct code and returns the normalised address. It must run outside a transaction,
 * because a rollback would discard the count of attempts.
 */
export async function redeemCode(
  context: ServerContext,
  clientIp: string | undefined,
  { channel, address: typedAddress, code }: CodeSubmission,
): Promise<string> {
  const address = normalizeAddress(channel, typedAddress);
  await createIpLimit(context, clientIp).consume();

  // Each guess is counted before it is compared, so that concurrent guesses cannot pass a limit.
  const guessLimit = createGuessLimit(context, address);
  await guessLimit.consume();
  const attempt = await recordCodeAttempt(context.db, address, MAX_ATTEMPT_COUNT);
  const isCorrect =
    attempt && (await deleteMatchingCode(context.db, address, await hashCode(code, attempt.salt)));
  if (!isCorrect) {
    throw new UnauthorizedError('invalid_code', 'code is wrong, expired, used or out of attempts');
  }
  await guessLimit.refund();
  return address;
}

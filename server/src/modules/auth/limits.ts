import { getTableName } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { ServerContext } from '../../context.ts';
import { signInLimits } from '../../db/tables/auth.ts';
import { hashToken } from '../../http/authentication.ts';
import { RateLimitError } from '../../http/errors.ts';

const HOUR_S = 60 * 60;
const DAY_S = 24 * HOUR_S;
const CODES_PER_ADDRESS_PER_HOUR = 5;
const WRONG_GUESSES_PER_ADDRESS_PER_DAY = 20;

interface LimitRule {
  errorCode: string;
  /** What is counted, for the error message. */
  unit: string;
  maxCount: number;
  windowS: number;
}

/**
 * An atomic counter that every server process shares. It takes its own connection from the pool,
 * so it must not be used inside a transaction.
 */
export interface Limit {
  /** Counts one use, and throws `RateLimitError` past the limit. */
  consume(): Promise<void>;
  /** Reverts one `consume`. */
  refund(): Promise<void>;
}

function createLimit(context: ServerContext, subject: string, rule: LimitRule): Limit {
  const limiter = new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: getTableName(signInLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: rule.errorCode,
    points: rule.maxCount,
    duration: rule.windowS,
  });
  const key = hashToken(subject);

  return {
    async consume() {
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new RateLimitError(
          rule.errorCode,
          `the limit is ${rule.maxCount} ${rule.unit} in ${rule.windowS / HOUR_S} h`,
          Math.ceil(rejection.msBeforeNext / 1000),
        );
      }
    },
    async refund() {
      await limiter.reward(key);
    },
  };
}

/** An IPv6 subscriber controls a whole /64 network, so it counts as one address. */
function getNetworkKey(clientIp: string): string {
  if (!ipaddr.isValid(clientIp)) return clientIp;
  return ipaddr.process(clientIp).toByteArray().slice(0, 8).join('.');
}

export function createIpLimit(context: ServerContext, clientIp = ''): Limit {
  return createLimit(context, getNetworkKey(clientIp), {
    errorCode: 'too_many_sign_in_requests',
    unit: 'sign-in requests per IP address',
    maxCount: context.config.SIGN_IN_REQUESTS_PER_IP_PER_HOUR,
    windowS: HOUR_S,
  });
}

export function createCodeLimit(context: ServerContext, address: string): Limit {
  return createLimit(context, address, {
    errorCode: 'too_many_codes',
    unit: 'codes per address',
    maxCount: CODES_PER_ADDRESS_PER_HOUR,
    windowS: HOUR_S,
  });
}

export function createGuessLimit(context: ServerContext, address: string): Limit {
  return createLimit(context, address, {
    errorCode: 'too_many_guesses',
    unit: 'wrong codes per address',
    maxCount: WRONG_GUESSES_PER_ADDRESS_PER_DAY,
    windowS: DAY_S,
  });
}

export function createSmsLimit(context: ServerContext): Limit {
  return createLimit(context, 'server', {
    errorCode: 'sms_limit_reached',
    unit: 'SMS messages',
    maxCount: context.config.SMS_DAILY_LIMIT,
    windowS: DAY_S,
  });
}

/** Runs `action` if `limit` allows it. A failed action is not counted. */
export async function runWithinLimit(limit: Limit, action: () => Promise<void>): Promise<void> {
  await limit.consume();
  try {
    await action();
  } catch (error) {
    await limit.refund();
    throw error;
  }
}

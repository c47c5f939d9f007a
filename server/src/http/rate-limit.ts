import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';

import { RateLimitError } from './errors.ts';

/** Counts one request for `key`, and throws `RateLimitError` past the limit. */
export type RequestLimiter = (key: string) => Promise<void>;

/** With `redis`, every server process shares the counters. */
export function createRequestLimiter(requestsPerMinute: number, redis?: Redis): RequestLimiter {
  const options = { keyPrefix: 'requests', points: requestsPerMinute, duration: 60 };
  const memoryLimiter = new RateLimiterMemory(options);
  const limiter = redis
    ? new RateLimiterRedis({
        ...options,
        storeClient: redis,
        rejectIfRedisNotReady: true,
        insuranceLimiter: memoryLimiter,
      })
    : memoryLimiter;

  return async (key) => {
    try {
      await limiter.consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new RateLimitError(
        'rate_limited',
        `the limit is ${requestsPerMinute} requests per minute`,
        Math.ceil(rejection.msBeforeNext / 1000),
      );
    }
  };
}

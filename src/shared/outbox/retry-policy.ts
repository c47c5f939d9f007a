import { ApiError, hasErrorCode, hasErrorStatus, isTransientError } from '../api/api-error';
import type { OutboxEntry } from './types';

const QUICK_RETRY_DELAYS_MS = [1_000, 2_000, 4_000];
const SLOW_RETRY_DELAY_MS = 60_000;
const OFFLINE_RETRY_DELAY_MS = 5_000;
const URGENT_RETRY_DELAY_MS = 2_000;

interface FailureOutcome {
  changes?: Pick<OutboxEntry, 'status' | 'failureCount' | 'error'>;
  /** How long the entry's queue waits before its next request. */
  delayMs: number;
}

function serializeError(error: unknown): OutboxEntry['error'] {
  if (!(error instanceof ApiError)) return { code: 'unknown', message: String(error) };
  return { code: error.code, message: error.message, details: error.details };
}

export function getFailureOutcome(
  cause: unknown,
  failureCount: number,
  isUrgent: boolean,
): FailureOutcome {
  // Neither time without a connection nor a revoked session uses up a retry.
  if (hasErrorCode(cause, 'offline') || hasErrorStatus(cause, 401)) {
    return { delayMs: isUrgent ? URGENT_RETRY_DELAY_MS : OFFLINE_RETRY_DELAY_MS };
  }

  const error = serializeError(cause);
  if (!isTransientError(cause)) {
    return { changes: { status: 'rejected', failureCount, error }, delayMs: 0 };
  }
  if (isUrgent) return { delayMs: URGENT_RETRY_DELAY_MS };

  const quickDelayMs = QUICK_RETRY_DELAYS_MS[failureCount];
  const status = quickDelayMs === undefined ? 'failed' : 'pending';
  return {
    changes: { status, failureCount: failureCount + 1, error },
    delayMs: quickDelayMs ?? SLOW_RETRY_DELAY_MS,
  };
}

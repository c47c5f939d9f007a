import type { ErrorBody } from './generated/endpoints/api.schemas';

/** A failed request. `status` is undefined if no response arrived. */
export class ApiError extends Error implements ErrorBody {
  readonly code: string;
  readonly details?: ErrorBody['details'];
  readonly status?: number;

  constructor({ code, message, details }: ErrorBody, status?: number) {
    super(message);
    this.code = code;
    this.details = details;
    this.status = status;
  }
}

export function createOfflineError(): ApiError {
  return new ApiError({ code: 'offline', message: 'the server is unreachable' });
}

export function createTimeoutError(): ApiError {
  return new ApiError({ code: 'timeout', message: 'the request timed out' });
}

/**
 * A body without a `code` comes from a proxy or a captive portal and not from the API. It is
 * reported as 502, so that its status neither ends the session nor rejects an outbox entry.
 */
export function createResponseError(status: number, body: unknown): ApiError {
  const isErrorBody = typeof body === 'object' && body !== null && 'code' in body;
  if (isErrorBody) return new ApiError(body as ErrorBody, status);
  return new ApiError({ code: 'bad_gateway', message: `status ${status} has no error body` }, 502);
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** Whether the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.status === undefined) return true;
  return error.status === 408 || error.status === 429 || error.status >= 500;
}

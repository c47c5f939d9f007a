import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { isDatabaseFullError, isDatabaseUnavailableError } from '../db/errors.ts';
import {
  ApiError,
  ConflictError,
  PayloadTooLargeError,
  RateLimitError,
  UnavailableError,
  ValidationError,
} from './errors.ts';

const FOREIGN_KEY_VIOLATION_SQLSTATE = '23503';
const DEADLOCK_SQLSTATE = '40P01';

/** The fields that Express, its body parsers, Drizzle and Node's file system set on an error. */
interface LibraryError extends Error {
  status?: number;
  limit?: number;
  code?: string;
  cause?: { code?: string };
}

function convertToApiError(error: LibraryError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.status === 413 && error.limit) return new PayloadTooLargeError(error.limit);
  if (error.status && error.status < 500) {
    return new ValidationError('malformed_request', error.message);
  }
  if (isDatabaseUnavailableError(error)) {
    return new UnavailableError(
      'database_unavailable',
      'the database is unreachable or overloaded',
    );
  }
  if (error.code === 'ENOSPC' || isDatabaseFullError(error)) {
    return new UnavailableError('storage_full', 'the server has no disk space left');
  }
  if (error.cause?.code === FOREIGN_KEY_VIOLATION_SQLSTATE) {
    return new ConflictError('resource_deleted', 'a resource was deleted during the request');
  }
  if (error.cause?.code === DEADLOCK_SQLSTATE) {
    return new UnavailableError('write_conflict', 'the request conflicted with another; retry it');
  }
  return new ApiError(500, 'internal_error', 'the request failed on the server');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: LibraryError, request, response, next) => {
    if (response.headersSent) return next(error);

    const apiError = convertToApiError(error);
    const { status, code, message, details } = apiError;
    if (status >= 500) logger.error({ error, route: request.route?.path }, 'request failed');
    if (apiError instanceof RateLimitError) response.set('Retry-After', `${apiError.retryAfterS}`);
    response.status(status).type('json').json({ code, message, details });
  };
}

type ErrorDetails = Record<string, unknown>;

/** An error that is sent to the client as `{ code, message, details }`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

export class UnauthorizedError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(401, code, message, details);
  }
}

export class ForbiddenError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(403, code, message, details);
  }
}

/** Also used for a resource that exists but that the caller may not see. */
export class NotFoundError extends ApiError {
  constructor(resourceName: string, resourceId: string) {
    super(404, `${resourceName}_not_found`, `${resourceName} ${resourceId} was not found`);
  }
}

export class ConflictError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(409, code, message, details);
  }
}

/** A client-generated id that belongs to another author or another event. */
export class IdConflictError extends ConflictError {
  constructor(id: string) {
    super('id_conflict', `id ${id} is already in use`);
  }
}

export class GoneError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(410, code, message, details);
  }
}

export class PayloadTooLargeError extends ApiError {
  constructor(limitBytes: number) {
    super(413, 'payload_too_large', `request body exceeds the limit of ${limitBytes} bytes`, {
      limitBytes,
    });
  }
}

export class ValidationError extends ApiError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(422, code, message, details);
  }
}

export class RateLimitError extends ApiError {
  constructor(
    code: string,
    message: string,
    readonly retryAfterS: number,
  ) {
    super(429, code, message, { retryAfterS });
  }
}

/** A dependency of the server failed, and the same request can succeed later. */
export class UnavailableError extends ApiError {
  constructor(code: string, message: string) {
    super(503, code, message);
  }
}

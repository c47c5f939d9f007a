import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern and not the URL, which can hold invite tokens and coordinates. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAtMs = performance.now();
    response.on('finish', () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startedAtMs),
        },
        'request completed',
      );
    });
    next();
  };
}

import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

import type { Config } from './config.ts';

/** Omits query parameters and row values, which database errors repeat in their messages. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { type: 'DrizzleQueryError', query: error.query, cause: serializeError(error.cause) };
  }
  if (error instanceof pg.DatabaseError) {
    const { code, table, column, constraint } = error;
    const isDataException = code?.startsWith('22');
    const message = isDataException ? 'data exception' : error.message;
    return { type: 'DatabaseError', message, code, table, column, constraint };
  }
  if (error instanceof Error) {
    return { type: error.name, message: error.message, stack: error.stack };
  }
  return { message: String(error) };
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

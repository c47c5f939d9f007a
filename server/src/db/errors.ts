import { DrizzleQueryError } from 'drizzle-orm';

/** A connection exception, too many connections, a shutdown or a start-up. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(0800[0-7]|53300|57P0[1-3])$/;
const DISK_FULL_SQLSTATE = '53100';
const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
/** node-postgres sets no code on these errors. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

function getDriverError(error: Error): NodeJS.ErrnoException {
  return error instanceof DrizzleQueryError && error.cause ? error.cause : error;
}

/** Whether a query failed because PostgreSQL was unreachable or had no free connection. */
export function isDatabaseUnavailableError(error: Error): boolean {
  const { code = '', message } = getDriverError(error);
  return (
    UNAVAILABLE_SQLSTATE_PATTERN.test(code) ||
    NETWORK_ERROR_CODES.includes(code) ||
    CONNECTION_MESSAGE_PATTERN.test(message)
  );
}

export function isDatabaseFullError(error: Error): boolean {
  return getDriverError(error).code === DISK_FULL_SQLSTATE;
}

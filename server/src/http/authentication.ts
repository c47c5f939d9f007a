import { createHash } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import { NOW } from '../db/columns.ts';
import type { Database } from '../db/connection.ts';
import { definePreparedQuery } from '../db/queries.ts';
import { sessions, users } from '../db/tables/users.ts';
import { UnauthorizedError } from './errors.ts';

const LAST_USED_PRECISION_MS = 24 * 60 * 60 * 1000;

/** The signed-in user who sent a request or opened a socket. */
export interface Caller {
  userId: string;
  sessionId: string;
  displayName: string;
  isStaff: boolean;
}

const getSessionQuery = definePreparedQuery((db) =>
  db
    .select({
      userId: users.id,
      sessionId: sessions.id,
      displayName: users.displayName,
      isStaff: users.isStaff,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function authenticateToken(db: Database, token: unknown): Promise<Caller> {
  if (typeof token !== 'string') {
    throw new UnauthorizedError('not_signed_in', 'the request has no bearer token');
  }
  const [session] = await getSessionQuery(db).execute({ tokenHash: hashToken(token) });
  if (!session) {
    throw new UnauthorizedError('not_signed_in', 'the bearer token is unknown or revoked');
  }

  const { lastUsedAt, ...caller } = session;
  if (Date.now() - Date.parse(lastUsedAt) > LAST_USED_PRECISION_MS) {
    await db.update(sessions).set({ lastUsedAt: NOW }).where(eq(sessions.id, caller.sessionId));
  }
  return caller;
}

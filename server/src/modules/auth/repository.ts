import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { NOW } from '../../db/columns.ts';
import type { Database } from '../../db/connection.ts';
import { signInCodes, signInLimits } from '../../db/tables/auth.ts';
import { sessions } from '../../db/tables/users.ts';

type CodeRow = typeof signInCodes.$inferSelect;

export async function upsertCode(db: Database, row: CodeRow): Promise<void> {
  await db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.address, set: row });
}

/** Returns undefined unless `address` has an unexpired code with an attempt left. */
export async function recordCodeAttempt(
  db: Database,
  address: string,
  maxAttemptCount: number,
): Promise<Pick<CodeRow, 'salt'> | undefined> {
  const [row] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.address, address),
        gt(signInCodes.expiresAt, NOW),
        lt(signInCodes.attemptCount, maxAttemptCount),
      ),
    )
    .returning({ salt: signInCodes.salt });
  return row;
}

/** Returns whether a code was deleted, which is true for only one of several concurrent calls. */
export async function deleteMatchingCode(
  db: Database,
  address: string,
  codeHash: string,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.address, address), eq(signInCodes.codeHash, codeHash)));
  return rowCount === 1;
}

export async function deleteExpiredCodes(db: Database): Promise<void> {
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, NOW));
}

export async function deleteExpiredLimits(db: Database): Promise<void> {
  await db.delete(signInLimits).where(lt(signInLimits.expire, Date.now()));
}

export async function insertSession(
  db: Database,
  userId: string,
  tokenHash: string,
): Promise<void> {
  await db.insert(sessions).values({ userId, tokenHash });
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export function deleteUserSessions(db: Database, userId: string): Promise<{ id: string }[]> {
  return db.delete(sessions).where(eq(sessions.userId, userId)).returning({ id: sessions.id });
}

export async function deleteSessionsUnusedSince(db: Database, cutoffAt: string): Promise<void> {
  await db.delete(sessions).where(lt(sessions.lastUsedAt, cutoffAt));
}

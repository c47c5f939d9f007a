import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';

import { NOW } from '../../db/columns.ts';
import type { Database } from '../../db/connection.ts';
import { users } from '../../db/tables/users.ts';
import {
  verificationRequests as requests,
  type VerificationRequestRow,
} from '../../db/tables/verification.ts';
import type { Decision, RequestCursor, VerificationInput } from './schemas.ts';

type PendingRequestRow = VerificationRequestRow & { displayName: string; avatarKey: string | null };

export async function findRequest(
  db: Database,
  id: string,
): Promise<VerificationRequestRow | undefined> {
  const [row] = await db.select().from(requests).where(eq(requests.id, id));
  return row;
}

export async function findLatestRequest(
  db: Database,
  userId: string,
): Promise<VerificationRequestRow | undefined> {
  const [row] = await db
    .select()
    .from(requests)
    .where(eq(requests.userId, userId))
    .orderBy(desc(requests.createdAt))
    .limit(1);
  return row;
}

export async function insertRequest(
  db: Database,
  userId: string,
  input: VerificationInput,
): Promise<void> {
  await db.insert(requests).values({ ...input, userId });
}

export function selectPendingRequests(
  db: Database,
  limit: number,
  cursor?: RequestCursor,
): Promise<PendingRequestRow[]> {
  return db
    .select({
      ...getTableColumns(requests),
      displayName: users.displayName,
      avatarKey: users.avatarKey,
    })
    .from(requests)
    .innerJoin(users, eq(users.id, requests.userId))
    .where(
      and(
        eq(requests.status, 'pending'),
        cursor &&
          sql`(${requests.createdAt}, ${requests.id}) > (${cursor.createdAt}, ${cursor.id})`,
      ),
    )
    .orderBy(requests.createdAt, requests.id)
    .limit(limit);
}

/** Returns false unless the request was pending. */
export async function saveDecision(
  db: Database,
  id: string,
  deciderId: string,
  decision: Decision,
): Promise<boolean> {
  const { rowCount } = await db
    .update(requests)
    .set({ ...decision, deciderId, decidedAt: NOW })
    .where(and(eq(requests.id, id), eq(requests.status, 'pending')));
  return rowCount === 1;
}

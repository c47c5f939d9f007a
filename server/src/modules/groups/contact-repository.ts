import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import { participants } from '../../db/tables/events.ts';
import { users } from '../../db/tables/users.ts';
import type { NameCursor } from './schemas.ts';

export interface ContactRow {
  userId: string;
  displayName: string;
  avatarKey: string | null;
}

export const contactColumns = {
  userId: users.id,
  displayName: users.displayName,
  avatarKey: users.avatarKey,
};

/** A contact has an account and is active in an event in which `userId` is active. */
function buildContactCondition(db: Database, userId: string): SQL | undefined {
  const others = alias(participants, 'others');
  const coParticipantIds = db
    .select({ userId: others.userId })
    .from(participants)
    .innerJoin(others, and(eq(others.eventId, participants.eventId), eq(others.status, 'active')))
    .where(and(eq(participants.userId, userId), eq(participants.status, 'active')));
  return and(
    inArray(users.id, coParticipantIds),
    ne(users.id, userId),
    eq(users.isPlaceholder, false),
  );
}

export function selectContacts(
  db: Database,
  userId: string,
  limit: number,
  cursor?: NameCursor,
): Promise<ContactRow[]> {
  return db
    .select(contactColumns)
    .from(users)
    .where(
      and(
        buildContactCondition(db, userId),
        cursor && sql`(${users.displayName}, ${users.id}) > (${cursor.name}, ${cursor.id})`,
      ),
    )
    .orderBy(users.displayName, users.id)
    .limit(limit);
}

export async function areAllContacts(
  db: Database,
  userId: string,
  otherIds: string[],
): Promise<boolean> {
  const condition = and(buildContactCondition(db, userId), inArray(users.id, otherIds));
  return (await db.$count(users, condition)) === new Set(otherIds).size;
}

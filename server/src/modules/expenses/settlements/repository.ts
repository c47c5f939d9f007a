import { and, eq, inArray } from 'drizzle-orm';

import type { Database } from '../../../db/connection.ts';
import { participants } from '../../../db/tables/events.ts';
import { users } from '../../../db/tables/users.ts';

interface MemberRow {
  userId: string;
  displayName: string;
  avatarKey: string | null;
  joinIndex: number;
}

export function listMemberRows(
  db: Database,
  eventId: string,
  userIds: string[],
): Promise<MemberRow[]> {
  return db
    .select({
      userId: users.id,
      displayName: users.displayName,
      avatarKey: users.avatarKey,
      joinIndex: participants.joinIndex,
    })
    .from(participants)
    .innerJoin(users, eq(users.id, participants.userId))
    .where(and(eq(participants.eventId, eventId), inArray(participants.userId, userIds)))
    .orderBy(participants.joinIndex);
}

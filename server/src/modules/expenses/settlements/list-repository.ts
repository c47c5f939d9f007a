import { and, desc, eq, inArray, isNull, or, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '../../../db/connection.ts';
import { events, participants } from '../../../db/tables/events.ts';
import { settlements, type SettlementRow } from '../../../db/tables/expenses.ts';
import { users } from '../../../db/tables/users.ts';
import type { Actor } from './rules.ts';
import type { SettlementSortKey } from './schemas.ts';

export interface PartyRow {
  eventId: string;
  userId: string;
  displayName: string;
  avatarKey: string | null;
  joinIndex: number;
  hasAccount: boolean;
  isRemoved: boolean;
}

export interface VisibleSettlementRow {
  settlement: SettlementRow;
  eventTitle: string;
  actor: Actor;
}

/** One event's settlements, or those of all events that wait for an action of the user. */
export type SettlementScope = { eventId: string } | 'waiting';

const hasAccount = sql<boolean>`(not ${users.isPlaceholder} and ${users.deletedAt} is null)`;
const isOpen = sql`(${settlements.status} <> 'confirmed')`;

export function listPartyRows(
  db: Database,
  eventIds: string[],
  userIds: string[],
): Promise<PartyRow[]> {
  return db
    .select({
      eventId: participants.eventId,
      userId: users.id,
      displayName: users.displayName,
      avatarKey: users.avatarKey,
      joinIndex: participants.joinIndex,
      hasAccount,
      isRemoved: sql<boolean>`${participants.status} = 'removed'`,
    })
    .from(participants)
    .innerJoin(users, eq(users.id, participants.userId))
    .where(and(inArray(participants.eventId, eventIds), inArray(participants.userId, userIds)));
}

/** The recipient acts on a paid settlement and the sender on the others, or the owner for them. */
function matchWaitingFor(userId: string): SQLWrapper {
  const nextActorId = sql`case ${settlements.status}
    when 'paid' then ${settlements.toId} else ${settlements.fromId} end`;
  const hasNextActorAccount = sql`(select ${hasAccount} from ${users} where ${users.id} = ${nextActorId})`;
  return sql`${isOpen}
    and (${nextActorId} = ${userId} or (${events.ownerId} = ${userId} and not ${hasNextActorAccount}))`;
}

/** Open settlements first, then newest first. A removed participant sees only their own. */
export function listVisibleSettlementRows(
  db: Database,
  userId: string,
  scope: SettlementScope,
  { after, rowCount }: { after?: SettlementSortKey; rowCount: number },
): Promise<VisibleSettlementRow[]> {
  return db
    .select({
      settlement: settlements,
      eventTitle: events.title,
      actor: { userId: participants.userId, role: participants.role, status: participants.status },
    })
    .from(participants)
    .innerJoin(events, eq(events.id, participants.eventId))
    .innerJoin(settlements, eq(settlements.eventId, participants.eventId))
    .where(
      and(
        eq(participants.userId, userId),
        or(
          eq(participants.status, 'active'),
          eq(settlements.fromId, userId),
          eq(settlements.toId, userId),
        ),
        isNull(settlements.withdrawnAt),
        scope === 'waiting' ? matchWaitingFor(userId) : eq(settlements.eventId, scope.eventId),
        after && sql`(${isOpen}, ${settlements.sequence}) < (${after.isOpen}, ${after.sequence})`,
      ),
    )
    .orderBy(desc(isOpen), desc(settlements.sequence))
    .limit(rowCount);
}

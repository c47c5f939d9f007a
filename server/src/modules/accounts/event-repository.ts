import { and, desc, eq, inArray, isNull, ne, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { events, participants, type EventRow } from '../../db/tables/events.ts';
import { users } from '../../db/tables/users.ts';

export interface OwnedEvent {
  event: EventRow;
  /** Removed participants and placeholders count too. */
  hasOtherParticipant: boolean;
  hasSuccessor: boolean;
  hasPaidFee: boolean;
  hasPendingRefund: boolean;
}

/** Matches an active participant who can sign in. */
const isSuccessorCandidate = and(
  eq(participants.status, 'active'),
  eq(users.isPlaceholder, false),
  isNull(users.deletedAt),
);

function matchAnyOtherParticipant(condition?: SQL): SQL<boolean> {
  return sql`bool_or(${and(ne(participants.userId, events.ownerId), condition)})`;
}

export async function lockOwnedEvents(db: Database, userId: string): Promise<OwnedEvent[]> {
  // `owner_id` has no index, so the search starts from the user's participations.
  const joinedEventIds = db
    .select({ eventId: participants.eventId })
    .from(participants)
    .where(eq(participants.userId, userId));
  const isOwned = and(inArray(events.id, joinedEventIds), eq(events.ownerId, userId));

  await db.select({ id: events.id }).from(events).where(isOwned).for('no key update');
  return db
    .select({
      event: events,
      hasOtherParticipant: matchAnyOtherParticipant(),
      hasSuccessor: matchAnyOtherParticipant(isSuccessorCandidate),
      hasPaidFee: matchAnyOtherParticipant(eq(participants.paymentStatus, 'paid')),
      hasPendingRefund: matchAnyOtherParticipant(eq(participants.paymentStatus, 'refundPending')),
    })
    .from(events)
    .innerJoin(participants, eq(participants.eventId, events.id))
    .innerJoin(users, eq(users.id, participants.userId))
    .where(isOwned)
    .groupBy(events.id)
    .orderBy(events.startAt);
}

/** Returns the first co-organiser, or else the first other candidate, in join order. */
export async function findSuccessorId(db: Database, eventId: string): Promise<string | undefined> {
  const [row] = await db
    .select({ userId: participants.userId })
    .from(participants)
    .innerJoin(users, eq(users.id, participants.userId))
    .where(and(eq(participants.eventId, eventId), isSuccessorCandidate))
    .orderBy(desc(eq(participants.role, 'coOrganiser')), participants.joinIndex)
    .limit(1);
  return row?.userId;
}

export async function cancelEventRows(db: Database, eventIds: string[]): Promise<void> {
  await db.update(events).set({ status: 'cancelled' }).where(inArray(events.id, eventIds));
}

export async function deleteEventRows(db: Database, eventIds: string[]): Promise<void> {
  await db.delete(events).where(inArray(events.id, eventIds));
}

import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import {
  events,
  participants,
  type EventRow,
  type ParticipantRow,
} from '../../db/tables/events.ts';

export interface Membership {
  event: EventRow;
  participant: ParticipantRow;
}

const getMembershipQuery = definePreparedQuery((db) =>
  db
    .select({ event: events, participant: participants })
    .from(participants)
    .innerJoin(events, eq(events.id, participants.eventId))
    .where(
      and(
        eq(participants.eventId, sql.placeholder('eventId')),
        eq(participants.userId, sql.placeholder('userId')),
      ),
    )
    .prepare('find_membership'),
);

/** Also finds a removed participant. */
export async function findMembership(
  db: Database,
  eventId: string,
  userId: string,
): Promise<Membership | undefined> {
  const [membership] = await getMembershipQuery(db).execute({ eventId, userId });
  return membership;
}

const getActiveUserIdsQuery = definePreparedQuery((db) =>
  db
    .select({ userId: participants.userId })
    .from(participants)
    .where(
      and(eq(participants.eventId, sql.placeholder('eventId')), eq(participants.status, 'active')),
    )
    .orderBy(participants.joinIndex)
    .prepare('list_active_user_ids'),
);

export async function listActiveUserIds(db: Database, eventId: string): Promise<string[]> {
  const rows = await getActiveUserIdsQuery(db).execute({ eventId });
  return rows.map((row) => row.userId);
}

const getLockQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(events)
    .where(eq(events.id, sql.placeholder('eventId')))
    .for('no key update')
    .prepare('lock_event'),
);

/**
 * Serialises changes to an event, its participants, its ledger and its call, until the transaction
 * ends. `no key update` does not block inserts that reference the event, such as pings.
 */
export async function lockEvent(db: Database, eventId: string): Promise<EventRow | undefined> {
  const [event] = await getLockQuery(db).execute({ eventId });
  return event;
}

import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import {
  events,
  participants,
  type EventRow,
  type ParticipantRow,
} from '../../db/tables/events.ts';
import { users } from '../../db/tables/users.ts';
import { participantBalancesColumn, type CurrencyBalance } from '../expenses/index.ts';
import { planDistanceColumn } from '../plans/index.ts';
import type { EventCursor } from './schemas.ts';

const PARTICIPANT_PREVIEW_COUNT = 4;

interface ParticipantPreviewRow {
  userId: string;
  displayName: string;
  avatarKey: string | null;
  joinIndex: number;
}

export interface EventListRow extends EventRow {
  role: ParticipantRow['role'];
  participantCount: number;
  participantPreviews: ParticipantPreviewRow[];
  balances: CurrencyBalance[];
  distanceM: number | null;
}

const isActiveInEvent = sql`event_id = ${events.id} and status = 'active'`;

const participantCountColumn = sql<number>`(
  select count(*)::int from ${participants} where ${isActiveInEvent}
)`;

const participantPreviewsColumn = sql<ParticipantPreviewRow[]>`(
  select json_agg(preview order by "joinIndex")
  from (
    select user_id as "userId", display_name as "displayName", avatar_key as "avatarKey",
      join_index as "joinIndex"
    from ${participants} join ${users} on ${users.id} = user_id
    where ${isActiveInEvent}
    order by join_index
    limit ${sql.raw(String(PARTICIPANT_PREVIEW_COUNT))}
  ) preview
)`;

const getListQuery = definePreparedQuery((db) =>
  db
    .select({
      ...getTableColumns(events),
      role: participants.role,
      participantCount: participantCountColumn,
      participantPreviews: participantPreviewsColumn,
      balances: participantBalancesColumn,
      distanceM: planDistanceColumn,
    })
    .from(participants)
    .innerJoin(events, eq(events.id, participants.eventId))
    .where(
      and(
        eq(participants.userId, sql.placeholder('userId')),
        eq(participants.status, 'active'),
        sql`(${events.endAt}, ${events.id}) < (${sql.placeholder('endAt')}, ${sql.placeholder('id')})`,
      ),
    )
    .orderBy(desc(events.endAt), desc(events.id))
    .limit(sql.placeholder('limit'))
    .prepare('list_events'),
);

/** Reads the events of `userId` with everything that their cards show, in one query. */
export function selectEventList(
  db: Database,
  userId: string,
  limit: number,
  cursor?: EventCursor,
): Promise<EventListRow[]> {
  return getListQuery(db).execute({ userId, limit, endAt: 'infinity', id: null, ...cursor });
}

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
  activeParticipants: { count: number; previews: ParticipantPreviewRow[] };
  balances: CurrencyBalance[];
  distanceM: number | null;
}

/** `limit 1` forces a nested loop, where the planner would build a hash table per event. */
const activeParticipantsColumn = sql<EventListRow['activeParticipants']>`(
  select json_build_object(
    'count', max(member.count),
    'previews', json_agg(preview order by member.join_index)
  )
  from (
    select user_id, join_index, count(*) over () as count
    from ${participants}
    where event_id = ${events.id} and status = 'active'
    order by join_index
    limit ${sql.raw(String(PARTICIPANT_PREVIEW_COUNT))}
  ) member,
  lateral (
    select id as "userId", display_name as "displayName", avatar_key as "avatarKey",
      member.join_index as "joinIndex"
    from ${users}
    where id = member.user_id
    limit 1
  ) preview
)`;

const getListQuery = definePreparedQuery((db) =>
  db
    .select({
      ...getTableColumns(events),
      role: participants.role,
      activeParticipants: activeParticipantsColumn,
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

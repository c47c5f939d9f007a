import { and, desc, eq, sql } from 'drizzle-orm';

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
import type { EventCursor } from './schemas.ts';

const PARTICIPANT_PREVIEW_COUNT = 4;

interface ParticipantPreviewRow {
  userId: string;
  displayName: string;
  avatarKey: string | null;
  joinIndex: number;
}

export interface EventListRow {
  event: EventRow;
  role: ParticipantRow['role'];
  participantCount: number;
  participantPreviews: ParticipantPreviewRow[];
  balances: CurrencyBalance[];
}

const activeParticipantsSql = sql`
  ${participants} member where member.event_id = ${events.id} and member.status = 'active'`;

const participantCountSql = sql<number>`(select count(*)::int from ${activeParticipantsSql})`;

const participantPreviewsSql = sql<ParticipantPreviewRow[]>`(
  select json_agg(
    json_build_object(
      'userId', ${users.id},
      'displayName', ${users.displayName},
      'avatarKey', ${users.avatarKey},
      'joinIndex', preview.join_index
    ) order by preview.join_index
  )
  from (
    select member.user_id, member.join_index from ${activeParticipantsSql}
    order by member.join_index limit ${sql.raw(String(PARTICIPANT_PREVIEW_COUNT))}
  ) preview
  join ${users} on ${users.id} = preview.user_id
)`;

const getListQuery = definePreparedQuery((db) =>
  db
    .select({
      event: events,
      role: participants.role,
      participantCount: participantCountSql,
      participantPreviews: participantPreviewsSql,
      balances: participantBalancesColumn,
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

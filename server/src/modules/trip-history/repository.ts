import { and, count, eq, gt, isNotNull, sql, sum } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { chats, messages } from '../../db/tables/chats.ts';
import { participants } from '../../db/tables/events.ts';
import { ledgerTotals } from '../../db/tables/expenses.ts';
import { locationPings } from '../../db/tables/locations.ts';
import type { PingCursor, RecordedPing, SpendingTotal } from './schemas.ts';

/** The pings of the active participants, by user and then by time. */
export function findPings(
  db: Database,
  eventId: string,
  { after, limit }: { after?: PingCursor; limit: number },
): Promise<RecordedPing[]> {
  const { userId, at, lat, lng, altitudeM } = locationPings;
  return db
    .select({ userId, at, lat, lng, altitudeM })
    .from(locationPings)
    .innerJoin(
      participants,
      and(eq(participants.eventId, eventId), eq(participants.userId, userId)),
    )
    .where(
      and(
        eq(locationPings.eventId, eventId),
        eq(participants.status, 'active'),
        after && sql`(${userId}, ${at}) > (${after.userId}, ${after.at})`,
      ),
    )
    .orderBy(userId, at)
    .limit(limit);
}

export async function countPhotos(db: Database, eventId: string): Promise<number> {
  const [row] = await db
    .select({ photoCount: count() })
    .from(messages)
    .innerJoin(chats, eq(chats.id, messages.chatId))
    .where(
      and(
        eq(chats.eventId, eventId),
        isNotNull(messages.media),
        sql`${messages.media} ->> 'mime' like 'image/%'`,
      ),
    );
  return row?.photoCount ?? 0;
}

export function sumSpending(db: Database, eventId: string): Promise<SpendingTotal[]> {
  const amountMinor = sum(ledgerTotals.paidMinor).mapWith(Number);
  return db
    .select({ currency: ledgerTotals.currency, amountMinor })
    .from(ledgerTotals)
    .where(eq(ledgerTotals.eventId, eventId))
    .groupBy(ledgerTotals.currency)
    .having(gt(amountMinor, 0))
    .orderBy(ledgerTotals.currency);
}

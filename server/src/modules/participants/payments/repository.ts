import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../../db/connection.ts';
import { getFirstRow } from '../../../db/queries.ts';
import { events, participants, type ParticipantRow } from '../../../db/tables/events.ts';
import type { FeeTotals, FormerPayment, FormerPaymentCursor } from './schemas.ts';

const { paymentStatus, amountPaidMinor, refundAmountMinor, removedAt } = participants;

function sumWhere(value: SQL, condition: SQL): SQL<number> {
  return sql`coalesce(sum(${value}) filter (where ${condition}), 0)`.mapWith(Number);
}

export async function selectFeeTotals(
  db: Database,
  eventId: string,
  dueMinor: number,
): Promise<FeeTotals> {
  const refundedMinor = sql`case when ${paymentStatus} = 'refunded' then ${refundAmountMinor} else 0 end`;
  const rows = await db
    .select({
      collectedMinor: sumWhere(
        sql`${amountPaidMinor} - ${refundedMinor}`,
        ne(paymentStatus, 'none'),
      ),
      outstandingMinor: sumWhere(
        sql`greatest(${dueMinor} - ${amountPaidMinor}, 0)`,
        sql`status = 'active' and role <> 'organiser' and ${paymentStatus} in ('none', 'paid')`,
      ),
      refundPendingMinor: sumWhere(sql`${refundAmountMinor}`, eq(paymentStatus, 'refundPending')),
    })
    .from(participants)
    .where(eq(participants.eventId, eventId));
  return getFirstRow(rows);
}

/** Returns each status that at least one participant has, removed ones included. */
export async function listPaymentStatuses(
  db: Database,
  eventId: string,
): Promise<ParticipantRow['paymentStatus'][]> {
  const rows = await db
    .selectDistinct({ paymentStatus })
    .from(participants)
    .where(eq(participants.eventId, eventId));
  return rows.map((row) => row.paymentStatus);
}

/** Returns the ids of the affected users. */
export async function markFeesRefundPending(db: Database, eventId: string): Promise<string[]> {
  const rows = await db
    .update(participants)
    .set({ paymentStatus: 'refundPending', refundAmountMinor: amountPaidMinor })
    .where(and(eq(participants.eventId, eventId), eq(paymentStatus, 'paid')))
    .returning({ userId: participants.userId });
  return rows.map((row) => row.userId);
}

export function selectFormerPayments(
  db: Database,
  userId: string,
  limit: number,
  cursor?: FormerPaymentCursor,
): Promise<FormerPayment[]> {
  return db
    .select({
      eventId: events.id,
      eventTitle: events.title,
      currency: events.currency,
      paymentStatus,
      amountPaidMinor,
      refundAmountMinor,
      removedAt,
    })
    .from(participants)
    .innerJoin(events, eq(events.id, participants.eventId))
    .where(
      and(
        eq(participants.userId, userId),
        eq(participants.status, 'removed'),
        ne(paymentStatus, 'none'),
        cursor && sql`(${removedAt}, ${events.id}) < (${cursor.removedAt}, ${cursor.eventId})`,
      ),
    )
    .orderBy(desc(removedAt), desc(events.id))
    .limit(limit);
}

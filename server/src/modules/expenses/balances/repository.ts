import { and, desc, eq, inArray, isNull, max, ne, or, sql } from 'drizzle-orm';

import type { Database } from '../../../db/connection.ts';
import { definePreparedQuery, getFirstRow } from '../../../db/queries.ts';
import { events, participants } from '../../../db/tables/events.ts';
import { ledgerTotals, settlements } from '../../../db/tables/expenses.ts';
import { isEventProposal } from '../settlements/repository.ts';
import type { LedgerEntry } from './ledger-entries.ts';
import type {
  Balance,
  BalanceTotal,
  CurrencyBalance,
  EventBalanceSortKey,
  MyEventBalance,
  Transfer,
} from './schemas.ts';

interface LedgerState {
  /** Ordered by currency, then by join order. */
  balances: Balance[];
  /** The settlements that are marked paid and not yet confirmed. */
  payments: Transfer[];
  lastSettledAt: string | null;
  /** Whether `viewerId` is an active participant. */
  isViewerActive: boolean;
}

const isParticipantTotal = and(
  eq(ledgerTotals.eventId, participants.eventId),
  eq(ledgerTotals.userId, participants.userId),
);
const isOpenTotal = sql`${ledgerTotals.balanceMinor} <> 0`;
/** False for the row that remains after all of a person's expenses in a currency are deleted. */
const isUsedTotal = sql`${ledgerTotals.paidMinor} + ${ledgerTotals.shareMinor}
  + ${ledgerTotals.sentMinor} + ${ledgerTotals.receivedMinor} > 0`;

/**
 * A column for a query that joins `participants`: that participant's balance in each currency.
 * It is empty if they have no expenses, and holds zeros if they are settled.
 */
export const participantBalancesColumn = sql<CurrencyBalance[]>`(
  select coalesce(
    json_agg(
      json_build_object(
        'currency', ${ledgerTotals.currency},
        'amountMinor', ${ledgerTotals.balanceMinor}
      )
      order by ${ledgerTotals.currency}
    ),
    '[]'
  )
  from ${ledgerTotals}
  where ${isParticipantTotal} and ${isUsedTotal}
)`;

// The rows are written in key order, so that concurrent transactions cannot deadlock on them.
const getAddEntriesQuery = definePreparedQuery((db) =>
  db
    .insert(ledgerTotals)
    .select(
      sql`select
        ${sql.placeholder('eventId')}::uuid,
        "userId",
        currency,
        sum(case total when 'paid' then "amountMinor" else 0 end),
        sum(case total when 'share' then "amountMinor" else 0 end),
        sum(case total when 'sent' then "amountMinor" else 0 end),
        sum(case total when 'received' then "amountMinor" else 0 end)
      from json_to_recordset(${sql.placeholder('entries')})
        as entry("userId" uuid, currency text, total text, "amountMinor" bigint)
      group by "userId", currency
      order by "userId", currency`,
    )
    .onConflictDoUpdate({
      target: [ledgerTotals.eventId, ledgerTotals.userId, ledgerTotals.currency],
      set: {
        paidMinor: sql`${ledgerTotals.paidMinor} + excluded.paid_minor`,
        shareMinor: sql`${ledgerTotals.shareMinor} + excluded.share_minor`,
        sentMinor: sql`${ledgerTotals.sentMinor} + excluded.sent_minor`,
        receivedMinor: sql`${ledgerTotals.receivedMinor} + excluded.received_minor`,
      },
    })
    .returning({
      // A subquery in `returning` reads the rows as they were before the statement.
      previousVolumeMinor: sql`(
        select coalesce(sum(paid_minor + sent_minor), 0)
        from ${ledgerTotals}
        where event_id = ${sql.placeholder('eventId')}
      )`.mapWith(Number),
      hasProposals: sql<boolean>`exists (select from ${settlements} where ${isEventProposal})`,
    })
    .prepare('add_ledger_entries'),
);

/** Adds `entries` to the running totals. `previousVolumeMinor` sums the earlier payments. */
export async function addToLedgerTotals(
  db: Database,
  eventId: string,
  entries: LedgerEntry[],
): Promise<{ previousVolumeMinor: number; hasProposals: boolean }> {
  const query = getAddEntriesQuery(db);
  return getFirstRow(await query.execute({ eventId, entries: JSON.stringify(entries) }));
}

const balancesColumn = sql<Balance[]>`(
  select coalesce(
    json_agg(
      json_build_object(
        'userId', user_id,
        'currency', currency,
        'amountMinor', balance_minor,
        'paidMinor', paid_minor,
        'shareMinor', share_minor,
        'sentMinor', sent_minor,
        'receivedMinor', received_minor
      )
      order by currency, join_index
    ),
    '[]'
  )
  from ${ledgerTotals} join ${participants} using (event_id, user_id)
  where event_id = ${sql.placeholder('eventId')} and ${isUsedTotal}
)`;

const paymentsColumn = sql<Transfer[]>`coalesce(
  json_agg(
    json_build_object(
      'fromId', ${settlements.fromId},
      'toId', ${settlements.toId},
      'currency', ${settlements.currency},
      'amountMinor', ${settlements.amountMinor}
    )
    order by ${settlements.sequence}
  ) filter (where ${settlements.status} = 'paid'),
  '[]'
)`;

const getLedgerStateQuery = definePreparedQuery((db) =>
  db
    .select({
      balances: balancesColumn,
      payments: paymentsColumn,
      lastSettledAt: max(settlements.updatedAt),
      isViewerActive: sql<boolean>`exists (
        select from ${participants}
        where event_id = ${sql.placeholder('eventId')}
          and user_id = ${sql.placeholder('viewerId')}
          and status = 'active'
      )`,
    })
    .from(settlements)
    .where(
      and(
        eq(settlements.eventId, sql.placeholder('eventId')),
        inArray(settlements.status, ['paid', 'confirmed']),
        isNull(settlements.withdrawnAt),
      ),
    )
    .prepare('get_ledger_state'),
);

/** Reads one snapshot, so that a payment that is being confirmed is counted exactly once. */
export async function getLedgerState(
  db: Database,
  eventId: string,
  viewerId: string | null = null,
): Promise<LedgerState> {
  return getFirstRow(await getLedgerStateQuery(db).execute({ eventId, viewerId }));
}

export async function countUserTotals(
  db: Database,
  eventId: string,
  userId: string,
): Promise<number> {
  return db.$count(
    ledgerTotals,
    and(eq(ledgerTotals.eventId, eventId), eq(ledgerTotals.userId, userId)),
  );
}

export async function countOpenBalances(db: Database, eventId: string): Promise<number> {
  return db.$count(ledgerTotals, and(eq(ledgerTotals.eventId, eventId), isOpenTotal));
}

/** Events with an open balance first, then newest first, starting after the sort key `after`. */
export function listEventBalanceRows(
  db: Database,
  userId: string,
  { after, rowCount }: { after?: EventBalanceSortKey; rowCount: number },
): Promise<(MyEventBalance & EventBalanceSortKey)[]> {
  const isOpen = sql<boolean>`exists (
    select from ${ledgerTotals} where ${isParticipantTotal} and ${isOpenTotal}
  )`;
  const isCurrentEvent = and(eq(participants.status, 'active'), ne(events.status, 'cancelled'));

  return db
    .select({
      eventId: events.id,
      title: events.title,
      type: events.type,
      createdAt: events.createdAt,
      isRemoved: sql<boolean>`${participants.status} = 'removed'`,
      isOpen,
      balances: participantBalancesColumn,
    })
    .from(participants)
    .innerJoin(events, eq(events.id, participants.eventId))
    .where(
      and(
        eq(participants.userId, userId),
        or(isCurrentEvent, isOpen),
        after &&
          sql`(${isOpen}, ${events.createdAt}, ${events.id})
            < (${after.isOpen}, ${after.createdAt}, ${after.eventId})`,
      ),
    )
    .orderBy(desc(isOpen), desc(events.createdAt), desc(events.id))
    .limit(rowCount);
}

export function sumUserBalances(db: Database, userId: string): Promise<BalanceTotal[]> {
  return db
    .select({
      currency: ledgerTotals.currency,
      owedMinor: sql`sum(greatest(${ledgerTotals.balanceMinor}, 0))`.mapWith(Number),
      owingMinor: sql`sum(greatest(-${ledgerTotals.balanceMinor}, 0))`.mapWith(Number),
    })
    .from(ledgerTotals)
    .where(and(eq(ledgerTotals.userId, userId), isOpenTotal))
    .groupBy(ledgerTotals.currency)
    .orderBy(ledgerTotals.currency);
}

import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { participants } from '../../db/tables/events.ts';
import { importedRows } from '../../db/tables/expense-files.ts';
import { expenses, settlements, type ExpenseRow } from '../../db/tables/expenses.ts';
import { users } from '../../db/tables/users.ts';
import type { RowKind } from './category-names.ts';
import { BATCH_SIZE } from './iterate-in-batches.ts';

/** An expense, or a confirmed settlement as an expense whose only split is the recipient's. */
export type StoredRecord = Pick<
  ExpenseRow,
  'date' | 'title' | 'currency' | 'payerId' | 'splits'
> & {
  kind: RowKind;
  costMinor: number;
  /** Null for an expense. The `date` of a settlement is in UTC. */
  confirmedAt: string | null;
};

/** Stores `fingerprints`, and returns those that were new. */
export async function insertFingerprints(
  db: Database,
  eventId: string,
  fingerprints: string[],
): Promise<Set<string>> {
  const rows = await db
    .insert(importedRows)
    .select(sql`select ${eventId}::uuid, json_array_elements_text(${JSON.stringify(fingerprints)})`)
    .onConflictDoNothing()
    .returning({ fingerprint: importedRows.fingerprint });
  return new Set(rows.map((row) => row.fingerprint));
}

/** In join order, removed participants included. */
export function listMembers(
  db: Database,
  eventId: string,
): Promise<{ userId: string; displayName: string }[]> {
  return db
    .select({ userId: users.id, displayName: users.displayName })
    .from(participants)
    .innerJoin(users, eq(users.id, participants.userId))
    .where(eq(participants.eventId, eventId))
    .orderBy(participants.joinIndex);
}

/** Makes all later queries of the transaction see one state. It must be its first statement. */
export async function startSnapshot(db: Database): Promise<void> {
  await db.execute(sql`set transaction isolation level repeatable read`);
}

/** Oldest date first. It uses a cursor, which needs a transaction, to hold one batch at a time. */
export async function* readStoredRecords(
  db: Database,
  eventId: string,
): AsyncGenerator<StoredRecord[]> {
  await db.execute(sql`
    declare ledger_cursor no scroll cursor for
    select date::text, title, category::text as kind, amount_minor::float8 as "costMinor", currency,
      payer_id as "payerId", splits, null as "confirmedAt", sequence
    from ${expenses}
    where event_id = ${eventId} and deleted_at is null
    union all
    select (updated_at at time zone 'UTC')::date::text, '', 'payment', amount_minor, currency,
      from_id, jsonb_build_array(jsonb_build_object('userId', to_id, 'amountMinor', amount_minor)),
      to_json(updated_at) #>> '{}', sequence
    from ${settlements}
    where event_id = ${eventId} and status = 'confirmed'
    order by date, "confirmedAt" nulls first, sequence`);

  for (;;) {
    const { rows } = await db.execute<StoredRecord>(
      sql.raw(`fetch ${BATCH_SIZE} from ledger_cursor`),
    );
    yield rows;
    if (rows.length < BATCH_SIZE) break;
  }
  await db.execute(sql`close ledger_cursor`);
}

import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { participants } from '../../db/tables/events.ts';
import { importedRows } from '../../db/tables/expense-files.ts';
import {
  expenses,
  settlements,
  type ExpenseRow,
  type SettlementRow,
} from '../../db/tables/expenses.ts';
import { users } from '../../db/tables/users.ts';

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

export function listAllExpenses(db: Database, eventId: string): Promise<ExpenseRow[]> {
  return db
    .select()
    .from(expenses)
    .where(and(eq(expenses.eventId, eventId), isNull(expenses.deletedAt)))
    .orderBy(expenses.sequence);
}

export function listConfirmedSettlements(db: Database, eventId: string): Promise<SettlementRow[]> {
  return db
    .select()
    .from(settlements)
    .where(and(eq(settlements.eventId, eventId), eq(settlements.status, 'confirmed')))
    .orderBy(settlements.sequence);
}

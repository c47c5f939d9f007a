import { and, eq, inArray, or, sql } from 'drizzle-orm';

import type { Database } from '../../../db/connection.ts';
import {
  expenses,
  settlements,
  type ExpenseRow,
  type SettlementRow,
} from '../../../db/tables/expenses.ts';
import { guests } from '../../../db/tables/guests.ts';
import { matchExpensesOfUser } from '../repository.ts';
import type { ExpenseAssignment } from './reassign-expense.ts';

/** Returns the claimant of each of `guestIds` that is a claimed guest of the event. */
export async function listClaims(
  db: Database,
  eventId: string,
  guestIds: string[],
): Promise<{ guestId: string; claimantId: string }[]> {
  const rows = await db
    .select({ guestId: guests.userId, claimantId: guests.claimedById })
    .from(guests)
    .where(and(eq(guests.eventId, eventId), inArray(guests.userId, guestIds)));
  return rows.flatMap(({ guestId, claimantId }) => (claimantId ? { guestId, claimantId } : []));
}

/** Includes deleted expenses, which can be restored. */
export function listUserExpenses(
  db: Database,
  eventId: string,
  userId: string,
): Promise<ExpenseRow[]> {
  return db
    .select()
    .from(expenses)
    .where(and(eq(expenses.eventId, eventId), matchExpensesOfUser(userId)));
}

export function listUserSettlements(
  db: Database,
  eventId: string,
  userId: string,
): Promise<SettlementRow[]> {
  const isParty = or(eq(settlements.fromId, userId), eq(settlements.toId, userId));
  return db
    .select()
    .from(settlements)
    .where(and(eq(settlements.eventId, eventId), isParty));
}

export async function updateAssignments(
  db: Database,
  assignments: (ExpenseAssignment & { id: string })[],
): Promise<void> {
  await db
    .update(expenses)
    .set({
      payerId: sql`assignment."payerId"`,
      splitMode: sql`assignment."splitMode"`,
      splits: sql`assignment.splits`,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(assignments)})
        as assignment(id uuid, "payerId" uuid, "splitMode" split_mode, splits jsonb)`,
    )
    .where(eq(expenses.id, sql`assignment.id`));
}

/** Also deletes the settlements between the two, which would become payments to oneself. */
export async function reassignSettlements(
  db: Database,
  eventId: string,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const isInEvent = eq(settlements.eventId, eventId);
  for (const column of ['fromId', 'toId'] as const) {
    await db
      .update(settlements)
      .set({ [column]: targetId })
      .where(and(isInEvent, eq(settlements[column], sourceId)));
  }
  await db.delete(settlements).where(and(isInEvent, eq(settlements.fromId, settlements.toId)));
}

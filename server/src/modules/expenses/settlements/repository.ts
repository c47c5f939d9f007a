import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import { NOW } from '../../../db/columns.ts';
import type { Database } from '../../../db/connection.ts';
import { definePreparedQuery, getFirstRow } from '../../../db/queries.ts';
import {
  settlements,
  type NewSettlementRow,
  type SettlementRow,
} from '../../../db/tables/expenses.ts';
import type { SettlementUpdate } from './schemas.ts';

const isEventSettlement = and(
  eq(settlements.eventId, sql.placeholder('eventId')),
  isNull(settlements.withdrawnAt),
);

export const isEventProposal = and(isEventSettlement, eq(settlements.status, 'proposed'));

const getProposalsQuery = definePreparedQuery((db) =>
  db.select().from(settlements).where(isEventProposal).prepare('list_proposals'),
);

export function listProposals(db: Database, eventId: string): Promise<SettlementRow[]> {
  return getProposalsQuery(db).execute({ eventId });
}

const getUnpaidQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(settlements)
    .where(and(isEventSettlement, inArray(settlements.status, ['proposed', 'disputed'])))
    .prepare('list_unpaid_settlements'),
);

export function listUnpaidSettlements(db: Database, eventId: string): Promise<SettlementRow[]> {
  return getUnpaidQuery(db).execute({ eventId });
}

/** Also finds a withdrawn settlement. */
export async function findSettlement(db: Database, id: string): Promise<SettlementRow | undefined> {
  const [row] = await db.select().from(settlements).where(eq(settlements.id, id));
  return row;
}

/** Returns undefined if the id is already in use. */
export async function insertSettlement(
  db: Database,
  row: NewSettlementRow,
): Promise<SettlementRow | undefined> {
  const [insertedRow] = await db.insert(settlements).values(row).onConflictDoNothing().returning();
  return insertedRow;
}

export async function updateSettlementRow(
  db: Database,
  id: string,
  update: SettlementUpdate,
): Promise<SettlementRow> {
  const changes = { ...update, updatedAt: NOW, withdrawnAt: null };
  return getFirstRow(
    await db.update(settlements).set(changes).where(eq(settlements.id, id)).returning(),
  );
}

export async function markWithdrawn(db: Database, id: string): Promise<SettlementRow> {
  return getFirstRow(
    await db
      .update(settlements)
      .set({ withdrawnAt: NOW })
      .where(eq(settlements.id, id))
      .returning(),
  );
}

/** Sets each proposal's amount, and withdraws those whose `amountMinor` is undefined. */
export async function replaceProposalAmounts(
  db: Database,
  replacements: { id: string; amountMinor: number | undefined }[],
): Promise<void> {
  await db
    .update(settlements)
    .set({
      amountMinor: sql`coalesce(replacement."amountMinor", ${settlements.amountMinor})`,
      withdrawnAt: sql`case when replacement."amountMinor" is null then now() end`,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(replacements)}) as replacement(id uuid, "amountMinor" bigint)`,
    )
    .where(eq(settlements.id, sql`replacement.id`));
}

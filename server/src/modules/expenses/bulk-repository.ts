import { getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import {
  expenses,
  settlements,
  type ExpenseRow,
  type NewExpenseRow,
  type NewSettlementRow,
} from '../../db/tables/expenses.ts';

// The rows travel as one JSON parameter, because building a statement with one parameter per value
// takes several times longer than executing it. Their `sequence` follows the order of `rows`.

function buildExpenseInsert(rowsJson: string | Placeholder): SQL {
  return sql`
    insert into ${expenses} (
      id, event_id, author_id, payer_id, title, category,
      amount_minor, currency, original_amount_minor, original_currency,
      split_mode, splits, date, receipt_key, recurrence_id
    )
    select * from json_to_recordset(${rowsJson}) as expense(
      id uuid, "eventId" uuid, "authorId" uuid, "payerId" uuid, title text, category expense_category,
      "amountMinor" bigint, currency text, "originalAmountMinor" bigint, "originalCurrency" text,
      "splitMode" split_mode, splits jsonb, date date, "receiptKey" uuid, "recurrenceId" uuid
    )`;
}

export async function insertExpenses(db: Database, rows: NewExpenseRow[]): Promise<void> {
  if (rows.length === 0) return;
  await db.execute(buildExpenseInsert(JSON.stringify(rows)));
}

const getInsertQuery = definePreparedQuery((db) => {
  const insertedExpenses = db
    .$with('inserted_expenses', getTableColumns(expenses))
    .as(sql`${buildExpenseInsert(sql.placeholder('rowsJson'))} returning *`);
  return db
    .with(insertedExpenses)
    .select()
    .from(insertedExpenses)
    .orderBy(insertedExpenses.sequence)
    .prepare('insert_expenses');
});

/** As `insertExpenses`, and returns the stored rows in the order of `rows`. */
export function insertAndReturnExpenses(
  db: Database,
  rows: NewExpenseRow[],
): Promise<ExpenseRow[]> {
  return getInsertQuery(db).execute({ rowsJson: JSON.stringify(rows) });
}

export async function insertSettlements(db: Database, rows: NewSettlementRow[]): Promise<void> {
  if (rows.length === 0) return;
  await db.execute(sql`
    insert into ${settlements} (
      id, event_id, author_id, from_id, to_id, amount_minor, currency, status, updated_at
    )
    select
      id, "eventId", "authorId", "fromId", "toId", "amountMinor", currency, status,
      coalesce("updatedAt", now())
    from json_to_recordset(${JSON.stringify(rows)}) as settlement(
      id uuid, "eventId" uuid, "authorId" uuid, "fromId" uuid, "toId" uuid,
      "amountMinor" bigint, currency text, status settlement_status, "updatedAt" timestamptz
    )`);
}

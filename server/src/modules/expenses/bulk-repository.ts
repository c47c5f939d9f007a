import { sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import {
  expenses,
  settlements,
  type NewExpenseRow,
  type NewSettlementRow,
} from '../../db/tables/expenses.ts';

// The rows travel as one JSON parameter, because building a statement with one parameter per value
// takes several times longer than executing it. Their `sequence` follows the order of `rows`.

export async function insertExpenses(db: Database, rows: NewExpenseRow[]): Promise<void> {
  if (rows.length === 0) return;
  await db.execute(sql`
    insert into ${expenses} (
      id, event_id, author_id, payer_id, title, category,
      amount_minor, currency, original_amount_minor, original_currency,
      split_mode, splits, date, receipt_key, recurrence_id
    )
    select * from json_to_recordset(${JSON.stringify(rows)}) as expense(
      id uuid, "eventId" uuid, "authorId" uuid, "payerId" uuid, title text, category expense_category,
      "amountMinor" bigint, currency text, "originalAmountMinor" bigint, "originalCurrency" text,
      "splitMode" split_mode, splits jsonb, date date, "receiptKey" uuid, "recurrenceId" uuid
    )`);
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

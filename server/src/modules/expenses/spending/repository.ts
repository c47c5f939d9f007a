import { and, count, desc, eq, isNull, sql, sum } from 'drizzle-orm';

import type { Database } from '../../../db/connection.ts';
import { expenses } from '../../../db/tables/expenses.ts';
import type { CategorySpending } from './schemas.ts';

/** `month` is null in the rows that sum all months. */
type SpendingRow = CategorySpending & { month: string | null };

/** Largest amount first. `shareMinor` sums the splits of `userId`. */
export function sumSpending(db: Database, eventId: string, userId: string): Promise<SpendingRow[]> {
  const month = sql<string | null>`to_char(${expenses.date}, 'YYYY-MM')`;
  const amountMinor = sum(expenses.amountMinor).mapWith(Number);
  const shareMinor = sql`coalesce(sum(jsonb_path_query_first(
    ${expenses.splits}, '$[*] ? (@.userId == $userId).amountMinor', ${JSON.stringify({ userId })}
  )::bigint), 0)`.mapWith(Number);

  return db
    .select({
      month,
      category: expenses.category,
      currency: expenses.currency,
      amountMinor,
      shareMinor,
      expenseCount: count(),
    })
    .from(expenses)
    .where(and(eq(expenses.eventId, eventId), isNull(expenses.deletedAt)))
    .groupBy(expenses.category, expenses.currency, sql`rollup(${month})`)
    .orderBy(desc(amountMinor), expenses.category);
}

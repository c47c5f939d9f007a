import type { ServerContext } from '../../../context.ts';
import { requireParticipant } from '../../access/index.ts';
import { sumSpending } from './repository.ts';
import { MAX_MONTH_COUNT, type Spending } from './schemas.ts';

export async function getSpending(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<Spending> {
  await requireParticipant(context, eventId, userId);
  const rows = await sumSpending(context.db, eventId, userId);
  const months = [...new Set(rows.flatMap((row) => row.month ?? []))].sort();

  return {
    categories: rows.filter((row) => row.month === null),
    months: months.slice(-MAX_MONTH_COUNT).map((month) => ({
      month,
      categories: rows.filter((row) => row.month === month),
    })),
  };
}

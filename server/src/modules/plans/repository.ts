import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { events } from '../../db/tables/events.ts';
import {
  agendaItems,
  planDays,
  type AgendaItemRow,
  type PlanDayRow,
} from '../../db/tables/plans.ts';

/** A column for a query on `events`. It is null if the plan has no legs. */
export const planDistanceColumn = sql<number | null>`(
  select nullif(sum(plan_day.distance_m), 0)::float8
  from ${planDays} plan_day
  where plan_day.event_id = ${events}.id
)`;

export function selectPlanDays(db: Database, eventId: string): Promise<PlanDayRow[]> {
  return db.select().from(planDays).where(eq(planDays.eventId, eventId)).orderBy(planDays.dayIndex);
}

export function selectAgendaItems(db: Database, eventId: string): Promise<AgendaItemRow[]> {
  return db
    .select()
    .from(agendaItems)
    .where(eq(agendaItems.eventId, eventId))
    .orderBy(agendaItems.dayIndex, agendaItems.start, agendaItems.itemIndex);
}

export async function replacePlan(
  db: Database,
  eventId: string,
  days: Omit<PlanDayRow, 'id'>[],
  agenda: Omit<AgendaItemRow, 'id'>[],
): Promise<void> {
  await db.delete(planDays).where(eq(planDays.eventId, eventId));
  if (days.length > 0) await db.insert(planDays).values(days);
  if (agenda.length > 0) await db.insert(agendaItems).values(agenda);
}

import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import type { ServerContext } from '../../context.ts';
import { getCalendarDate } from '../../dates.ts';
import type { EventRow } from '../../db/tables/events.ts';
import { requireParticipant } from '../access/index.ts';
import { buildLegs } from './legs.ts';
import { replacePlan, selectAgendaItems, selectPlanDays } from './repository.ts';
import { addDays, validateDaysWithinEvent, validatePlan } from './rules.ts';
import { planInputSchema, type Plan, type PlanInput } from './schemas.ts';

export async function loadPlan(context: ServerContext, event: EventRow): Promise<Plan> {
  const days = await selectPlanDays(context.db, event.id);
  const agenda = days.length > 0 ? await selectAgendaItems(context.db, event.id) : [];
  const startDate = getCalendarDate(event.startAt, event.timezone);
  return { days: days.map((day) => ({ ...day, date: addDays(startDate, day.dayOffset) })), agenda };
}

export async function getPlan(
  context: ServerContext,
  callerId: string,
  eventId: string,
): Promise<Plan> {
  const { event } = await requireParticipant(context, eventId, callerId);
  return loadPlan(context, event);
}

async function storePlan(context: ServerContext, event: EventRow, plan: PlanInput): Promise<void> {
  const days = [];
  for (const [dayIndex, day] of plan.days.entries()) {
    const legs = buildLegs(event.type, day.stops);
    const distanceM = legs.reduce((sum, leg) => sum + leg.distanceM, 0);
    days.push({ ...day, eventId: event.id, dayIndex, legs, distanceM });
    // Routing is synchronous, so other requests run between the days.
    await setImmediate();
  }
  const agenda = plan.agenda.map((item, itemIndex) => ({ ...item, eventId: event.id, itemIndex }));
  await replacePlan(context.db, event.id, days, agenda);
}

/** Replaces the plan. The caller checks access and runs it in the event's transaction. */
export async function savePlan(
  context: ServerContext,
  event: EventRow,
  plan: PlanInput,
): Promise<void> {
  validatePlan(plan);
  validateDaysWithinEvent(event, plan);
  await storePlan(context, event, plan);
}

/**
 * Applies an edit of the event, with the requested `changes`, to its plan. Returns whether
 * `changes.plan` differs from the stored one. An event that is ended early keeps all its days.
 */
export async function updatePlan(
  context: ServerContext,
  previous: EventRow,
  event: EventRow,
  changes: Partial<EventRow> & { plan?: PlanInput },
): Promise<boolean> {
  const storedPlan = planInputSchema.parse(await loadPlan(context, previous));
  if (changes.plan && !isDeepStrictEqual(changes.plan, storedPlan)) {
    await savePlan(context, event, changes.plan);
    return true;
  }

  const isRescheduled = (['startAt', 'endAt', 'timezone'] as const).some(
    (field) => changes[field] !== undefined && changes[field] !== previous[field],
  );
  if (isRescheduled) validateDaysWithinEvent(event, storedPlan);
  if (event.type !== previous.type) await storePlan(context, event, storedPlan);
  return false;
}

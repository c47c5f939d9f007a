import { eq } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { events, type EventRow } from '../../db/tables/events.ts';

/** Returns false if `event.id` is in use. */
export async function insertEvent(db: Database, event: EventRow): Promise<boolean> {
  const { rowCount } = await db.insert(events).values(event).onConflictDoNothing();
  return rowCount === 1;
}

export async function saveEvent(db: Database, { id, ...columns }: EventRow): Promise<void> {
  await db.update(events).set(columns).where(eq(events.id, id));
}

/** Unlike the event lock, this also waits for uncommitted rows that reference the event. */
export async function lockEventForDeletion(db: Database, eventId: string): Promise<void> {
  await db.select({ id: events.id }).from(events).where(eq(events.id, eventId)).for('update');
}

export async function deleteEventRow(db: Database, eventId: string): Promise<void> {
  await db.delete(events).where(eq(events.id, eventId));
}

import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { events, type EventRow } from '../../db/tables/events.ts';
import { users } from '../../db/tables/users.ts';

/** Returns false if `event.id` is in use. */
export async function insertEvent(db: Database, event: EventRow): Promise<boolean> {
  const { rowCount } = await db.insert(events).values(event).onConflictDoNothing();
  return rowCount === 1;
}

export async function saveEvent(db: Database, { id, ...columns }: EventRow): Promise<void> {
  await db.update(events).set(columns).where(eq(events.id, id));
}

export async function isUserVerified(db: Database, userId: string): Promise<boolean> {
  return (
    (await db.$count(users, and(eq(users.id, userId), eq(users.verification, 'verified')))) > 0
  );
}

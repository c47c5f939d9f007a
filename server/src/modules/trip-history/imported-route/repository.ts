import { eq } from 'drizzle-orm';

import type { Database } from '../../../db/connection.ts';
import { importedRoutes } from '../../../db/tables/imported-routes.ts';
import type { ImportedRoute } from './schemas.ts';

export async function findRoute(db: Database, eventId: string): Promise<ImportedRoute | null> {
  const [row] = await db.select().from(importedRoutes).where(eq(importedRoutes.eventId, eventId));
  return row ?? null;
}

export async function upsertRoute(
  db: Database,
  eventId: string,
  route: ImportedRoute,
): Promise<void> {
  await db
    .insert(importedRoutes)
    .values({ eventId, ...route })
    .onConflictDoUpdate({ target: importedRoutes.eventId, set: route });
}

export async function deleteRoute(db: Database, eventId: string): Promise<void> {
  await db.delete(importedRoutes).where(eq(importedRoutes.eventId, eventId));
}

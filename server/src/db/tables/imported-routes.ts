import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { Place } from '../../http/schemas.ts';
import { events } from './events.ts';

/** The planned route that an organiser imported from a GPX file. */
export const importedRoutes = pgTable('imported_routes', {
  eventId: uuid()
    .primaryKey()
    .references(() => events.id, { onDelete: 'cascade' }),
  name: text().notNull(),
  polylines: jsonb().$type<string[]>().notNull(),
  waypoints: jsonb().$type<Place[]>().notNull(),
});

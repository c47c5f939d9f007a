import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { events } from './events.ts';

/** The fingerprints of the CSV rows that an event has imported, so that a repeat adds nothing. */
export const importedRows = pgTable(
  'imported_rows',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    fingerprint: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.fingerprint] })],
);

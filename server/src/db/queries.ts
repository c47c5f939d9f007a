import type { Database } from './connection.ts';

/**
 * Caches a prepared Drizzle query per connection. Building and planning a query costs more than
 * executing a simple one, so frequent queries use this.
 */
export function definePreparedQuery<Query>(
  buildQuery: (db: Database) => Query,
): (db: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (db) => {
    let query = queriesByDatabase.get(db);
    if (!query) {
      query = buildQuery(db);
      queriesByDatabase.set(db, query);
    }
    return query;
  };
}

/** Returns the row of a statement that always yields one, such as `insert ... returning`. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('query returned 0 rows, expected at least 1');
  return row;
}

import { getTableName, type Table } from 'drizzle-orm';

import { getDataFilePath } from '../data-files.ts';

/**
 * A table's file is Brotli-compressed CSV. Its header row and its columns follow the order of the
 * table's definition.
 */
export function getTableFilePath(table: Table): string {
  return getDataFilePath(`${getTableName(table)}.csv.br`);
}

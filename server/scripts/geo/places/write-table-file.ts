import { writeFile } from 'node:fs/promises';
import { brotliCompressSync } from 'node:zlib';

import { stringify } from 'csv-stringify/sync';
import { getTableColumns, type InferSelectModel, type Table } from 'drizzle-orm';

import { getTableFilePath } from '../../../src/modules/geo/places/table-files.ts';

export async function writeTableFile<SourceTable extends Table>(
  table: SourceTable,
  rows: InferSelectModel<SourceTable>[],
): Promise<void> {
  const filePath = getTableFilePath(table);
  const csv = stringify(rows, {
    header: true,
    columns: Object.keys(getTableColumns(table)),
    cast: { boolean: (value) => (value ? 't' : 'f') },
  });
  await writeFile(filePath, brotliCompressSync(csv));
  console.log(`Wrote ${rows.length} rows to ${filePath}`);
}

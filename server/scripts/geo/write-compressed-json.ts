import { writeFile } from 'node:fs/promises';
import { brotliCompressSync, constants } from 'node:zlib';

import { getDataFilePath } from '../../src/modules/geo/data-files.ts';

/** The default quality of 11 takes minutes on the roads. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

export async function writeCompressedJson(fileName: string, items: unknown[]): Promise<void> {
  const filePath = getDataFilePath(fileName);
  await writeFile(filePath, brotliCompressSync(JSON.stringify(items), BROTLI_OPTIONS));
  console.log(`Wrote ${items.length} items to ${filePath}`);
}

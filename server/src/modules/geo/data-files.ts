import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { brotliDecompressSync } from 'node:zlib';

import { parse } from 'csv-parse/sync';

/** Returns the path of a file in server/data. */
export function getDataFilePath(fileName: string): string {
  return fileURLToPath(new URL(`../../../data/${fileName}`, import.meta.url));
}

export function readCompressedJson<Value>(fileName: string): Value {
  return JSON.parse(brotliDecompressSync(readFileSync(getDataFilePath(fileName))).toString());
}

export function readCsv<Column extends string>(fileName: string): Record<Column, string>[] {
  return parse<Record<string, string>>(readFileSync(getDataFilePath(fileName)), { columns: true });
}

import { fileURLToPath } from 'node:url';

/** Returns the path of a file in server/data. */
export function getDataFilePath(fileName: string): string {
  return fileURLToPath(new URL(`../../../data/${fileName}`, import.meta.url));
}

import { randomUUID } from 'node:crypto';
import { createWriteStream, mkdirSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { MediaStore } from './media-store.ts';

export function createDirectoryMediaStore(directory: string): MediaStore {
  mkdirSync(directory, { recursive: true });
  return {
    async writeObject(key, content) {
      const partialPath = join(directory, `${key}.${randomUUID()}.partial`);
      try {
        await pipeline(content, createWriteStream(partialPath));
        await rename(partialPath, join(directory, key));
      } finally {
        await rm(partialPath, { force: true });
      }
    },
    async readObject(key, range) {
      const file = await open(join(directory, key));
      return file.createReadStream(range);
    },
    deleteObject: (key) => rm(join(directory, key), { force: true }),
  };
}

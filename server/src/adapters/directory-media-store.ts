import { createWriteStream, mkdirSync } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { MediaStore } from './media-store.ts';

const OWNER_ONLY_MODE = 0o600;

export function createDirectoryMediaStore(directory: string): MediaStore {
  mkdirSync(directory, { recursive: true });
  const deleteObject = (key: string): Promise<void> => rm(join(directory, key), { force: true });

  return {
    deleteObject,
    async writeObject(key, content) {
      const file = createWriteStream(join(directory, key), { mode: OWNER_ONLY_MODE, flush: true });
      try {
        await pipeline(content, file);
      } catch (error) {
        // `pipeline` can reject while the file is still being created.
        await new Promise((resolve) => file.close(resolve));
        await deleteObject(key);
        throw error;
      }
    },
    async readObject(key, range) {
      try {
        const file = await open(join(directory, key));
        return file.createReadStream(range);
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },
  };
}

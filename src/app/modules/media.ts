import { deleteUnusedLocalFiles } from '@/shared/media';

import type { AppModule } from './app-module';

/** Keeps the file system calls off the start-up path. */
const CLEANUP_DELAY_MS = 10_000;

export const mediaModule: AppModule = {
  screens: [],
  subscribe() {
    const cleanupTimer = setTimeout(() => void deleteUnusedLocalFiles(), CLEANUP_DELAY_MS);
    return () => clearTimeout(cleanupTimer);
  },
};

import { defineConfig } from '@playwright/test';

import { createPlaywrightConfig } from './e2e/support/playwright-config';

export default defineConfig(
  createPlaywrightConfig({ testDir: 'e2e/benchmarks', hasDemoData: false }),
  { workers: 1, timeout: 600_000 },
);

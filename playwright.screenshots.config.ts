import { defineConfig } from '@playwright/test';

import { SCREENSHOT_VIEWPORT } from './e2e/support/capture';
import { createPlaywrightConfig } from './e2e/support/playwright-config';

export default defineConfig(
  createPlaywrightConfig({ testDir: 'e2e/screenshots', hasDemoData: true }),
  {
    globalSetup: './e2e/support/sign-in-demo-users.ts',
    use: {
      viewport: SCREENSHOT_VIEWPORT,
      deviceScaleFactor: 2,
      contextOptions: { reducedMotion: 'reduce' },
    },
  },
);

import type { PlaywrightTestConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromiumPath } from './chromium';
import { PHONE_VIEWPORT } from './environment';

interface ConfigOptions {
  testDir: string;
  hasDemoData: boolean;
}

/** Each run has its own ports, database and output directory, so that runs can overlap. */
export function createPlaywrightConfig(options: ConfigOptions): PlaywrightTestConfig {
  // The workers load the config again, and inherit this variable from the main process.
  process.env.E2E_RUN_ID ??= String(process.pid);

  // Playwright stores each named group of `wait` in the environment variable of that name.
  const apiServer = {
    name: 'API',
    cwd: 'server',
    command: `node --import tsx dev/temporary-main.ts ${options.hasDemoData ? '--demo' : ''}`,
    wait: { stdout: /Listening on (?<E2E_API_URL>\S+)/ },
  };
  const previewServer = {
    name: 'Preview',
    command: 'node --import tsx e2e/support/serve-preview.ts',
    wait: { stdout: /Listening on (?<PREVIEW_URL>\S+)/ },
  };
  const servers = process.env.PREVIEW_URL ? [apiServer] : [apiServer, previewServer];

  return {
    testDir: options.testDir,
    outputDir: `test-results/${process.env.E2E_RUN_ID}`,
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 300_000,
    expect: { timeout: 40_000 },
    use: {
      viewport: PHONE_VIEWPORT,
      locale: 'en-GB',
      timezoneId: 'Europe/Berlin',
      permissions: ['clipboard-read', 'clipboard-write'],
      actionTimeout: 40_000,
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromiumPath(), args: CHROMIUM_ARGUMENTS },
    },
    webServer: servers.map((server) => ({
      ...server,
      stdout: 'pipe',
      timeout: 900_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    })),
  };
}

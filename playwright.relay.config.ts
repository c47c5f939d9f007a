import { randomUUID } from 'node:crypto';

import { defineConfig } from '@playwright/test';

import { createPlaywrightConfig } from './e2e/support/playwright-config';

const TURN_PORT = 23_478;

// The API server inherits these.
process.env.TURN_SECRET = randomUUID();
process.env.TURN_URLS = `turn:127.0.0.1:${TURN_PORT}`;
process.env.ICE_TRANSPORT_POLICY = 'relay';

export default defineConfig(createPlaywrightConfig({ testDir: 'e2e/relay', hasDemoData: false }), {
  webServer: {
    name: 'coturn',
    command: `turnserver -c e2e/relay/turnserver.conf --listening-port ${TURN_PORT} --static-auth-secret ${process.env.TURN_SECRET}`,
    port: TURN_PORT,
  },
});

import { createPlaywrightConfig } from './e2e/support/playwright-config';

export default createPlaywrightConfig({ testDir: 'e2e/flows', hasDemoData: false });

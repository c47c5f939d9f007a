// The server for the app's screen and browser tests. `--demo` adds the demo data.
import 'zod/compile';

import { runUntilSignal } from '../src/process-lifecycle.ts';
import { seedDemoData } from './demo/index.ts';
import { startTemporaryServer } from './temporary-server.ts';

await runUntilSignal(async () => {
  const server = await startTemporaryServer({ withPlaces: true, environment: process.env });
  if (process.argv.includes('--demo')) await seedDemoData(server.context);
  console.log(`Listening on ${server.url}`);
  return server;
});

import 'zod/compile';

import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';

import { parseConfig } from '../src/config.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { importPlaces, preloadGeoData } from '../src/modules/geo/index.ts';
import { runUntilSignal } from '../src/process-lifecycle.ts';
import { createDevServer } from './create-dev-server.ts';
import { createDatabaseIfMissing, DATABASE_URL } from './databases.ts';
import demo from './demo/demo.json' with { type: 'json' };
import { seedDemoData } from './demo/index.ts';
import { startLiveTrip } from './demo/live-trip.ts';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanEntry = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanEntry?.address ?? 'localhost';
}

await runUntilSignal(async () => {
  const config = parseConfig({
    PUBLIC_URL: `http://${getLanAddress()}:${process.env.PORT || 4000}`,
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL,
  });
  await createDatabaseIfMissing();
  await migrateDatabase(DATABASE_URL);
  await importPlaces(DATABASE_URL);

  const server = await createDevServer({
    config,
    mediaDirectory: fileURLToPath(new URL('../storage/media', import.meta.url)),
    onCode: (address, code) => console.log(`Sign-in code for ${address}: ${code}`),
  });
  await preloadGeoData(server.context);
  await seedDemoData(server.context);
  await startLiveTrip(server.context);

  console.log(`API: http://localhost:${server.port} (from a phone: ${config.PUBLIC_URL})`);
  console.log('Test logins (each code is printed here when you request it):');
  for (const { email, description } of Object.values(demo.users)) {
    console.log(`  ${email.padEnd(22)}${description}`);
  }
  return server;
});

import type { ServerContext } from '../../src/context.ts';
import { seedLiveTrip } from './live-trip.ts';
import { seedPastTrip } from './past-trip.ts';

export async function seedLocations(context: ServerContext): Promise<void> {
  await seedLiveTrip(context);
  await seedPastTrip(context);
}

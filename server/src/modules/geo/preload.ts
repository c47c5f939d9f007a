import type { ServerContext } from '../../context.ts';
import { listHighlights } from './regions/touring-regions.ts';
import { getRoadNetwork } from './roads/road-network.ts';

/** Loads what the first route or plan would otherwise load, blocking every request meanwhile. */
export async function preloadGeoData(context: ServerContext): Promise<void> {
  getRoadNetwork();
  await listHighlights(context);
}

import type { ServerModule } from '../../server-module.ts';

export const geoModule: ServerModule = { routes: [] };
export async function importPlaces(databaseUrl: string): Promise<void> {
  void databaseUrl;
}

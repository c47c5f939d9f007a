import type { ServerModule } from '../../server-module.ts';
import { geoRoutes } from './routes.ts';

export { importPlaces } from './places/import-places.ts';

export const geoModule: ServerModule = { routes: geoRoutes };

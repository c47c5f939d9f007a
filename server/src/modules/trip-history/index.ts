import type { ServerModule } from '../../server-module.ts';
import { importedRouteRoutes } from './imported-route/routes.ts';
import { tripHistoryRoutes } from './routes.ts';

export const tripHistoryModule: ServerModule = {
  routes: [...tripHistoryRoutes, ...importedRouteRoutes],
};

import type { ServerModule } from '../../server-module.ts';
import { accountRoutes } from './routes.ts';

export const accountsModule: ServerModule = { routes: accountRoutes };

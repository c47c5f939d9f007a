import type { ServerModule } from '../../server-module.ts';
import { assistantRoutes } from './routes.ts';

export const assistantModule: ServerModule = { routes: assistantRoutes };

import type { ServerModule } from '../../server-module.ts';
import { expenseFileRoutes } from './routes.ts';

export const expenseFilesModule: ServerModule = { routes: expenseFileRoutes };

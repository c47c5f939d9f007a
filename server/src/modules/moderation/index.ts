import type { ServerModule } from '../../server-module.ts';
import { moderationRoutes } from './routes.ts';

export const moderationModule: ServerModule = { routes: moderationRoutes };

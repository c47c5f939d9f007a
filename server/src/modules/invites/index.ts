import type { ServerModule } from '../../server-module.ts';
import { inviteRoutes } from './routes.ts';

export const invitesModule: ServerModule = { routes: inviteRoutes };

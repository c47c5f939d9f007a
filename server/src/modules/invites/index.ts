import type { ServerModule } from '../../server-module.ts';
import { linkRoutes } from './links/routes.ts';
import { inviteRoutes } from './routes.ts';

export const invitesModule: ServerModule = { routes: [...inviteRoutes, ...linkRoutes] };

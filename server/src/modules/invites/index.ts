import type { ServerModule } from '../../server-module.ts';

export const invitesModule: ServerModule = { routes: [] };

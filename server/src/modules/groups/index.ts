import type { ServerModule } from '../../server-module.ts';

export const groupsModule: ServerModule = { routes: [] };

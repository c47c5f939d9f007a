import type { ServerModule } from '../../server-module.ts';

export const usersModule: ServerModule = { routes: [] };

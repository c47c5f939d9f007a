import type { ServerModule } from '../../server-module.ts';

export const authModule: ServerModule = { routes: [] };

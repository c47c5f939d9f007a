import type { ServerModule } from '../../server-module.ts';

export const sosModule: ServerModule = { routes: [] };

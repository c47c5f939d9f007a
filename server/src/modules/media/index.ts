import type { ServerModule } from '../../server-module.ts';

export const mediaModule: ServerModule = { routes: [] };

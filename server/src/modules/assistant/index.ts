import type { ServerModule } from '../../server-module.ts';

export const assistantModule: ServerModule = { routes: [] };

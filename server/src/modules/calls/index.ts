import type { ServerModule } from '../../server-module.ts';

export const callsModule: ServerModule = { routes: [] };

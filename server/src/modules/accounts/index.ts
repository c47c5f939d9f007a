import type { ServerModule } from '../../server-module.ts';

export const accountsModule: ServerModule = { routes: [] };

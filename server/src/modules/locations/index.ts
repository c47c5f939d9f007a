import type { ServerModule } from '../../server-module.ts';

export const locationsModule: ServerModule = { routes: [] };

import type { ServerModule } from '../../server-module.ts';

export const eventsModule: ServerModule = { routes: [] };

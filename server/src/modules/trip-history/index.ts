import type { ServerModule } from '../../server-module.ts';

export const tripHistoryModule: ServerModule = { routes: [] };

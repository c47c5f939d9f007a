import type { ServerModule } from '../../server-module.ts';

export const receiptsModule: ServerModule = { routes: [] };

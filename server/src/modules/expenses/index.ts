import type { ServerModule } from '../../server-module.ts';

export const expensesModule: ServerModule = { routes: [] };

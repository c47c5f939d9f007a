import type { ServerModule } from '../../server-module.ts';

export const expenseFilesModule: ServerModule = { routes: [] };

import type { ServerModule } from '../../server-module.ts';

export const guestsModule: ServerModule = { routes: [] };

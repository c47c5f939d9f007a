import type { ServerModule } from '../../server-module.ts';

export const chatsModule: ServerModule = { routes: [] };

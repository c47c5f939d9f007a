import type { ServerModule } from '../../server-module.ts';

export const notificationsModule: ServerModule = { routes: [] };

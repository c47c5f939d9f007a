import type { ServerModule } from '../../server-module.ts';

export const moderationModule: ServerModule = { routes: [] };

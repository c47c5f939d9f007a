import type { ServerModule } from '../../server-module.ts';

export const plansModule: ServerModule = { routes: [] };

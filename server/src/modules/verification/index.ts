import type { ServerModule } from '../../server-module.ts';

export const verificationModule: ServerModule = { routes: [] };

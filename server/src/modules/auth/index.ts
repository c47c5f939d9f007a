import type { ServerModule } from '../../server-module.ts';
import { cleanupJob } from './cleanup-job.ts';
import { linkedMethodRoutes } from './linked-methods/routes.ts';
import { authRoutes } from './routes.ts';
import { socialRoutes } from './social/routes.ts';

export { normalizeAddress } from './address.ts';
export { revokeAllSessions } from './service.ts';

export const authModule: ServerModule = {
  routes: [...authRoutes, ...socialRoutes, ...linkedMethodRoutes],
  jobs: [cleanupJob],
};

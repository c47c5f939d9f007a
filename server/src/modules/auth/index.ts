import type { ServerModule } from '../../server-module.ts';
import { cleanupJob } from './cleanup-job.ts';
import { linkedMethodRoutes } from './linked-methods/routes.ts';
import { authRoutes } from './routes.ts';
import { revokeGrantJob, storeGrantJob } from './social/grants.ts';
import { socialRoutes } from './social/routes.ts';

export { normalizeAddress } from './address.ts';
export { revokeAllSessions } from './service.ts';
export { removeIdentities } from './social/grants.ts';

export const authModule: ServerModule = {
  routes: [...authRoutes, ...socialRoutes, ...linkedMethodRoutes],
  jobs: [cleanupJob, storeGrantJob, revokeGrantJob],
};

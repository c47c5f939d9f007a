import type { ServerModule } from '../../server-module.ts';
import { cleanupJob } from './cleanup-job.ts';
import { authRoutes } from './routes.ts';

export const authModule: ServerModule = { routes: authRoutes, jobs: [cleanupJob] };

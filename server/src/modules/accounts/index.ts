import type { ServerModule } from '../../server-module.ts';
import { eraseMessagesJob } from './erase-messages-job.ts';
import { leaveEventsJob } from './leave-events.ts';
import { accountRoutes } from './routes.ts';

export const accountsModule: ServerModule = {
  routes: accountRoutes,
  jobs: [eraseMessagesJob, leaveEventsJob],
};

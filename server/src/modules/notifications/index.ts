import type { ServerModule } from '../../server-module.ts';
import { deliverPushJob } from './jobs.ts';
import { notificationRoutes } from './routes.ts';

export { saveChatMute } from './mutes.ts';
export { createPushService, type Push } from './service.ts';

export const notificationsModule: ServerModule = {
  routes: notificationRoutes,
  jobs: [deliverPushJob],
};

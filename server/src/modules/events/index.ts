import type { ServerModule } from '../../server-module.ts';
import { eventRoutes } from './routes.ts';

export { getEventStatus } from './rules.ts';
export { eventSchema } from './schemas.ts';

export const eventsModule: ServerModule = { routes: eventRoutes };

import type { ServerModule } from '../../server-module.ts';
import { guestRoutes } from './routes.ts';

export { previewClaim } from './claim-service.ts';
export { createGuest } from './service.ts';

export const guestsModule: ServerModule = { routes: guestRoutes };

import type { ServerModule } from '../../server-module.ts';
import { groupRoutes } from './routes.ts';

export { findGroupOfMember } from './repository.ts';
export { requireGroupMember } from './service.ts';

export const groupsModule: ServerModule = { routes: groupRoutes };

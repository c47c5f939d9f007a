import type { ServerModule } from '../../server-module.ts';
import { userRoutes } from './routes.ts';

export { getAvatarUrl } from './avatar-url.ts';
export { displayNameSchema, userSchema, type User } from './schemas.ts';
export { findOrCreateUser, getUser, replaceAvatarKey } from './service.ts';

export const usersModule: ServerModule = { routes: userRoutes };

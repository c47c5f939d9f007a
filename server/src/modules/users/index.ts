import type { ServerModule } from '../../server-module.ts';
import { accountUpdateSocketEvent } from './account-updates.ts';
import { blockRoutes } from './blocks/routes.ts';
import { notificationSettingsRoutes } from './notification-settings/routes.ts';
import { userRoutes } from './routes.ts';

export {
  anonymizeUser,
  createUser,
  findOrCreateUser,
  lockUser,
  setStaffStatus,
  setUserAddress,
  setVerificationStatus,
} from './account-service.ts';
export { emitAccountUpdate } from './account-updates.ts';
export { getAvatarUrl } from './avatar-url.ts';
export { notificationSettingsSchema, type PushCategory } from './notification-settings/schemas.ts';
export { filterPushRecipients, getNotificationSettings } from './notification-settings/service.ts';
export { anonymizeGuests, listActiveEventIds } from './repository.ts';
export { displayNameSchema, userSchema, verificationStatusSchema, type User } from './schemas.ts';
export { getUser, replaceAvatarKey } from './service.ts';

export const usersModule: ServerModule = {
  routes: [...userRoutes, ...blockRoutes, ...notificationSettingsRoutes],
  socketEvents: [accountUpdateSocketEvent],
};

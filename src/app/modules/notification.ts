import { NotificationTapHandler, startPushRegistration } from '@/features/push-notifications';

import type { AppModule } from './app-module';

export const notificationModule: AppModule = {
  screens: [],
  subscribe: startPushRegistration,
  Overlay: NotificationTapHandler,
};

import type { NotificationAdapters } from '@/shared/device';

export const nativeNotificationAdapters: NotificationAdapters = {};

import type { NotificationAdapters } from '@/shared/device';

export const previewNotificationAdapters: NotificationAdapters = {};

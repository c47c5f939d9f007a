import type { ServerContext } from '../../../context.ts';
import { getUserRow } from '../repository.ts';
import { mergeSettings, selectRecipientIds, type PushOrigin } from './repository.ts';
import type { NotificationSettings } from './schemas.ts';

const DEFAULT_SETTINGS: NotificationSettings = {
  messages: true,
  events: true,
  expenses: true,
  calls: true,
};

export async function getNotificationSettings(
  context: ServerContext,
  userId: string,
): Promise<NotificationSettings> {
  const { notificationSettings } = await getUserRow(context.db, userId);
  return { ...DEFAULT_SETTINGS, ...notificationSettings };
}

export async function updateNotificationSettings(
  context: ServerContext,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  await mergeSettings(context.db, userId, changes);
  return getNotificationSettings(context, userId);
}

/** Omits the users who turned `origin.category` off or blocked `origin.senderId`. */
export async function filterPushRecipients(
  context: ServerContext,
  userIds: string[],
  origin: PushOrigin,
): Promise<string[]> {
  const recipientIds = await selectRecipientIds(context.db, userIds, origin);
  return userIds.filter((userId) => recipientIds.has(userId));
}

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { replaceAvatarKey, type User } from '../users/index.ts';
import { attachMedia, deleteMedia } from './service.ts';

/** Sets the avatar to the upload `key`, or removes it if `key` is null, and deletes the old one. */
export function replaceAvatar(
  context: ServerContext,
  userId: string,
  key: string | null,
): Promise<User> {
  return runTransaction(context, async (context) => {
    const { user, previousAvatarKey } = await replaceAvatarKey(context, userId, key);
    if (key) await attachMedia(context, { key, ownerId: userId, purpose: 'avatar' });
    if (previousAvatarKey && previousAvatarKey !== key) {
      await deleteMedia(context, [previousAvatarKey]);
    }
    return user;
  });
}

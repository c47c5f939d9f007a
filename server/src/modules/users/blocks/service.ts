import type { ServerContext } from '../../../context.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { ConflictError, NotFoundError, ValidationError } from '../../../http/errors.ts';
import type { Page } from '../../../http/pagination.ts';
import { emitAccountUpdate } from '../account-updates.ts';
import { getAvatarUrl } from '../avatar-url.ts';
import {
  countBlocks,
  deleteBlock,
  hasCommonEvent,
  insertBlock,
  selectBlockedUsers,
} from './repository.ts';
import type { BlockedUser } from './schemas.ts';

/** A chat needs the whole list, so the list is bounded and has one page. */
const MAX_BLOCK_COUNT = 500;

export async function listBlockedUsers(
  context: ServerContext,
  callerId: string,
): Promise<Page<BlockedUser>> {
  const rows = await selectBlockedUsers(context.db, callerId);
  const items = rows.map((row) => ({ ...row, avatarUrl: getAvatarUrl(row.avatarKey) }));
  return { items, nextCursor: null };
}

export async function blockUser(
  context: ServerContext,
  callerId: string,
  userId: string,
): Promise<void> {
  if (userId === callerId) throw new ValidationError('cannot_block_self', 'userId is the caller');
  const block = { blockerId: callerId, blockedId: userId };
  if (!(await hasCommonEvent(context.db, block))) throw new NotFoundError('user', userId);

  await runTransaction(context, async (context) => {
    await insertBlock(context.db, block);
    if ((await countBlocks(context.db, callerId)) > MAX_BLOCK_COUNT) {
      throw new ConflictError('too_many_blocks', `the limit is ${MAX_BLOCK_COUNT} blocked users`, {
        limit: MAX_BLOCK_COUNT,
      });
    }
    emitAccountUpdate(context, callerId);
  });
}

export async function unblockUser(
  context: ServerContext,
  callerId: string,
  userId: string,
): Promise<void> {
  await deleteBlock(context.db, { blockerId: callerId, blockedId: userId });
  emitAccountUpdate(context, callerId);
}

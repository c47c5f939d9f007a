import type { ServerContext } from '../../../context.ts';
import type { MediaRow } from '../../../db/tables/media.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../../http/pagination.ts';
import { cancelUpload } from '../../media/index.ts';
import { requireChatAccess } from '../chat-access.ts';
import { findChatAccess } from '../chat-repository.ts';
import { findMessage } from '../message-repository.ts';
import { reviseMessage } from '../revise-message.ts';
import { appendMessages } from '../write-message.ts';
import { findAlbumItems } from './repository.ts';
import { albumCursorSchema, type AlbumItem } from './schemas.ts';

const CANCELLED_CONTENT = { kind: 'media', state: 'cancelled', body: '', media: null } as const;

/** A message has the id of its upload. It exists already if the cancel came just too late. */
async function markMessageCancelled(context: ServerContext, upload: MediaRow): Promise<void> {
  const { key: id, ownerId: senderId } = upload;
  const message = await findMessage(context.db, id);
  const chatId = message?.chatId ?? upload.chatId;
  const access = chatId && (await findChatAccess(context.db, chatId, senderId));
  if (!access) return;

  if (!message) {
    await appendMessages(context, access.chat, [{ ...CANCELLED_CONTENT, id, senderId }]);
  } else if (upload.status === 'attached') {
    await reviseMessage(context, access.chat, id, () => CANCELLED_CONTENT);
  }
}

export function cancelUploadAndMessage(
  context: ServerContext,
  userId: string,
  uploadId: string,
): Promise<void> {
  return cancelUpload(context, userId, uploadId, markMessageCancelled);
}

export async function listAlbumItems(
  context: ServerContext,
  userId: string,
  chatId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<AlbumItem>> {
  await requireChatAccess(context, chatId, userId);
  const before = decodeCursor(cursor, albumCursorSchema);
  const items = await findAlbumItems(context.db, { chatId, userId, before, limit: limit + 1 });
  return buildPage(items, limit, ({ sentAt, id }) => ({ sentAt, id }));
}

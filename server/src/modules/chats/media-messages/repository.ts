import { and, desc, eq, isNotNull, notInArray, or, sql } from 'drizzle-orm';

import type { Database } from '../../../db/connection.ts';
import { chats, messages } from '../../../db/tables/chats.ts';
import { blocks } from '../../../db/tables/users.ts';
import type { AlbumCursor, AlbumItem } from './schemas.ts';

interface AlbumQuery {
  chatId: string;
  /** The media of the people whom this user has blocked is omitted. */
  userId: string;
  before?: AlbumCursor;
  limit: number;
}

export async function findAlbumItems(
  db: Database,
  { chatId, userId, before, limit }: AlbumQuery,
): Promise<AlbumItem[]> {
  const { id, senderId, body, sentAt, media } = messages;
  const blockedIds = db
    .select({ id: blocks.blockedId })
    .from(blocks)
    .where(eq(blocks.blockerId, userId));
  const rows = await db
    .select({ id, senderId, body, sentAt, media })
    .from(messages)
    .innerJoin(chats, eq(chats.id, messages.chatId))
    .where(
      and(
        or(eq(chats.id, chatId), eq(chats.parentChatId, chatId)),
        isNotNull(media),
        notInArray(senderId, blockedIds),
        before && sql`(${sentAt}, ${id}) < (${before.sentAt}, ${before.id})`,
      ),
    )
    .orderBy(desc(sentAt), desc(id))
    .limit(limit);
  return rows as AlbumItem[];
}

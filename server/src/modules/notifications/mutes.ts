import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { chatMutes } from '../../db/tables/chat-mutes.ts';

interface ChatMute {
  chatId: string;
  userId: string;
  isMuted: boolean;
}

export async function saveChatMute(
  db: Database,
  { chatId, userId, isMuted }: ChatMute,
): Promise<void> {
  if (isMuted) {
    await db.insert(chatMutes).values({ chatId, userId }).onConflictDoNothing();
  } else {
    await db
      .delete(chatMutes)
      .where(and(eq(chatMutes.chatId, chatId), eq(chatMutes.userId, userId)));
  }
}

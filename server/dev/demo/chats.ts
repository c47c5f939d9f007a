import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';
import { and, eq, like } from 'drizzle-orm';

import type { ServerContext } from '../../src/context.ts';
import type { Database } from '../../src/db/connection.ts';
import { getFirstRow } from '../../src/db/queries.ts';
import { chats, messages } from '../../src/db/tables/chats.ts';
import { expenses } from '../../src/db/tables/expenses.ts';
import { listActiveUserIds } from '../../src/modules/access/index.ts';
import { insertMessage, type NewMessage } from '../../src/modules/chats/message-repository.ts';
import { advanceReadMarker } from '../../src/modules/chats/read-marker-repository.ts';
import { DEMO_CONVERSATIONS, type DemoContent } from './conversations.ts';

type MessageContent = Pick<NewMessage, 'kind' | 'body' | 'payload'>;

async function buildContent(
  db: Database,
  eventId: string,
  content: DemoContent,
): Promise<MessageContent> {
  if (typeof content === 'string') return { kind: 'text', body: content };
  if ('type' in content) return { kind: 'system', body: '', payload: content };

  const rows = await db
    .select()
    .from(expenses)
    .where(and(eq(expenses.eventId, eventId), like(expenses.title, `${content.expenseTitle}%`)));
  const { id: expenseId, title, amountMinor, currency } = getFirstRow(rows);
  return buildContent(db, eventId, {
    type: 'expenseAdded',
    expenseId,
    title,
    amountMinor,
    currency,
  });
}

export async function seedChats({ db }: ServerContext): Promise<void> {
  for (const { event, unreadLineCount, lines } of DEMO_CONVERSATIONS) {
    const { chatId } = event;
    const userIds = await listActiveUserIds(db, event.id);
    const createdAt = dayjs().subtract(120, 'day').toISOString();
    await db.update(chats).set({ createdAt }).where(eq(chats.id, chatId));

    for (const [ageMinutes, joinIndex, content] of lines) {
      const id = randomUUID();
      const senderId = getFirstRow(userIds.slice(joinIndex));
      const sentAt = dayjs().subtract(ageMinutes, 'minute').toISOString();
      await insertMessage(db, {
        id,
        chatId,
        senderId,
        ...(await buildContent(db, event.id, content)),
      });
      await db.update(messages).set({ sentAt }).where(eq(messages.id, id));
    }
    for (const userId of userIds) {
      await advanceReadMarker(db, { chatId, userId, sequence: lines.length - unreadLineCount });
    }
  }
}

import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';
import { and, eq, like } from 'drizzle-orm';

import type { ServerContext } from '../../src/context.ts';
import { getFirstRow } from '../../src/db/queries.ts';
import { chats, messages } from '../../src/db/tables/chats.ts';
import { expenses } from '../../src/db/tables/expenses.ts';
import { listActiveUserIds } from '../../src/modules/access/index.ts';
import { insertChat } from '../../src/modules/chats/chat-repository.ts';
import { insertMessages, type NewMessage } from '../../src/modules/chats/message-repository.ts';
import { advanceReadMarker } from '../../src/modules/chats/read-marker-repository.ts';
import { DEMO_CONVERSATIONS, type DemoContent, type DemoLine } from './conversations.ts';
import { uploadDemoMedia } from './media.ts';

type MessageContent = Pick<NewMessage, 'kind' | 'body' | 'payload' | 'media'> & {
  reactions?: unknown;
};

interface EventSeed {
  context: ServerContext;
  eventId: string;
  /** In join order. */
  userIds: string[];
}

async function buildContent(
  seed: EventSeed,
  message: { id: string; senderId: string },
  content: DemoContent,
): Promise<MessageContent> {
  const { context, eventId, userIds } = seed;
  if (typeof content === 'string') return { kind: 'text', body: content };
  if ('type' in content) return { kind: 'system', body: '', payload: content };
  if ('scene' in content) {
    const media = await uploadDemoMedia(context, { ...message, eventId }, content.scene);
    return { kind: 'media', body: content.caption, media };
  }
  if ('reactions' in content) {
    const reactions = content.reactions.map(([index, type]) => ({ userId: userIds[index], type }));
    return { kind: 'text', body: content.body, reactions };
  }
  if ('question' in content) {
    const options = Object.entries(content.votersByOption).map(([text, indexes]) => ({
      id: randomUUID(),
      text,
      voterIds: indexes.map((index) => userIds[index]),
    }));
    return {
      kind: 'poll',
      body: '',
      payload: { question: content.question, options, multi: false },
    };
  }
  if ('items' in content) {
    const items = content.items.map(([text, index]) => ({
      id: randomUUID(),
      text,
      doneBy: index === undefined ? undefined : userIds[index],
    }));
    return { kind: 'checklist', body: content.checklistTitle, payload: { items } };
  }

  const rows = await context.db
    .select()
    .from(expenses)
    .where(and(eq(expenses.eventId, eventId), like(expenses.title, `${content.expenseTitle}%`)));
  const { id: expenseId, title, amountMinor, currency } = getFirstRow(rows);
  return buildContent(seed, message, {
    type: 'expenseAdded',
    expenseId,
    title,
    amountMinor,
    currency,
  });
}

async function seedLines(
  seed: EventSeed,
  chatId: string,
  lines: DemoLine[],
  unreadLineCount = 0,
): Promise<void> {
  const { eventId, userIds } = seed;
  const { db } = seed.context;
  for (const [ageMinutes, joinIndex, demoContent] of lines) {
    const id = randomUUID();
    const senderId = getFirstRow(userIds.slice(joinIndex));
    const sentAt = dayjs().subtract(ageMinutes, 'minute').toISOString();
    const { reactions, ...content } = await buildContent(seed, { id, senderId }, demoContent);
    const replies =
      typeof demoContent === 'object' && 'replies' in demoContent ? demoContent.replies : [];

    await insertMessages(db, chatId, [{ id, senderId, ...content }]);
    await db
      .update(messages)
      .set({ sentAt, reactions, replyCount: replies.length })
      .where(eq(messages.id, id));
    if (replies.length > 0) {
      await insertChat(db, { id, eventId, parentChatId: chatId });
      await seedLines(seed, id, replies);
    }
  }
  for (const userId of userIds) {
    await advanceReadMarker(db, { chatId, userId, sequence: lines.length - unreadLineCount });
  }
}

export async function seedChats(context: ServerContext): Promise<void> {
  const { db } = context;
  const createdAt = dayjs().subtract(120, 'day').toISOString();
  for (const { event, unreadLineCount, lines } of DEMO_CONVERSATIONS) {
    const userIds = await listActiveUserIds(db, event.id);
    await db.update(chats).set({ createdAt }).where(eq(chats.id, event.chatId));
    await seedLines({ context, eventId: event.id, userIds }, event.chatId, lines, unreadLineCount);
  }
}

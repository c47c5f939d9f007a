import { and, desc, eq, gt, isNull, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { chatMutes } from '../../db/tables/chat-mutes.ts';
import { chats, messages, readMarkers, type ChatRow } from '../../db/tables/chats.ts';
import { events, participants, type ParticipantRow } from '../../db/tables/events.ts';
import { users } from '../../db/tables/users.ts';
import type { Chat, Message } from './schemas.ts';

export interface ChatAccess {
  chat: Pick<ChatRow, 'id' | 'eventId' | 'parentChatId' | 'lastSequence' | 'revision'>;
  title: string;
  role: ParticipantRow['role'];
}

export type ChatSortKey = [lastActivityAt: string, chatId: string];

type ChatQuery = (db: Database, values: Record<string, unknown>) => Promise<Chat[]>;

const parentMessages = alias(messages, 'parent_messages');
const senders = alias(users, 'senders');
const subjects = alias(users, 'subjects');
const lastActivityAt = sql`coalesce(${messages.sentAt}, ${chats.createdAt})`.mapWith(
  chats.createdAt,
);
const isActiveParticipant = and(
  eq(participants.eventId, chats.eventId),
  eq(participants.userId, sql.placeholder('userId')),
  eq(participants.status, 'active'),
);

export async function insertChat(db: Database, chat: typeof chats.$inferInsert): Promise<void> {
  await db.insert(chats).values(chat).onConflictDoNothing();
}

const getAccessQuery = definePreparedQuery((db) =>
  db
    .select({
      chat: {
        id: chats.id,
        eventId: chats.eventId,
        parentChatId: chats.parentChatId,
        lastSequence: chats.lastSequence,
        revision: chats.revision,
      },
      title: events.title,
      role: participants.role,
    })
    .from(chats)
    .innerJoin(participants, isActiveParticipant)
    .innerJoin(events, eq(events.id, chats.eventId))
    .where(eq(chats.id, sql.placeholder('chatId')))
    .prepare('find_chat_access'),
);

/** Returns undefined unless `userId` is an active participant of the chat's event. */
export async function findChatAccess(
  db: Database,
  chatId: string,
  userId: string,
): Promise<ChatAccess | undefined> {
  const [access] = await getAccessQuery(db).execute({ chatId, userId });
  return access;
}

/** Prepares a query for the chats of `userId` that match `condition`, latest activity first. */
function defineChatQuery(name: string, condition: SQL | undefined): ChatQuery {
  const getQuery = definePreparedQuery((db) =>
    db
      .select({
        id: chats.id,
        eventId: chats.eventId,
        parentChatId: chats.parentChatId,
        title: events.title,
        eventType: events.type,
        eventEndAt: events.endAt,
        lastSequence: chats.lastSequence,
        revision: chats.revision,
        readSequence: sql<number>`coalesce(${readMarkers.readSequence}, 0)`,
        unreadCount: sql<number>`${chats.userMessageCount} - coalesce(${readMarkers.readCount}, 0)`,
        isMuted: sql<boolean>`${chatMutes.userId} is not null`,
        lastActivityAt,
        parentMessage: parentMessages,
        message: messages,
        senderName: sql<string>`${senders.displayName}`,
        subjectName: subjects.displayName,
      })
      .from(chats)
      .innerJoin(participants, isActiveParticipant)
      .innerJoin(events, eq(events.id, chats.eventId))
      .leftJoin(
        readMarkers,
        and(eq(readMarkers.chatId, chats.id), eq(readMarkers.userId, participants.userId)),
      )
      .leftJoin(
        messages,
        and(eq(messages.chatId, chats.id), eq(messages.sequence, chats.lastSequence)),
      )
      .leftJoin(
        chatMutes,
        and(eq(chatMutes.chatId, events.chatId), eq(chatMutes.userId, participants.userId)),
      )
      .leftJoin(
        parentMessages,
        and(eq(parentMessages.id, chats.id), eq(parentMessages.chatId, chats.parentChatId)),
      )
      .leftJoin(senders, eq(senders.id, messages.senderId))
      .leftJoin(subjects, eq(subjects.id, sql`(${messages.payload} ->> 'userId')::uuid`))
      .where(condition)
      .orderBy(desc(lastActivityAt), desc(chats.id))
      .limit(sql.placeholder('limit'))
      .prepare(name),
  );

  return async (db, values) => {
    const rows = await getQuery(db).execute(values);
    return rows.map(({ message, senderName, subjectName, ...chat }) => ({
      ...chat,
      parentMessage: chat.parentMessage as Message | null,
      preview: message && { message: message as Message, senderName, subjectName },
    }));
  };
}

const selectChatById = defineChatQuery('find_chat', eq(chats.id, sql.placeholder('chatId')));

const isListed = or(isNull(chats.parentChatId), gt(chats.lastSequence, 0));
const isBeforeCursor = sql`(${lastActivityAt}, ${chats.id}) < (${sql.placeholder('beforeAt')}, ${sql.placeholder('beforeId')})`;
const selectChatPage = defineChatQuery('list_chats', and(isListed, isBeforeCursor));

export async function findChat(
  db: Database,
  chatId: string,
  userId: string,
): Promise<Chat | undefined> {
  const [chat] = await selectChatById(db, { chatId, userId, limit: 1 });
  return chat;
}

export function findChats(
  db: Database,
  userId: string,
  limit: number,
  before?: ChatSortKey,
): Promise<Chat[]> {
  const [beforeAt, beforeId] = before ?? ['infinity', null];
  return selectChatPage(db, { userId, limit, beforeAt, beforeId });
}

const getUnmutedUsersQuery = definePreparedQuery((db) =>
  db
    .select({ userId: participants.userId })
    .from(participants)
    .leftJoin(
      chatMutes,
      and(
        eq(chatMutes.chatId, sql.placeholder('mainChatId')),
        eq(chatMutes.userId, participants.userId),
      ),
    )
    .where(
      and(
        eq(participants.eventId, sql.placeholder('eventId')),
        eq(participants.status, 'active'),
        isNull(chatMutes.userId),
      ),
    )
    .prepare('find_unmuted_users'),
);

export async function findUnmutedUserIds(
  db: Database,
  { id, eventId, parentChatId }: ChatAccess['chat'],
): Promise<string[]> {
  const rows = await getUnmutedUsersQuery(db).execute({ eventId, mainChatId: parentChatId ?? id });
  return rows.map((row) => row.userId);
}

import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { chats, messages, readMarkers, type ChatRow } from '../../db/tables/chats.ts';
import { events, participants, type ParticipantRow } from '../../db/tables/events.ts';
import { users } from '../../db/tables/users.ts';
import type { Chat, Message } from './schemas.ts';

export interface ChatAccess {
  chat: Pick<ChatRow, 'id' | 'eventId' | 'lastSequence' | 'revision'>;
  title: string;
  role: ParticipantRow['role'];
}

export type ChatSortKey = [lastActivityAt: string, chatId: string];

type ChatQuery = (db: Database, values: Record<string, unknown>) => Promise<Chat[]>;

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
  await db.insert(chats).values(chat);
}

const getAccessQuery = definePreparedQuery((db) =>
  db
    .select({
      chat: {
        id: chats.id,
        eventId: chats.eventId,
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
function defineChatQuery(name: string, condition: SQL): ChatQuery {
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
        lastActivityAt,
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
      preview: message && { message: message as Message, senderName, subjectName },
    }));
  };
}

const selectChatById = defineChatQuery('find_chat', eq(chats.id, sql.placeholder('chatId')));

const selectChatPage = defineChatQuery(
  'list_chats',
  sql`(${lastActivityAt}, ${chats.id}) < (${sql.placeholder('beforeAt')}, ${sql.placeholder('beforeId')})`,
);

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

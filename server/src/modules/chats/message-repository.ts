import { and, asc, desc, eq, gt, lt, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { definePreparedQuery, getFirstRow } from '../../db/queries.ts';
import {
  chats,
  messages,
  readMarkers,
  type ChatRow,
  type MessageRow,
} from '../../db/tables/chats.ts';
import type { Message } from './schemas.ts';

// A row is cast to `Message` because the column types cannot relate `payload` to `kind`.

export type NewMessage = Pick<MessageRow, 'id' | 'chatId' | 'senderId' | 'kind' | 'body'> &
  Partial<Pick<MessageRow, 'payload' | 'media' | 'state' | 'isPinned'>>;

export type MessageChanges = Partial<
  Omit<MessageRow, 'id' | 'chatId' | 'senderId' | 'sequence' | 'revision' | 'sentAt'>
>;

const getInsertQuery = definePreparedQuery((db) => {
  const chatId = sql.placeholder('chatId');
  const senderId = sql.placeholder('senderId');
  const countIncrement = sql.placeholder('countIncrement');

  const counters = db.$with('counters').as(
    db
      .update(chats)
      .set({
        lastSequence: sql`${chats.lastSequence} + 1`,
        revision: sql`${chats.revision} + 1`,
        userMessageCount: sql`${chats.userMessageCount} + ${countIncrement}`,
      })
      .where(eq(chats.id, chatId))
      .returning({ lastSequence: chats.lastSequence, revision: chats.revision }),
  );
  const senderMarker = db.$with('sender_marker').as(
    db
      .insert(readMarkers)
      .values({ chatId, userId: senderId, readCount: countIncrement })
      .onConflictDoUpdate({
        target: [readMarkers.chatId, readMarkers.userId],
        set: { readCount: sql`${readMarkers.readCount} + ${countIncrement}` },
      }),
  );

  return db
    .with(counters, senderMarker)
    .insert(messages)
    .values({
      id: sql.placeholder('id'),
      chatId,
      senderId,
      sequence: sql`(select last_sequence from counters)`,
      revision: sql`(select revision from counters)`,
      kind: sql.placeholder('kind'),
      body: sql.placeholder('body'),
      payload: sql`${sql.placeholder('payload')}`,
      media: sql`${sql.placeholder('media')}`,
      state: sql.placeholder('state'),
      isPinned: sql.placeholder('isPinned'),
      // Read after the row lock is acquired, so that `sentAt` never decreases along `sequence`.
      sentAt: sql`(select clock_timestamp() from counters)`,
    })
    .returning()
    .prepare('insert_message');
});

/**
 * Takes the chat's next sequence and revision. The chat's row stays locked until the commit, so
 * revisions become visible in order. A duplicate `id` fails the statement and uses up neither.
 */
export async function insertMessage(db: Database, message: NewMessage): Promise<Message> {
  const { payload = null, media = null, state = 'sent', isPinned = false } = message;
  const countIncrement = message.kind !== 'system' && state === 'sent' ? 1 : 0;
  const values = { ...message, payload, media, state, isPinned, countIncrement };
  const rows = await getInsertQuery(db).execute(values);
  return getFirstRow(rows) as Message;
}

/** Serialises the changes to a chat's messages until the end of the transaction. */
export async function lockChat(db: Database, chatId: string): Promise<void> {
  await db.select({ id: chats.id }).from(chats).where(eq(chats.id, chatId)).for('no key update');
}

/** Applies `changes` and gives the message the chat's next revision. */
export async function updateMessage(
  db: Database,
  message: Message,
  changes: MessageChanges,
): Promise<Message> {
  const counters = db.$with('counters').as(
    db
      .update(chats)
      .set({ revision: sql`${chats.revision} + 1` })
      .where(eq(chats.id, message.chatId))
      .returning({ revision: chats.revision }),
  );
  const rows = await db
    .with(counters)
    .update(messages)
    .set({ ...changes, revision: sql`(select revision from counters)` })
    .where(eq(messages.id, message.id))
    .returning();
  return getFirstRow(rows) as Message;
}

const getMessageQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(messages)
    .where(eq(messages.id, sql.placeholder('messageId')))
    .prepare('find_message'),
);

export async function findMessage(db: Database, messageId: string): Promise<Message | undefined> {
  const [row] = await getMessageQuery(db).execute({ messageId });
  return row as Message | undefined;
}

const isInChat = eq(messages.chatId, sql.placeholder('chatId'));

const getHistoryQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(messages)
    .where(and(isInChat, lt(messages.sequence, sql.placeholder('beforeSequence'))))
    .orderBy(desc(messages.sequence))
    .limit(sql.placeholder('limit'))
    .prepare('find_messages_before_sequence'),
);

export async function findMessagesBeforeSequence(
  db: Database,
  chatId: string,
  beforeSequence: number,
  limit: number,
): Promise<Message[]> {
  return (await getHistoryQuery(db).execute({ chatId, beforeSequence, limit })) as Message[];
}

const getChangesQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(messages)
    .where(and(isInChat, gt(messages.revision, sql.placeholder('afterRevision'))))
    .orderBy(asc(messages.revision))
    .limit(sql.placeholder('limit'))
    .prepare('find_messages_after_revision'),
);

export async function findMessagesAfterRevision(
  db: Database,
  chatId: string,
  afterRevision: number,
  limit: number,
): Promise<Message[]> {
  return (await getChangesQuery(db).execute({ chatId, afterRevision, limit })) as Message[];
}

export async function findPinnedMessages(
  db: Database,
  chatId: string,
  beforeSequence: number,
  limit: number,
): Promise<Message[]> {
  const rows = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.chatId, chatId),
        sql`${messages.isPinned}`,
        lt(messages.sequence, beforeSequence),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(limit);
  return rows as Message[];
}

export async function findMessageChat(
  db: Database,
  messageId: string,
): Promise<{ chat: ChatRow; kind: MessageRow['kind'] } | undefined> {
  const [row] = await db
    .select({ chat: chats, kind: messages.kind })
    .from(messages)
    .innerJoin(chats, eq(chats.id, messages.chatId))
    .where(eq(messages.id, messageId));
  return row;
}

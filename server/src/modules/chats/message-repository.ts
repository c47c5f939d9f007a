import { and, asc, desc, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';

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

export type NewMessage = Pick<MessageRow, 'id' | 'senderId' | 'kind' | 'body'> &
  Partial<Pick<MessageRow, 'payload' | 'media' | 'state' | 'isPinned'>>;

export type MessageChanges = Partial<
  Omit<MessageRow, 'id' | 'chatId' | 'senderId' | 'sequence' | 'revision' | 'sentAt'>
>;

const getInsertQuery = definePreparedQuery((db) => {
  const chatId = sql.placeholder('chatId');
  const messageCount = sql.placeholder('messageCount');

  const newMessages = db.$with('new_messages', {}).as(sql`
    select *, (kind <> 'system' and state = 'sent')::int as count_increment
    from json_to_recordset(${sql.placeholder('rowsJson')}) as message(
      ordinal int, id uuid, "senderId" uuid, kind message_kind, body text,
      payload jsonb, media jsonb, state message_state, "isPinned" boolean
    )`);
  // The clock is read after the row lock is acquired, so `sentAt` never decreases along `sequence`.
  const counters = db.$with('counters', {}).as(sql`
    update ${chats}
    set last_sequence = last_sequence + ${messageCount},
      revision = revision + ${messageCount},
      user_message_count = user_message_count + (select sum(count_increment) from new_messages)
    where id = ${chatId}
    returning last_sequence - ${messageCount} as previous_sequence,
      revision - ${messageCount} as previous_revision,
      clock_timestamp() as sent_at`);
  const senderMarkers = db.$with('sender_markers', {}).as(sql`
    insert into ${readMarkers} (chat_id, user_id, read_count)
    select ${chatId}::uuid, "senderId", sum(count_increment) from new_messages group by "senderId"
    on conflict (chat_id, user_id)
    do update set read_count = ${readMarkers.readCount} + excluded.read_count`);
  const insertedMessages = db.$with('inserted_messages', getTableColumns(messages)).as(sql`
    insert into ${messages} (
      id, chat_id, sender_id, kind, body, payload, media, state, is_pinned,
      sequence, revision, sent_at
    )
    select id, ${chatId}::uuid, "senderId", kind, body, payload, media, state, "isPinned",
      previous_sequence + ordinal, previous_revision + ordinal, sent_at
    from new_messages, counters
    returning *`);

  return db
    .with(newMessages, counters, senderMarkers, insertedMessages)
    .select()
    .from(insertedMessages)
    .orderBy(insertedMessages.sequence)
    .prepare('insert_messages');
});

/**
 * Gives `newMessages` the chat's next sequences and revisions, in order. The chat's row stays locked
 * until the commit, so revisions become visible in order. A duplicate `id` fails the statement and
 * uses up neither.
 */
export async function insertMessages(
  db: Database,
  chatId: string,
  newMessages: NewMessage[],
): Promise<Message[]> {
  const rows = newMessages.map((message, index) => ({
    ordinal: index + 1,
    ...message,
    state: message.state ?? 'sent',
    isPinned: message.isPinned ?? false,
  }));
  const values = { chatId, messageCount: rows.length, rowsJson: JSON.stringify(rows) };
  return (await getInsertQuery(db).execute(values)) as Message[];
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

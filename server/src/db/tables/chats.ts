import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { instant, NOW } from '../columns.ts';
import { events } from './events.ts';
import type { MediaMetadata } from './media.ts';
import { users } from './users.ts';

export const messageKind = pgEnum('message_kind', [
  'text',
  'media',
  'poll',
  'checklist',
  'location',
  'system',
]);
export const messageState = pgEnum('message_state', ['sending', 'sent', 'failed', 'cancelled']);

export const chats = pgTable(
  'chats',
  {
    /** A side chat has the id of the message that it replies to. */
    id: uuid().primaryKey(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    parentChatId: uuid().references((): AnyPgColumn => chats.id, { onDelete: 'cascade' }),
    /** Incremented by each insert. Messages are never removed, so sequences have no gaps. */
    lastSequence: integer().notNull().default(0),
    /** Incremented by each insert or change of a message. */
    revision: integer().notNull().default(0),
    /** The number of messages other than system messages and cancelled uploads. */
    userMessageCount: integer().notNull().default(0),
    createdAt: instant().notNull().default(NOW),
  },
  (table) => [index().on(table.eventId), index().on(table.parentChatId)],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    chatId: uuid()
      .notNull()
      .references(() => chats.id, { onDelete: 'cascade' }),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    sequence: integer().notNull(),
    revision: integer().notNull(),
    kind: messageKind().notNull(),
    body: text().notNull(),
    /** Its shape depends on `kind`. */
    payload: jsonb(),
    media: jsonb().$type<MediaMetadata & { key: string }>(),
    reactions: jsonb().notNull().default([]),
    /** The number of messages in this message's side chat. */
    replyCount: integer().notNull().default(0),
    state: messageState().notNull().default('sent'),
    isPinned: boolean().notNull().default(false),
    sentAt: instant().notNull().default(NOW),
    editedAt: instant(),
    deletedAt: instant(),
  },
  (table) => [
    uniqueIndex().on(table.chatId, table.sequence),
    uniqueIndex().on(table.chatId, table.revision),
    index().on(table.senderId),
    index('messages_album_index')
      .on(table.chatId, table.sentAt)
      .where(sql`media is not null`),
    index('messages_pinned_index')
      .on(table.chatId, table.sequence)
      .where(sql`is_pinned`),
  ],
);

export const readMarkers = pgTable(
  'read_markers',
  {
    chatId: uuid()
      .notNull()
      .references(() => chats.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    readSequence: integer().notNull().default(0),
    /**
     * The user's own messages, plus other people's messages up to `readSequence`. The unread count
     * is `chats.userMessageCount - readCount`, which needs no scan of `messages`.
     */
    readCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.chatId, table.userId] }), index().on(table.userId)],
);

export type ChatRow = typeof chats.$inferSelect;
export type MessageRow = typeof messages.$inferSelect;

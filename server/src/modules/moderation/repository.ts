import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import { chats, messages, type MessageRow } from '../../db/tables/chats.ts';
import { events, participants } from '../../db/tables/events.ts';
import { reports } from '../../db/tables/moderation.ts';
import { users } from '../../db/tables/users.ts';
import type { Report, ReportCursor, Resolution } from './schemas.ts';

export async function findReadableMessage(
  db: Database,
  messageId: string,
  userId: string,
): Promise<MessageRow | undefined> {
  const [row] = await db
    .select(getTableColumns(messages))
    .from(messages)
    .innerJoin(chats, eq(chats.id, messages.chatId))
    .innerJoin(participants, eq(participants.eventId, chats.eventId))
    .where(
      and(
        eq(messages.id, messageId),
        eq(participants.userId, userId),
        eq(participants.status, 'active'),
      ),
    );
  return row;
}

/** Does nothing if the reporter already has an open report of the message. */
export async function insertReport(db: Database, row: typeof reports.$inferInsert): Promise<void> {
  await db.insert(reports).values(row).onConflictDoNothing();
}

export async function findReportedMessageId(
  db: Database,
  reportId: string,
): Promise<string | undefined> {
  const [row] = await db
    .select({ messageId: reports.messageId })
    .from(reports)
    .where(eq(reports.id, reportId));
  return row?.messageId;
}

export function selectOpenReports(
  db: Database,
  limit: number,
  cursor?: ReportCursor,
): Promise<Report[]> {
  const senders = alias(users, 'senders');
  return db
    .select({
      id: reports.id,
      reason: reports.reason,
      reporterName: users.displayName,
      senderName: senders.displayName,
      eventTitle: events.title,
      messageText: reports.messageText,
      media: messages.media,
      createdAt: reports.createdAt,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reporterId))
    .innerJoin(messages, eq(messages.id, reports.messageId))
    .innerJoin(senders, eq(senders.id, messages.senderId))
    .innerJoin(chats, eq(chats.id, messages.chatId))
    .innerJoin(events, eq(events.id, chats.eventId))
    .where(
      and(
        eq(reports.status, 'open'),
        cursor && sql`(${reports.createdAt}, ${reports.id}) > (${cursor.createdAt}, ${cursor.id})`,
      ),
    )
    .orderBy(reports.createdAt, reports.id)
    .limit(limit);
}

/** Returns the ids of the reports that were open. */
export async function closeMessageReports(
  db: Database,
  messageId: string,
  resolverId: string,
  { status }: Resolution,
): Promise<string[]> {
  const rows = await db
    .update(reports)
    .set({ status, resolverId, messageText: '' })
    .where(and(eq(reports.messageId, messageId), eq(reports.status, 'open')))
    .returning({ id: reports.id });
  return rows.map((row) => row.id);
}

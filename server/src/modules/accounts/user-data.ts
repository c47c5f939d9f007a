import { and, eq, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { socialIdentities } from '../../db/tables/auth.ts';
import { callMembers } from '../../db/tables/calls.ts';
import { chatMutes } from '../../db/tables/chat-mutes.ts';
import { chats, messages, readMarkers } from '../../db/tables/chats.ts';
import { events, participants } from '../../db/tables/events.ts';
import { expenses, ledgerTotals, settlements } from '../../db/tables/expenses.ts';
import { groupMembers, groups } from '../../db/tables/groups.ts';
import { guests } from '../../db/tables/guests.ts';
import { invites } from '../../db/tables/invites.ts';
import { locationPings, memberLocations, trailChunks } from '../../db/tables/locations.ts';
import { media } from '../../db/tables/media.ts';
import { reports } from '../../db/tables/moderation.ts';
import { pushTokens } from '../../db/tables/notifications.ts';
import { sosAlerts, sosResponses } from '../../db/tables/sos.ts';
import { blocks, sessions } from '../../db/tables/users.ts';
import { verificationRequests } from '../../db/tables/verification.ts';

/** How the export and the deletion treat the rows whose `column` holds a user's id. */
export interface UserDataRule {
  column: PgColumn;
  /** The rows are deleted with the account. Other rows stay and refer to the anonymous user. */
  isErased?: boolean;
  /** The key of the rows in the export. Without it, the rows are not exported by this rule. */
  exportName?: string;
  /** Secrets, and other people's data. */
  omittedColumns?: PgColumn[];
  /** Limits the search to the user's events, in a large table without an index on `column`. */
  eventIdColumn?: PgColumn;
  /** Replaces the condition `column = userId`. */
  getCondition?(userId: string): SQL | undefined;
}

function matchActiveEvent(eventIdColumn: PgColumn, userId: string): SQL {
  return sql`${eventIdColumn} in (select event_id from ${participants} where user_id = ${userId} and status = 'active')`;
}

function matchOwnExpense(userId: string): SQL | undefined {
  const hasShare = sql`${expenses.splits} @> ${JSON.stringify([{ userId }])}::jsonb`;
  return and(
    matchActiveEvent(expenses.eventId, userId),
    or(eq(expenses.authorId, userId), eq(expenses.payerId, userId), hasShare),
  );
}

/** A poll, checklist or system message can show what others did after its sender's removal. */
function matchOwnMessage(userId: string): SQL | undefined {
  const isInActiveEvent = sql`${messages.chatId} in (select id from ${chats} where ${matchActiveEvent(chats.eventId, userId)})`;
  return and(
    eq(messages.senderId, userId),
    or(notInArray(messages.kind, ['poll', 'checklist', 'system']), isInActiveEvent),
  );
}

/** Has a rule for every column that refers to a user. A test compares it with the database. */
export const USER_DATA_RULES: UserDataRule[] = [
  {
    column: sessions.userId,
    isErased: true,
    exportName: 'sessions',
    omittedColumns: [sessions.tokenHash],
  },
  { column: pushTokens.userId, isErased: true },
  {
    column: socialIdentities.userId,
    isErased: true,
    exportName: 'socialIdentities',
    omittedColumns: [socialIdentities.refreshToken],
  },
  { column: blocks.blockerId, isErased: true, exportName: 'blocks' },
  { column: blocks.blockedId },
  {
    column: verificationRequests.userId,
    isErased: true,
    exportName: 'verificationRequests',
    omittedColumns: [verificationRequests.deciderId],
  },
  { column: verificationRequests.deciderId },
  { column: groups.ownerId, isErased: true, exportName: 'groups' },
  { column: groupMembers.userId, isErased: true, exportName: 'groupMemberships' },
  {
    column: events.ownerId,
    exportName: 'events',
    getCondition: (userId) => matchActiveEvent(events.id, userId),
  },
  { column: participants.userId, exportName: 'participations' },
  { column: invites.authorId, exportName: 'invites', omittedColumns: [invites.token] },
  {
    column: messages.senderId,
    exportName: 'messages',
    omittedColumns: [messages.reactions],
    getCondition: matchOwnMessage,
  },
  { column: readMarkers.userId, isErased: true, exportName: 'readMarkers' },
  { column: chatMutes.userId, isErased: true, exportName: 'mutedChats' },
  {
    column: reports.reporterId,
    exportName: 'reports',
    omittedColumns: [reports.messageText, reports.mediaKey, reports.resolverId],
  },
  { column: reports.resolverId },
  { column: media.ownerId, exportName: 'media', omittedColumns: [media.objectKey, media.metadata] },
  {
    column: expenses.authorId,
    exportName: 'expenses',
    eventIdColumn: expenses.eventId,
    getCondition: matchOwnExpense,
  },
  { column: expenses.payerId },
  { column: ledgerTotals.userId, exportName: 'balances' },
  { column: settlements.fromId, exportName: 'settlementsSent', eventIdColumn: settlements.eventId },
  {
    column: settlements.toId,
    exportName: 'settlementsReceived',
    eventIdColumn: settlements.eventId,
  },
  { column: settlements.authorId },
  { column: guests.userId },
  { column: guests.claimedById },
  {
    column: locationPings.userId,
    isErased: true,
    exportName: 'locationPings',
    eventIdColumn: locationPings.eventId,
  },
  { column: trailChunks.userId, isErased: true, eventIdColumn: trailChunks.eventId },
  { column: memberLocations.userId, isErased: true, exportName: 'locationSharing' },
  { column: sosAlerts.userId, exportName: 'sosAlerts' },
  { column: sosResponses.userId, isErased: true, exportName: 'sosResponses' },
  { column: callMembers.userId },
];

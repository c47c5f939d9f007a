import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../../../db/connection.ts';
import { participants } from '../../../db/tables/events.ts';
import { blocks, users } from '../../../db/tables/users.ts';

interface Block {
  blockerId: string;
  blockedId: string;
}

interface BlockedUserRow {
  userId: string;
  displayName: string;
  avatarKey: string | null;
}

export function selectBlockedUsers(db: Database, blockerId: string): Promise<BlockedUserRow[]> {
  return db
    .select({ userId: users.id, displayName: users.displayName, avatarKey: users.avatarKey })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(users.displayName, users.id);
}

export async function countBlocks(db: Database, blockerId: string): Promise<number> {
  return db.$count(blocks, eq(blocks.blockerId, blockerId));
}

/** Removed participants count, because their messages remain in the chat. */
export async function hasCommonEvent(
  db: Database,
  { blockerId, blockedId }: Block,
): Promise<boolean> {
  const others = alias(participants, 'others');
  const rows = await db
    .select({ eventId: participants.eventId })
    .from(participants)
    .innerJoin(others, eq(others.eventId, participants.eventId))
    .where(and(eq(participants.userId, blockerId), eq(others.userId, blockedId)))
    .limit(1);
  return rows.length > 0;
}

export async function insertBlock(db: Database, block: Block): Promise<void> {
  await db.insert(blocks).values(block).onConflictDoNothing();
}

export async function deleteBlock(db: Database, { blockerId, blockedId }: Block): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

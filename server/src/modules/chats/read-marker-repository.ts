import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { chats, messages, readMarkers } from '../../db/tables/chats.ts';

interface ReadMarker {
  chatId: string;
  userId: string;
  sequence: number;
}

const chatId = sql.placeholder('chatId');
const userId = sql.placeholder('userId');

const getAdvanceQuery = definePreparedQuery((db) =>
  db
    .insert(readMarkers)
    .values({ chatId, userId, readSequence: sql.placeholder('sequence'), readCount: 0 })
    .onConflictDoUpdate({
      target: [readMarkers.chatId, readMarkers.userId],
      set: { readSequence: sql`greatest(${readMarkers.readSequence}, excluded.read_sequence)` },
    })
    .prepare('advance_read_marker'),
);

const userMessageCount = sql`(
  select ${chats.userMessageCount} from ${chats} where ${chats.id} = ${chatId}
)`;

const unreadCount = sql`(
  select count(*) from ${messages}
  where ${messages.chatId} = ${chatId}
    and ${messages.sequence} > ${readMarkers.readSequence}
    and ${messages.senderId} <> ${userId}
    and ${messages.kind} <> 'system'
    and ${messages.state} = 'sent'
)`;

const getRecountQuery = definePreparedQuery((db) =>
  db
    .update(readMarkers)
    .set({ readCount: sql`${userMessageCount} - ${unreadCount}` })
    .where(and(eq(readMarkers.chatId, chatId), eq(readMarkers.userId, userId)))
    .prepare('recount_read_messages'),
);

/**
 * Never moves the marker back. `sequence` must not exceed the chat's `lastSequence`. Call it in a
 * transaction: the first statement locks the marker, so that a concurrent post by the user, which
 * increments `readCount`, commits either before the recount's snapshot or after the recount.
 */
export async function advanceReadMarker(db: Database, marker: ReadMarker): Promise<void> {
  await getAdvanceQuery(db).execute({ ...marker });
  await getRecountQuery(db).execute({ ...marker });
}

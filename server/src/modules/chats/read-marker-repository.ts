import { and, eq, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { messages, readMarkers } from '../../db/tables/chats.ts';

interface ReadMarker {
  chatId: string;
  userId: string;
  sequence: number;
}

/** Counts the user messages of other people from `afterSequence` to the new marker. */
function countReadMessages(afterSequence: SQLWrapper): SQL {
  return sql`(
    select count(*) from ${messages}
    where ${messages.chatId} = ${sql.placeholder('chatId')}
      and ${messages.sequence} > ${afterSequence}
      and ${messages.sequence} <= ${sql.placeholder('sequence')}
      and ${messages.senderId} <> ${sql.placeholder('userId')}
      and ${messages.kind} <> 'system'
  )`;
}

const getInsertQuery = definePreparedQuery((db) =>
  db
    .insert(readMarkers)
    .values({ chatId: sql.placeholder('chatId'), userId: sql.placeholder('userId'), readCount: 0 })
    .onConflictDoNothing()
    .prepare('insert_read_marker'),
);

const getAdvanceQuery = definePreparedQuery((db) =>
  db
    .update(readMarkers)
    .set({
      readSequence: sql`${sql.placeholder('sequence')}`,
      // An increment, so that it commutes with the increment of a concurrent post by the user.
      readCount: sql`${readMarkers.readCount} + ${countReadMessages(readMarkers.readSequence)}`,
    })
    .where(
      and(
        eq(readMarkers.chatId, sql.placeholder('chatId')),
        eq(readMarkers.userId, sql.placeholder('userId')),
        lt(readMarkers.readSequence, sql.placeholder('sequence')),
      ),
    )
    .prepare('advance_read_marker'),
);

/** Never moves the marker back. `sequence` must not exceed the chat's `lastSequence`. */
export async function advanceReadMarker(
  db: Database,
  { chatId, userId, sequence }: ReadMarker,
): Promise<void> {
  await getInsertQuery(db).execute({ chatId, userId });
  await getAdvanceQuery(db).execute({ chatId, userId, sequence });
}

import { and, eq, ne, sql } from 'drizzle-orm';

import type { PushDevice } from '../../adapters/push-gateway.ts';
import type { Database } from '../../db/connection.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { pushTokens } from '../../db/tables/notifications.ts';

/** Takes the token from any other session that has it, and drops the session's old token. */
export async function saveToken(db: Database, row: typeof pushTokens.$inferInsert): Promise<void> {
  const { sessionId, token } = row;
  await db
    .delete(pushTokens)
    .where(and(eq(pushTokens.sessionId, sessionId), ne(pushTokens.token, token)));
  await db
    .insert(pushTokens)
    .values(row)
    .onConflictDoUpdate({ target: pushTokens.token, set: row });
}

export async function deleteSessionToken(db: Database, sessionId: string): Promise<void> {
  await db.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
}

const getDevicesQuery = definePreparedQuery((db) =>
  db
    .select({ token: pushTokens.token, platform: pushTokens.platform })
    .from(pushTokens)
    .where(sql`${pushTokens.userId} = any(${sql.placeholder('userIds')})`)
    .prepare('list_push_devices'),
);

export function listDevices(db: Database, userIds: string[]): Promise<PushDevice[]> {
  return getDevicesQuery(db).execute({ userIds });
}

import { and, eq, ne, sql } from 'drizzle-orm';

import type { PushDevice } from '../../adapters/push-gateway.ts';
import type { Database } from '../../db/connection.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { pushTokens } from '../../db/tables/notifications.ts';
import { sessions } from '../../db/tables/users.ts';

/** Moves the token to `sessionId` if another session has it, and drops the session's old token. */
export async function saveSessionToken(
  db: Database,
  sessionId: string,
  { token, platform }: PushDevice,
): Promise<void> {
  await db
    .delete(pushTokens)
    .where(and(eq(pushTokens.sessionId, sessionId), ne(pushTokens.token, token)));
  await db
    .insert(pushTokens)
    .values({ token, platform, sessionId })
    .onConflictDoUpdate({ target: pushTokens.token, set: { platform, sessionId } });
}

export async function deleteSessionToken(db: Database, sessionId: string): Promise<void> {
  await db.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
}

const getDevicesQuery = definePreparedQuery((db) =>
  db
    .select({ token: pushTokens.token, platform: pushTokens.platform })
    .from(pushTokens)
    .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
    .where(sql`${sessions.userId} = any(${sql.placeholder('userIds')})`)
    .prepare('list_push_devices'),
);

export function listDevices(db: Database, userIds: string[]): Promise<PushDevice[]> {
  return getDevicesQuery(db).execute({ userIds });
}

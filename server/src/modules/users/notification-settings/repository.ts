import { and, eq, notExists, sql } from 'drizzle-orm';

import type { Database } from '../../../db/connection.ts';
import { definePreparedQuery } from '../../../db/queries.ts';
import { blocks, users } from '../../../db/tables/users.ts';
import type { NotificationSettings, PushCategory } from './schemas.ts';

export interface PushOrigin {
  category?: PushCategory;
  senderId?: string;
}

export async function mergeSettings(
  db: Database,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<void> {
  await db
    .update(users)
    .set({
      notificationSettings: sql`${users.notificationSettings} || ${JSON.stringify(changes)}::jsonb`,
    })
    .where(eq(users.id, userId));
}

const getRecipientsQuery = definePreparedQuery((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        sql`${users.id} = any(${sql.placeholder('userIds')})`,
        sql`(${users.notificationSettings} ->> ${sql.placeholder('category')}::text) is distinct from 'false'`,
        notExists(
          db
            .select()
            .from(blocks)
            .where(
              and(
                eq(blocks.blockerId, users.id),
                eq(blocks.blockedId, sql.placeholder('senderId')),
              ),
            ),
        ),
      ),
    )
    .prepare('select_push_recipients'),
);

export async function selectRecipientIds(
  db: Database,
  userIds: string[],
  { category, senderId }: PushOrigin,
): Promise<Set<string>> {
  const rows = await getRecipientsQuery(db).execute({
    userIds,
    category: category ?? null,
    senderId: senderId ?? null,
  });
  return new Set(rows.map((row) => row.id));
}

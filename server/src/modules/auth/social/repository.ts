import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Grant } from '../../../adapters/apple-grant-client.ts';
import { NOW } from '../../../db/columns.ts';
import type { Database } from '../../../db/connection.ts';
import { signInNonces, socialIdentities } from '../../../db/tables/auth.ts';
import type { SocialProvider } from '../schemas.ts';

export async function insertNonce(
  db: Database,
  nonceHash: string,
  expiresAt: string,
): Promise<void> {
  await db.insert(signInNonces).values({ nonceHash, expiresAt });
}

/** Returns whether an unexpired nonce was deleted. */
export async function deleteNonce(db: Database, nonceHash: string): Promise<boolean> {
  const { rowCount } = await db
    .delete(signInNonces)
    .where(and(eq(signInNonces.nonceHash, nonceHash), gt(signInNonces.expiresAt, NOW)));
  return rowCount === 1;
}

export async function deleteExpiredNonces(db: Database): Promise<void> {
  await db.delete(signInNonces).where(lt(signInNonces.expiresAt, NOW));
}

/** Returns the id of the identity's user. The lock is advisory, since the row may not exist yet. */
export async function lockIdentity(
  db: Database,
  provider: SocialProvider,
  subject: string,
): Promise<string | undefined> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`);
  const [row] = await db
    .select({ userId: socialIdentities.userId })
    .from(socialIdentities)
    .where(and(eq(socialIdentities.provider, provider), eq(socialIdentities.subject, subject)));
  return row?.userId;
}

export async function insertIdentity(
  db: Database,
  row: typeof socialIdentities.$inferInsert,
): Promise<void> {
  await db.insert(socialIdentities).values(row).onConflictDoNothing();
}

export async function listLinkedProviders(db: Database, userId: string): Promise<SocialProvider[]> {
  const rows = await db
    .selectDistinct({ provider: socialIdentities.provider })
    .from(socialIdentities)
    .where(eq(socialIdentities.userId, userId))
    .orderBy(socialIdentities.provider);
  return rows.map((row) => row.provider);
}

/** Returns whether the identity exists. */
export async function saveRefreshToken(
  db: Database,
  provider: SocialProvider,
  { subject, refreshToken }: Grant,
): Promise<boolean> {
  const { rowCount } = await db
    .update(socialIdentities)
    .set({ refreshToken })
    .where(and(eq(socialIdentities.provider, provider), eq(socialIdentities.subject, subject)));
  return rowCount === 1;
}

/** Without `provider`, it deletes the user's identities of every provider. */
export function deleteIdentities(
  db: Database,
  userId: string,
  provider?: SocialProvider,
): Promise<(typeof socialIdentities.$inferSelect)[]> {
  return db
    .delete(socialIdentities)
    .where(
      and(eq(socialIdentities.userId, userId), provider && eq(socialIdentities.provider, provider)),
    )
    .returning();
}

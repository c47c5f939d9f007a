import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { emitEventUpdate } from '../access/index.ts';
import { getAvatarUrl } from './avatar-url.ts';
import {
  getUserRow,
  listActiveEventIds,
  lockUserRow,
  updateUserRow,
  type UserRow,
} from './repository.ts';
import type { ProfileInput, User } from './schemas.ts';

export function convertToUser(row: UserRow): User {
  return {
    ...row,
    avatarUrl: getAvatarUrl(row.avatarKey),
    profileComplete: row.displayName !== '',
  };
}

/** The two columns change together, so that the coordinates never belong to an earlier city. */
function getHomeChanges({ homeCity, homePlace }: ProfileInput): Partial<UserRow> {
  if (homeCity === undefined && homePlace === undefined) return {};
  if (homePlace) return { homeCity: homePlace.label, homePlace };
  return { homeCity: homeCity || null, homePlace: null };
}

export async function getUser(context: ServerContext, userId: string): Promise<User> {
  return convertToUser(await getUserRow(context.db, userId));
}

/** Tells the user's events to refetch their participants, who carry the name and the avatar. */
async function emitProfileUpdate(context: ServerContext, userId: string): Promise<void> {
  for (const eventId of await listActiveEventIds(context.db, userId)) {
    emitEventUpdate(context, eventId, 'participants');
  }
}

export async function updateProfile(
  context: ServerContext,
  userId: string,
  input: ProfileInput,
): Promise<User> {
  const changes = { displayName: input.displayName, ...getHomeChanges(input) };
  const row = await updateUserRow(context.db, userId, changes);
  await emitProfileUpdate(context, userId);
  return convertToUser(row);
}

/** The media module owns the files, and deletes the one of `previousAvatarKey`. */
export function replaceAvatarKey(
  context: ServerContext,
  userId: string,
  avatarKey: string | null,
): Promise<{ user: User; previousAvatarKey: string | null }> {
  return runTransaction(context, async (context) => {
    const previousRow = await lockUserRow(context.db, userId);
    const row = await updateUserRow(context.db, userId, { avatarKey });
    await emitProfileUpdate(context, userId);
    return { user: convertToUser(row), previousAvatarKey: previousRow.avatarKey };
  });
}

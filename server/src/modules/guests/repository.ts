import { and, eq } from 'drizzle-orm';

import { NOW } from '../../db/columns.ts';
import type { Database } from '../../db/connection.ts';
import { events, participants, type ParticipantRow } from '../../db/tables/events.ts';
import { guests, type GuestRow } from '../../db/tables/guests.ts';
import { users } from '../../db/tables/users.ts';
import { participantBalancesColumn } from '../expenses/index.ts';
import type { ClaimPreview, GuestInput } from './schemas.ts';

/** Returns false if the id is already in use. */
export async function insertGuest(
  db: Database,
  { id, displayName, ...guest }: GuestInput & Pick<GuestRow, 'eventId' | 'claimToken'>,
): Promise<boolean> {
  const { rowCount } = await db
    .insert(users)
    .values({ id, displayName, isPlaceholder: true })
    .onConflictDoNothing();
  if (rowCount === 0) return false;
  await db.insert(guests).values({ userId: id, ...guest });
  return true;
}

export async function findGuest(
  db: Database,
  eventId: string,
  userId: string,
): Promise<GuestRow | undefined> {
  const [row] = await db
    .select()
    .from(guests)
    .where(and(eq(guests.eventId, eventId), eq(guests.userId, userId)));
  return row;
}

export async function findGuestByToken(db: Database, token: string): Promise<GuestRow | undefined> {
  const [row] = await db.select().from(guests).where(eq(guests.claimToken, token));
  return row;
}

/** Returns undefined once the guest is claimed. */
export async function findClaimPreview(
  db: Database,
  guest: GuestRow,
): Promise<ClaimPreview | undefined> {
  const [row] = await db
    .select({
      eventId: events.id,
      eventTitle: events.title,
      eventType: events.type,
      guestName: users.displayName,
      balances: participantBalancesColumn,
    })
    .from(participants)
    .innerJoin(events, eq(events.id, participants.eventId))
    .innerJoin(users, eq(users.id, participants.userId))
    .where(and(eq(participants.eventId, guest.eventId), eq(participants.userId, guest.userId)));
  return row;
}

export async function saveParticipant(db: Database, participant: ParticipantRow): Promise<void> {
  const { eventId, userId, ...changes } = participant;
  await db
    .insert(participants)
    .values(participant)
    .onConflictDoUpdate({ target: [participants.eventId, participants.userId], set: changes });
}

/** Removes the placeholder from the event. Its user row remains, because old rows can name it. */
export async function markGuestClaimed(
  db: Database,
  { eventId, userId }: GuestRow,
  claimedById: string,
): Promise<void> {
  await db.update(guests).set({ claimedById }).where(eq(guests.userId, userId));
  await db.update(users).set({ displayName: '', deletedAt: NOW }).where(eq(users.id, userId));
  await db
    .delete(participants)
    .where(and(eq(participants.eventId, eventId), eq(participants.userId, userId)));
}

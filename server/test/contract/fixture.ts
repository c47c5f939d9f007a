import {
  createBenchEvent,
  createBenchUser,
  type BenchEvent,
  type BenchUser,
} from '../../bench/support/bench-client.ts';
import type { BenchServer } from '../../bench/support/bench-server.ts';
import { seedMembers } from '../../bench/support/seed-data.ts';

export type FixtureServer = Pick<BenchServer, 'url' | 'db' | 'getLastCode'>;

/** The signed-in callers of the access table. Staff do not take part in the event. */
export type CallerName =
  | 'incompleteProfile'
  | 'nonParticipant'
  | 'removedMember'
  | 'member'
  | 'coOrganiser'
  | 'organiser'
  | 'staff';

/** A paid event in progress, with one user for each kind of caller. */
export interface Fixture extends Record<CallerName, BenchUser> {
  server: FixtureServer;
  event: BenchEvent;
  /** A member who is never the caller, and so owns what belongs to someone else. */
  otherMember: BenchUser;
  /** The active participants who can have a balance, starting with the organiser. */
  ledgerMembers: BenchUser[];
}

export const PAID_FIELDS = { isPaid: true, priceMinor: 5000 };

export async function createFixture(server: FixtureServer): Promise<Fixture> {
  const [
    organiser,
    coOrganiser,
    member,
    otherMember,
    removedMember,
    nonParticipant,
    incompleteProfile,
    staff,
  ] = await Promise.all([
    createBenchUser(server, { verification: 'verified' }),
    createBenchUser(server),
    createBenchUser(server),
    createBenchUser(server, { verification: 'verified' }),
    createBenchUser(server),
    createBenchUser(server),
    createBenchUser(server, { displayName: '' }),
    createBenchUser(server, { isStaff: true }),
  ]);
  const event = await createBenchEvent(organiser, [], PAID_FIELDS);
  await seedMembers(server.db, event.id, [coOrganiser, member, otherMember, removedMember]);
  const path = `/events/${event.id}/participants`;
  await organiser.sendRequest('PUT', `${path}/${coOrganiser.id}/role`, { role: 'coOrganiser' });
  await organiser.sendRequest('DELETE', `${path}/${removedMember.id}`);

  return {
    server,
    event,
    organiser,
    coOrganiser,
    member,
    otherMember,
    removedMember,
    nonParticipant,
    incompleteProfile,
    staff,
    ledgerMembers: [organiser, coOrganiser, member, otherMember],
  };
}

/** Adds a member whom an example can remove, promote or refund. */
export async function addMember({ server, event }: Fixture): Promise<BenchUser> {
  const user = await createBenchUser(server);
  await seedMembers(server.db, event.id, [user]);
  return user;
}

import { uploadLongTrack } from '../../bench/locations/long-trip.ts';
import { createBenchEvent, createBenchUsers } from '../../bench/support/bench-client.ts';
import { seedExpenses, seedMembers, seedMessages } from '../../bench/support/seed-data.ts';
import { createFixture, type Fixture, type FixtureServer } from './fixture.ts';

/** These people share the expenses, the messages and the pings. */
const MAX_LEDGER_MEMBER_COUNT = 12;

export interface FixtureSize {
  /** The events of each ledger member besides the fixture's own. */
  otherEventCount: number;
  memberCount: number;
  expenseCount: number;
  messageCount: number;
  pingsPerMember: number;
}

export async function createSizedFixture(
  server: FixtureServer,
  size: FixtureSize,
): Promise<Fixture> {
  const fixture = await createFixture(server);
  const { event, ledgerMembers: callers } = fixture;
  const members = await createBenchUsers(server, size.memberCount - callers.length);
  await seedMembers(server.db, event.id, members);

  const ledgerMembers = [...callers, ...members].slice(0, MAX_LEDGER_MEMBER_COUNT);
  await seedExpenses(server.url, event.id, ledgerMembers, size.expenseCount);
  await seedMessages(server.db, event, ledgerMembers, size.messageCount);
  for (const [index, { sendRequest }] of ledgerMembers.entries()) {
    await uploadLongTrack(sendRequest, event.id, index, size.pingsPerMember);
  }
  for (const organiser of await createBenchUsers(server, size.otherEventCount)) {
    const otherEvent = await createBenchEvent(organiser, []);
    await seedMembers(server.db, otherEvent.id, ledgerMembers);
  }
  return { ...fixture, ledgerMembers };
}

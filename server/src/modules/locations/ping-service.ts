import type { ServerContext } from '../../context.ts';
import type { EventRow } from '../../db/tables/events.ts';
import type { MemberLocationRow, Ping } from '../../db/tables/locations.ts';
import { runTransaction } from '../../db/transaction.ts';
import { emitToEvent } from '../../realtime/rooms.ts';
import { emitEventUpdate, requireParticipant } from '../access/index.ts';
import { lockMember, updateLatestPing } from './member-repository.ts';
import { advancePin, buildLocationPing, getSharingStart } from './pin-rules.ts';
import { insertPings } from './ping-repository.ts';
import { locationPingSocketEvent, type PingInput } from './schemas.ts';
import { isWithinInterval, listSharingIntervals } from './sharing-rules.ts';

function normalizePing({
  speed = null,
  altitudeM = null,
  batteryLevel = null,
  isStationary = false,
  ...input
}: PingInput): Ping {
  return {
    ...input,
    speed: speed !== null && speed < 0 ? null : speed,
    altitudeM,
    batteryLevel,
    isStationary,
  };
}

function filterSharedPings(
  inputs: PingInput[],
  member: MemberLocationRow,
  event: EventRow,
): PingInput[] {
  const intervals = listSharingIntervals(member.sharingChanges);
  return inputs.filter(
    ({ at }) =>
      at <= event.endAt &&
      (member.trailDeletedAt === null || at > member.trailDeletedAt) &&
      intervals.some((interval) => isWithinInterval(at, interval)),
  );
}

/** Ignores repeated pings, and those recorded while sharing was off or before a trail deletion. */
export async function recordPings(
  context: ServerContext,
  userId: string,
  eventId: string,
  inputs: PingInput[],
): Promise<void> {
  const { event } = await requireParticipant(context, eventId, userId);

  await runTransaction(context, async (context) => {
    const member = await lockMember(context.db, { eventId, userId });
    if (!member) return;
    const pings = filterSharedPings(inputs, member, event).map(normalizePing);
    const insertedCount = await insertPings(context.db, member, pings);
    if (insertedCount === 0) return;

    const now = new Date().toISOString();
    const startAt = getSharingStart(member.sharingChanges, event, now);
    const livePings = pings.filter(({ at }) => startAt !== undefined && at >= startAt);
    const latestPing = advancePin(member.latestPing, livePings, now);
    const hasPinMoved = latestPing !== null && latestPing !== member.latestPing;
    if (hasPinMoved) {
      await updateLatestPing(context.db, member, latestPing);
      emitToEvent(context, eventId, locationPingSocketEvent, buildLocationPing(member, latestPing));
    }
    // Clients append the pin's ping to the trail themselves, and refetch it for any other ping.
    if (insertedCount > 1 || !hasPinMoved) emitEventUpdate(context, eventId, 'trails');
  });
}

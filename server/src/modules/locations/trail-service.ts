import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/connection.ts';
import type { TrailChunkRow, TrailSegment } from '../../db/tables/locations.ts';
import { runTransaction } from '../../db/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import { emitEventUpdate, findMembership, requireParticipant } from '../access/index.ts';
import { listChunks, saveChunkSegments } from './chunk-repository.ts';
import { lockOrInsertMember, updateMember } from './member-repository.ts';
import { deleteTrack } from './ping-repository.ts';
import { forEachChunkBatch } from './read-tracks.ts';
import type { EventTrails, Trail } from './schemas.ts';
import { buildChunkSegments, encodeTrail } from './trail-geometry.ts';

/** Sets and stores `segments` of each chunk that has none. */
function rebuildStaleChunks(db: Database, chunks: TrailChunkRow[]): Promise<void> {
  const staleChunks = chunks.filter((chunk) => chunk.segments === null);
  return forEachChunkBatch(db, staleChunks, (batch, tracks) => {
    for (const [index, chunk] of batch.entries())
      chunk.segments = buildChunkSegments(tracks[index]!);
    return saveChunkSegments(db, batch);
  });
}

function buildTrail(userId: string, segments: TrailSegment[]): Trail | [] {
  const lastSegment = segments.at(-1);
  if (!lastSegment) return [];
  const endAt = new Date(Math.min(lastSegment.endMs, Date.now())).toISOString();
  return { userId, polylines: encodeTrail(segments), endAt };
}

export async function getEventTrails(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<EventTrails> {
  await requireParticipant(context, eventId, userId);
  const chunks = await listChunks(context.db, eventId);
  await rebuildStaleChunks(context.db, chunks);

  const segmentsByUserId = new Map<string, TrailSegment[]>();
  for (const chunk of chunks) {
    segmentsByUserId.set(chunk.userId, [
      ...(segmentsByUserId.get(chunk.userId) ?? []),
      ...(chunk.segments ?? []),
    ]);
  }
  return {
    trails: [...segmentsByUserId].flatMap(([memberId, segments]) => buildTrail(memberId, segments)),
  };
}

/** A removed participant can also delete their trail. */
export async function deleteOwnTrail(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<void> {
  if (!(await findMembership(context.db, eventId, userId)))
    throw new NotFoundError('event', eventId);

  await runTransaction(context, async (context) => {
    const member = await lockOrInsertMember(context.db, { eventId, userId });
    await updateMember(context.db, member, {
      latestPing: null,
      trailDeletedAt: new Date().toISOString(),
    });
    await deleteTrack(context.db, member);
    emitEventUpdate(context, eventId, 'locations');
  });
}

import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/connection.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { requireParticipant } from '../access/index.ts';
import { encodePolyline } from '../geo/index.ts';
import { readTrack } from '../locations/index.ts';
import { cleanTrack, splitAtGaps, type MemberTrack } from './movement.ts';
import { buildReplay } from './replay.ts';
import { countPhotos, findPings, listActiveMembers, sumSpending } from './repository.ts';
import {
  pingCursorSchema,
  type RecordedPing,
  type TripReplay,
  type TripSummary,
} from './schemas.ts';
import { simplifyLines } from './simplify-lines.ts';
import { calculateStatistics } from './statistics.ts';

/** Bounds the database connections that one request uses. */
const TRACKS_PER_BATCH = 4;
const MAX_OUTLINE_POINT_COUNT = 400;

/** The cleaned track of each active participant, in join order. */
async function loadTracks(db: Database, eventId: string): Promise<MemberTrack[]> {
  const members = await listActiveMembers(db, eventId);
  const tracks: MemberTrack[] = [];
  for (let startIndex = 0; startIndex < members.length; startIndex += TRACKS_PER_BATCH) {
    const batch = members
      .slice(startIndex, startIndex + TRACKS_PER_BATCH)
      .map(async ({ userId, hasShared }) => ({
        userId,
        points: hasShared ? cleanTrack(await readTrack(db, { eventId, userId })) : [],
      }));
    tracks.push(...(await Promise.all(batch)));
  }
  return tracks;
}

export async function getTripSummary(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<TripSummary> {
  await requireParticipant(context, eventId, userId);
  const [tracks, photoCount, spending] = await Promise.all([
    loadTracks(context.db, eventId),
    countPhotos(context.db, eventId),
    sumSpending(context.db, eventId),
  ]);

  const members = tracks
    .map((track) => ({ userId: track.userId, ...calculateStatistics(track.points) }))
    .sort((first, second) => second.distanceM - first.distanceM);
  const longestTrack = tracks.find((track) => track.userId === members[0]?.userId);
  const outline = simplifyLines(splitAtGaps(longestTrack?.points ?? []), MAX_OUTLINE_POINT_COUNT);
  return { members, polylines: outline.map(encodePolyline), photoCount, spending };
}

export async function getTripReplay(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<TripReplay> {
  await requireParticipant(context, eventId, userId);
  return buildReplay(await loadTracks(context.db, eventId));
}

export async function listPings(
  context: ServerContext,
  userId: string,
  eventId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<RecordedPing>> {
  await requireParticipant(context, eventId, userId);
  const after = decodeCursor(cursor, pingCursorSchema);
  const pings = await findPings(context.db, eventId, { after, limit: limit + 1 });
  return buildPage(pings, limit, (ping) => ({ userId: ping.userId, at: ping.at }));
}

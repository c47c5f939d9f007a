import type { ServerContext } from '../../context.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { listActiveUserIds, requireParticipant } from '../access/index.ts';
import { encodePolyline, simplifyLines } from '../geo/index.ts';
import { mapMemberTracks, type TrackPoint } from '../locations/index.ts';
import { cleanTrack, splitAtGaps } from './movement.ts';
import { buildReplay, reduceTrack } from './replay.ts';
import { countPhotos, findPings, sumSpending } from './repository.ts';
import {
  pingCursorSchema,
  type RecordedPing,
  type TripReplay,
  type TripSummary,
} from './schemas.ts';
import { calculateStatistics } from './statistics.ts';

const MAX_OUTLINE_POINT_COUNT = 400;

export async function getTripSummary(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<TripSummary> {
  await requireParticipant(context, eventId, userId);
  let longestTrack = { distanceM: 0, points: [] as TrackPoint[] };
  const [statisticsEntries, memberIds, photoCount, spending] = await Promise.all([
    mapMemberTracks(context.db, eventId, (track) => {
      const points = cleanTrack(track.points);
      const statistics = calculateStatistics(points);
      const { distanceM } = statistics;
      if (distanceM > longestTrack.distanceM) longestTrack = { distanceM, points };
      return [track.userId, statistics] as const;
    }),
    listActiveUserIds(context.db, eventId),
    countPhotos(context.db, eventId),
    sumSpending(context.db, eventId),
  ]);

  const statisticsByUserId = new Map(statisticsEntries);
  const members = memberIds
    .map((id) => ({ userId: id, ...(statisticsByUserId.get(id) ?? calculateStatistics([])) }))
    .sort((first, second) => second.distanceM - first.distanceM);
  const outline = simplifyLines(splitAtGaps(longestTrack.points), MAX_OUTLINE_POINT_COUNT);
  return { members, polylines: outline.map(encodePolyline), photoCount, spending };
}

export async function getTripReplay(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<TripReplay> {
  await requireParticipant(context, eventId, userId);
  return buildReplay(await mapMemberTracks(context.db, eventId, reduceTrack));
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

import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { calculateOffset, isAccurateFix } from '@/entities/location';
import { useUnsentPath } from '@/features/share-location';
import { subscribeToSocket, useGetEventTrails, type LocationPing, type Trail } from '@/shared/api';
import type { MapPoint } from '@/shared/device';
import { decodePolyline } from '@/shared/map';

const MAX_APPENDED_DISTANCE_M = 2500;
/** Replaces the appended pings with the server's filtered and simplified ones. */
const REFETCH_INTERVAL_MS = 5 * 60_000;

export interface MemberTrail {
  userId: string;
  endAt: string;
  segments: MapPoint[][];
}

const decodedTrails = new WeakMap<Trail, MemberTrail>();

/** The query keeps the identity of an unchanged trail, so a refetch decodes only the changed ones. */
function decodeTrail(trail: Trail): MemberTrail {
  const { userId, endAt, polylines } = trail;
  const memberTrail = decodedTrails.get(trail) ?? {
    userId,
    endAt,
    segments: polylines.map(decodePolyline),
  };
  decodedTrails.set(trail, memberTrail);
  return memberTrail;
}

/** Returns undefined for a distant ping, which the server must classify as a gap or an outlier. */
function findAdjacentEnd({ segments }: MemberTrail, ping: MapPoint): MapPoint | undefined {
  const lastPoint = segments.at(-1)?.at(-1);
  return lastPoint && calculateOffset(lastPoint, ping).distanceM <= MAX_APPENDED_DISTANCE_M
    ? lastPoint
    : undefined;
}

function appendPing({ userId, segments }: MemberTrail, ping: LocationPing): MemberTrail {
  return {
    userId,
    endAt: ping.at,
    segments: [...segments.slice(0, -1), [...segments.at(-1)!, ping]],
  };
}

/** The event's trails. A ping replaces its member's trail, and the others keep their identity. */
export function useTrails(eventId: string): MemberTrail[] {
  const { data, dataUpdatedAt, refetch } = useGetEventTrails(eventId, {
    query: { staleTime: 0, refetchInterval: REFETCH_INTERVAL_MS },
  });
  const [extensions, setExtensions] = useState<
    Record<string, { trail: MemberTrail; dataUpdatedAt: number }>
  >({});

  const trails = (data?.trails ?? []).map((trail) => {
    const extension = extensions[trail.userId];
    return extension?.dataUpdatedAt === dataUpdatedAt ? extension.trail : decodeTrail(trail);
  });

  const extendTrail = useEffectEvent((ping: LocationPing) => {
    if (ping.eventId !== eventId || !isAccurateFix(ping)) return;
    const currentTrail = trails.find(({ userId }) => userId === ping.userId);
    if (currentTrail && ping.at <= currentTrail.endAt) return;

    if (!currentTrail || !findAdjacentEnd(currentTrail, ping)) return void refetch();
    const trail = appendPing(currentTrail, ping);
    setExtensions((previous) => ({ ...previous, [ping.userId]: { trail, dataUpdatedAt } }));
  });
  useEffect(
    () => subscribeToSocket<LocationPing>('location:ping', (ping) => extendTrail(ping)),
    [],
  );

  return trails;
}

/** The segments of the user's path that the server does not have yet, continuing `ownTrail`. */
export function useUnsentSegments(eventId: string, ownTrail?: MemberTrail): MapPoint[][] {
  const path = useUnsentPath(eventId);
  return useMemo(() => {
    const [firstPing] = path;
    const isContinuation = firstPing && ownTrail && firstPing.at > ownTrail.endAt;
    const trailEnd = isContinuation && findAdjacentEnd(ownTrail, firstPing);
    return [trailEnd ? [trailEnd, ...path] : path];
  }, [path, ownTrail]);
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getEventLocations,
  getGetEventLocationsQueryKey,
  invalidateQueries,
  queryClient,
  type ApiError,
  type EventLocations,
  type LocationPing,
  type MemberLocation,
} from '@/shared/api';

import { calibrateClock } from '../model/server-clock';

function findCachedMember(eventId: string, userId: string): MemberLocation | undefined {
  const locations = queryClient.getQueryData<EventLocations>(getGetEventLocationsQueryKey(eventId));
  return locations?.members.find((member) => member.userId === userId);
}

function applyPing(member: MemberLocation, ping: LocationPing): MemberLocation {
  if (member.position && member.position.at > ping.at) return member;
  return { ...member, position: ping, lastPingAt: ping.at };
}

export async function fetchEventLocations(
  eventId: string,
  signal?: AbortSignal,
): Promise<EventLocations> {
  const requestedAtMs = Date.now();
  const { members, serverTime } = await getEventLocations(eventId, undefined, signal);
  await calibrateClock(serverTime, requestedAtMs);
  return {
    serverTime,
    // A socket event can overtake a slow response, which must not move the pin backwards.
    members: members.map((member) => {
      const cachedPing = findCachedMember(eventId, member.userId)?.position;
      return cachedPing && member.position ? applyPing(member, cachedPing) : member;
    }),
  };
}

export function useEventLocations(eventId: string): UseQueryResult<EventLocations, ApiError> {
  return useQuery({
    queryKey: getGetEventLocationsQueryKey(eventId),
    queryFn: ({ signal }) => fetchEventLocations(eventId, signal),
    // Each ping writes to this query, which would mark an invalidated one as fresh.
    staleTime: 0,
  });
}

export function updateCachedMember(
  eventId: string,
  userId: string,
  update: (member: MemberLocation) => MemberLocation,
): void {
  queryClient.setQueryData<EventLocations>(
    getGetEventLocationsQueryKey(eventId),
    (locations) =>
      locations && {
        ...locations,
        members: locations.members.map((member) =>
          member.userId === userId ? update(member) : member,
        ),
      },
  );
}

export function receivePing(ping: LocationPing): void {
  const { eventId, userId } = ping;
  if (findCachedMember(eventId, userId)?.isSharing) {
    updateCachedMember(eventId, userId, (member) => applyPing(member, ping));
  } else {
    void invalidateQueries(getGetEventLocationsQueryKey(eventId));
  }
}

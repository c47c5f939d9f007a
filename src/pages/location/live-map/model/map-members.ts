import { getMemberStatus, type MemberStatus } from '@/entities/location';
import { selectNewestPosition, type SosAlert } from '@/features/manage-sos';
import type { MemberLocation, Participant } from '@/shared/api';
import type { MapPoint } from '@/shared/device';

export interface MapMember {
  participant: Participant;
  isOwn: boolean;
  status: MemberStatus;
  location?: MemberLocation;
  sos?: SosAlert;
  /** Where the pin is. */
  point: MapPoint | null;
}

interface MemberSources {
  participants: Participant[];
  locations: MemberLocation[];
  alerts: SosAlert[];
  ownUserId: string;
  ownPosition: MapPoint | null;
  nowMs: number;
}

function getRank({ sos, status }: MapMember): number {
  if (sos) return 0;
  return status === 'notSharing' ? 2 : 1;
}

/** Lists everyone who has the app: those with an SOS, then those who share, each in join order. */
export function listMapMembers({
  participants,
  locations,
  alerts,
  ownUserId,
  ownPosition,
  nowMs,
}: MemberSources): MapMember[] {
  const locationsByUserId = new Map(locations.map((location) => [location.userId, location]));
  return participants
    .filter(({ status, isPlaceholder }) => status === 'active' && !isPlaceholder)
    .map((participant): MapMember => {
      const isOwn = participant.userId === ownUserId;
      const location = locationsByUserId.get(participant.userId);
      const sos = alerts.find(({ userId }) => userId === participant.userId);
      const point =
        (isOwn ? ownPosition : null) ??
        selectNewestPosition(sos?.position ?? null, location?.position ?? null);
      return { participant, isOwn, location, sos, point, status: getMemberStatus(location, nowMs) };
    })
    .sort((first, second) => getRank(first) - getRank(second));
}

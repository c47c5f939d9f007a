import type { Participant, ParticipantRole } from '@/shared/api';

const ROLE_RANKS: Record<ParticipantRole, number> = {
  organiser: 0,
  coOrganiser: 1,
  member: 2,
  familyMember: 2,
  guest: 2,
};

/** Returns the organisers, then the other active participants, each in join order. */
export function listActiveParticipants(participants: Participant[]): Participant[] {
  return participants
    .filter((participant) => participant.status === 'active')
    .sort((first, second) => ROLE_RANKS[first.role] - ROLE_RANKS[second.role]);
}

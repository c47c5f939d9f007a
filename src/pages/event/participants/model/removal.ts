import type { Event, Participant } from '@/shared/api';

/** Decides whether to offer Remove. The server enforces the rule. */
export function canRemoveParticipant({ permissions }: Event, { role }: Participant): boolean {
  if (role === 'organiser') return false;
  return permissions.includes(role === 'coOrganiser' ? 'changeRoles' : 'manageParticipants');
}

import type { ParticipantRow } from '../../db/tables/events.ts';

type Role = ParticipantRow['role'];

export const PERMISSIONS = [
  'editEvent',
  'manageInvites',
  'manageParticipants',
  'managePayments',
  'moderateContent',
  'changeRoles',
  'cancelEvent',
  'deleteEvent',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

/** What each role may do beyond what every active participant may do. */
const PERMISSIONS_BY_ROLE: Record<Role, Permission[]> = {
  organiser: [...PERMISSIONS],
  coOrganiser: ['editEvent', 'manageInvites'],
  member: [],
  guest: [],
  familyMember: [],
};

export function getPermissions(role: Role): Permission[] {
  return PERMISSIONS_BY_ROLE[role];
}

export function hasPermission(role: Role, permission: Permission): boolean {
  return PERMISSIONS_BY_ROLE[role].includes(permission);
}

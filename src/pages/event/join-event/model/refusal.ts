import type { ApiError } from '@/shared/api';

/** The error codes that a retry cannot fix, each with its screen. */
export const REFUSALS = {
  invite_expired: { titleKey: 'join.expiredTitle', illustration: 'expiredInvite' },
  invite_revoked: { titleKey: 'join.expiredTitle', illustration: 'expiredInvite' },
  event_cancelled: { titleKey: 'join.expiredTitle', illustration: 'expiredInvite' },
  invite_not_found: { titleKey: 'join.invalidTitle', illustration: 'search' },
  not_in_group: { titleKey: 'join.groupOnlyTitle', illustration: 'people' },
  event_full: { titleKey: 'join.fullTitle', illustration: 'people' },
  participant_removed: { titleKey: 'join.removedTitle', illustration: 'expiredInvite' },
} as const;

export type RefusalCode = keyof typeof REFUSALS;

export function getRefusalCode(error: ApiError | null): RefusalCode | undefined {
  return error && error.code in REFUSALS ? (error.code as RefusalCode) : undefined;
}

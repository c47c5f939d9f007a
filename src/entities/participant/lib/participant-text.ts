import type { Contact, ParticipantRole } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { getCurrentUserId } from '@/shared/session';

export function getRoleLabel(role: ParticipantRole): string {
  return i18n.t(`event:roles.${role}`);
}

export function formatParticipantName({ userId, displayName }: Contact): string {
  return userId === getCurrentUserId()
    ? i18n.t('event:ownName', { name: displayName })
    : displayName;
}

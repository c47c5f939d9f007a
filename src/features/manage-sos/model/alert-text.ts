import { getErrorMessage, i18n } from '@/shared/i18n';
import { getCurrentUserId } from '@/shared/session';

import type { SosAlert } from './use-sos-alerts';

export function getAlertTitle({ isOwn, displayName, unsentEntry }: SosAlert): string {
  if (!isOwn) return i18n.t('sos:needsHelp', { name: displayName });
  if (!unsentEntry) return i18n.t('sos:sent');
  return i18n.t(unsentEntry.status === 'rejected' ? 'sos:rejected' : 'sos:pending');
}

export function describeDelivery({ unsentEntry }: SosAlert): string {
  if (unsentEntry?.status === 'rejected') return getErrorMessage(unsentEntry.error);
  return i18n.t(unsentEntry ? 'sos:pendingMessage' : 'sos:sentMessage');
}

/** "Priya, Leo are on the way" or "You and Leo are on the way". */
export function describeResponders({ responders, ownResponse }: SosAlert): string {
  if (responders.length === 0) return i18n.t('sos:noResponders');
  const names = responders
    .filter(({ userId }) => userId !== getCurrentUserId())
    .map(({ displayName }) => displayName)
    .join(', ');
  if (ownResponse !== 'sent') return i18n.t('sos:responders', { names, count: responders.length });
  return names ? i18n.t('sos:respondedWith', { names }) : i18n.t('sos:responded');
}

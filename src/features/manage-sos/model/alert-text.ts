import { i18n } from '@/shared/i18n';

import type { SosAlert } from './use-sos-alerts';

export function getAlertTitle({ isOwn, displayName, unsentEntry }: SosAlert): string {
  if (!isOwn) return i18n.t('sos:needsHelp', { name: displayName });
  if (!unsentEntry) return i18n.t('sos:sent');
  return i18n.t(unsentEntry.status === 'rejected' ? 'sos:rejected' : 'sos:pending');
}

/** "Priya, Leo are on the way" */
export function describeResponders({ responders }: SosAlert): string {
  if (responders.length === 0) return i18n.t('sos:noResponders');
  const names = responders.map(({ displayName }) => displayName).join(', ');
  return i18n.t('sos:responders', { names, count: responders.length });
}

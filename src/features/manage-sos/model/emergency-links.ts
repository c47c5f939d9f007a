import { Linking, Platform } from 'react-native';

import { formatCoordinates, formatRecentTime } from '@/entities/location';
import type { SosPosition } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { showToast } from '@/shared/ui';

/** Mobile phones treat 112 as an emergency call in every country. */
export const EMERGENCY_NUMBER = '112';

function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast(i18n.t('sos:linkFailed', { number: EMERGENCY_NUMBER }), { tone: 'error' }),
  );
}

export function callEmergencyServices(): void {
  openLink(`tel:${EMERGENCY_NUMBER}`);
}

/** Opens a text message without a recipient. */
export function composeEmergencyText(position: SosPosition | null): void {
  const body = position
    ? i18n.t('sos:textBodyWithPosition', {
        coordinates: formatCoordinates(position),
        time: formatRecentTime(position.positionAt),
      })
    : i18n.t('sos:textBody');
  openLink(`sms:${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}`);
}

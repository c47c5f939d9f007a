import { Linking, Platform } from 'react-native';

import type { MapPoint } from '@/shared/device';
import { i18n } from '@/shared/i18n';
import { showToast } from '@/shared/ui';

/** Shows a labelled pin in the phone's own maps app. */
export function openInMapsApp({ lat, lng }: MapPoint, label: string): void {
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // Parentheses delimit the label of a geo: URI, and encodeURIComponent keeps them.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  const url =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${coordinates}&q=${encodedLabel}`
      : `geo:${coordinates}?q=${coordinates}(${encodedLabel})`;
  Linking.openURL(url).catch(() => showToast(i18n.t('location:noMapsApp'), { tone: 'error' }));
}

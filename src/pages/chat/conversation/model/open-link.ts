import { Linking } from 'react-native';

import { i18n } from '@/shared/i18n';
import { showToast } from '@/shared/ui';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast(i18n.t('chat:message.linkFailed'), { tone: 'error' }));
}

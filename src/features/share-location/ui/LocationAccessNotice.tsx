import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionNotice } from '@/shared/ui';

import { useTrackerStatus } from '../model/tracker-status';

export function LocationAccessNotice({ onDismiss }: { onDismiss?(): void }): ReactNode {
  const { t } = useTranslation('location');
  const isDenied = useTrackerStatus(({ access }) => access === 'denied');

  return (
    <PermissionNotice
      icon={MapPinOff}
      title={t('access.title')}
      message={t(isDenied ? 'access.denied' : 'access.servicesOff')}
      fallbackAction={onDismiss && { label: t('access.notNow'), onPress: onDismiss }}
    />
  );
}

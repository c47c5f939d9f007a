import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/shared/api';
import { Banner } from '@/shared/ui';

/** Explains why only the thumbnail is shown. */
export function LoadFailure({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation(['media', 'common']);
  const isOnline = useIsOnline();
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      message={t(isOnline ? 'viewer.loadFailed' : 'viewer.offline')}
      action={isOnline ? { label: t('common:actions.retry'), onPress: onRetry } : undefined}
      className="mx-4 mt-2"
    />
  );
}

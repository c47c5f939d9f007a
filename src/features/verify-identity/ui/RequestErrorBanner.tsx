import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { Banner } from '@/shared/ui';

interface RequestErrorBannerProps {
  error: ApiError | null;
  onRetry(): void;
}

/** Offers Retry unless the server refused the request. */
export function RequestErrorBanner({ error, onRetry }: RequestErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;

  const isOffline = error.code === 'offline';
  const isRefused = error.status !== undefined && error.status < 500;
  return (
    <Banner
      tone={isOffline ? 'warning' : 'danger'}
      icon={isOffline ? CloudOff : undefined}
      message={getErrorMessage(error)}
      action={isRefused ? undefined : { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

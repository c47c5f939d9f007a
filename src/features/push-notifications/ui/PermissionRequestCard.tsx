import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionCard } from '@/shared/ui';

interface PermissionRequestCardProps {
  onAllow(): void;
  onDismiss?(): void;
}

/** Says what notifications are for, before the system's prompt. */
export function PermissionRequestCard({
  onAllow,
  onDismiss,
}: PermissionRequestCardProps): ReactNode {
  const { t } = useTranslation('notification');
  return (
    <PermissionCard
      icon={Bell}
      title={t('prompt.title')}
      message={t('prompt.message')}
      action={{ label: t('prompt.allow'), onPress: onAllow }}
      secondaryAction={onDismiss && { label: t('prompt.dismiss'), onPress: onDismiss }}
    />
  );
}

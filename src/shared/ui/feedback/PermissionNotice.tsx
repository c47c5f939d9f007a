import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDevice } from '../../device';
import type { ButtonAction } from '../controls/Button';
import type { IconComponent } from '../primitives/Icon';
import { PermissionCard } from './PermissionCard';

interface PermissionNoticeProps {
  title: string;
  /** Why the permission is needed. */
  message: string;
  icon?: IconComponent;
  /** The way to continue without the permission. */
  fallbackAction?: ButtonAction;
}

/** A card for a denied permission, with Open Settings. */
export function PermissionNotice({
  title,
  message,
  icon = Lock,
  fallbackAction,
}: PermissionNoticeProps): ReactNode {
  const { t } = useTranslation();

  return (
    <PermissionCard
      icon={icon}
      tone="warning"
      title={title}
      message={message}
      action={{ label: t('actions.openSettings'), onPress: () => void getDevice().openSettings() }}
      secondaryAction={fallbackAction}
    />
  );
}

import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionNotice } from '@/shared/ui';

import {
  requestNotificationPermission,
  useNotificationPermission,
} from '../model/use-notification-permission';
import { PermissionRequestCard } from './PermissionRequestCard';

/** The way to allow notifications. It renders nothing once they are allowed. */
export function NotificationPermissionNotice(): ReactNode {
  const { t } = useTranslation('notification');
  const permission = useNotificationPermission();

  if (permission === 'undetermined')
    return <PermissionRequestCard onAllow={() => void requestNotificationPermission()} />;
  if (permission !== 'denied') return null;
  return (
    <PermissionNotice icon={BellOff} title={t('denied.title')} message={t('denied.message')} />
  );
}

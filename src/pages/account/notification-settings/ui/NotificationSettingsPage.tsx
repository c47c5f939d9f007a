import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionNotice } from '@/features/push-notifications';
import {
  getGetNotificationSettingsQueryKey,
  queryClient,
  useGetNotificationSettings,
  useUpdateNotificationSettings,
  type NotificationSettings,
} from '@/shared/api';
import { showErrorToast } from '@/shared/lib/run-request';
import {
  Banner,
  Card,
  Header,
  ListSkeleton,
  OfflineBanner,
  QueryState,
  Screen,
  SwitchRow,
  type IconComponent,
} from '@/shared/ui';

interface CategoryRowProps {
  category: keyof NotificationSettings;
  icon: IconComponent;
  settings: NotificationSettings;
}

/** Shows the new value while it is saved, and the stored value again after a failure. */
function CategoryRow({ category, icon, settings }: CategoryRowProps): ReactNode {
  const { t } = useTranslation('account');
  const { mutate, isPending, variables } = useUpdateNotificationSettings({
    mutation: {
      // Mutations of one scope run in order, so the last response holds every change.
      scope: { id: 'notificationSettings' },
      onSuccess: (newSettings) =>
        queryClient.setQueryData(getGetNotificationSettingsQueryKey(), newSettings),
      onError: showErrorToast,
    },
  });
  const pendingValue = isPending ? variables.data[category] : undefined;

  return (
    <SwitchRow
      icon={icon}
      label={t(`notifications.${category}.title`)}
      description={t(`notifications.${category}.subtitle`)}
      value={pendingValue ?? settings[category]}
      onChange={(isEnabled) => mutate({ data: { [category]: isEnabled } })}
    />
  );
}

export function NotificationSettingsPage(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const query = useGetNotificationSettings();

  return (
    <Screen isScrollable header={<Header title={t('notifications.title')} />}>
      <OfflineBanner message={t('common:states.offlineReadOnly')} />
      <NotificationPermissionNotice />
      <QueryState query={query} skeleton={<ListSkeleton rowCount={4} />}>
        {(settings) => (
          <>
            <Card padding="rows">
              <CategoryRow category="messages" icon={MessageCircle} settings={settings} />
              <CategoryRow category="events" icon={CalendarDays} settings={settings} />
              <CategoryRow category="expenses" icon={Wallet} settings={settings} />
              <CategoryRow category="calls" icon={Phone} settings={settings} />
            </Card>
            <Banner icon={Siren} message={t('notifications.sosNote')} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetMe } from '@/shared/api';
import { Header, OfflineBanner, QueryState, Screen, Skeleton } from '@/shared/ui';

import { ProfileCard } from './ProfileCard';
import { ProfileMenu } from './ProfileMenu';

export function ProfileTabPage(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const userQuery = useGetMe();

  return (
    <Screen
      isScrollable
      header={<Header variant="large" title={t('profile.title')} />}
      onRefresh={userQuery.refetch}
    >
      <OfflineBanner message={t('common:states.offlineReadOnly')} />
      <View>
        <QueryState isCompact query={userQuery} skeleton={<Skeleton shape="card" height={300} />}>
          {(user) => <ProfileCard user={user} />}
        </QueryState>
      </View>
      <ProfileMenu user={userQuery.data} />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetMe } from '@/shared/api';
import { Header, OfflineBanner, QueryState, Screen, SectionHeader, Skeleton } from '@/shared/ui';

import { ContactRows } from './ContactRows';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

export function ProfileTabPage(): ReactNode {
  const { t } = useTranslation('account');
  const userQuery = useGetMe();

  return (
    <Screen
      isScrollable
      header={<Header variant="large" title={t('profile.title')} />}
      onRefresh={userQuery.refetch}
    >
      <OfflineBanner />
      <View>
        <QueryState isCompact query={userQuery} skeleton={<Skeleton shape="card" height={300} />}>
          {(user) => <ProfileCard user={user} />}
        </QueryState>
      </View>
      <View>
        <SectionHeader title={t('profile.accountSection')} className="mb-1 mt-2" />
        {userQuery.data && <ContactRows user={userQuery.data} />}
        <SignOutRow />
      </View>
    </Screen>
  );
}

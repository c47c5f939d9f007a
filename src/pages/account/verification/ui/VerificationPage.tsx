import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { VerificationDetails } from '@/entities/verification';
import { useGetVerification } from '@/shared/api';
import {
  Badge,
  Header,
  Illustration,
  OfflineBanner,
  QueryState,
  Screen,
  Skeleton,
  Text,
} from '@/shared/ui';

import { PublishableDrafts } from './PublishableDrafts';
import { VerificationForm } from './VerificationForm';

const BADGE_PROPS = {
  pending: { tone: 'warning', icon: Clock },
  verified: { tone: 'primary', icon: BadgeCheck },
} as const;

const skeleton = (
  <View className="gap-6">
    <Skeleton shape="card" height={76} />
    <Skeleton shape="tile" height={52} />
    <Skeleton shape="card" height={140} />
  </View>
);

function StatusSummary({ status }: { status: keyof typeof BADGE_PROPS }): ReactNode {
  const { t } = useTranslation('account');

  return (
    <View className="items-center gap-4 px-4 py-3">
      <Illustration name="verification" size={160} />
      <Badge {...BADGE_PROPS[status]} label={t(`verification.statuses.${status}`)} />
      <View className="gap-1.5">
        <Text role="heading" variant="title" className="text-center">
          {t(`verification.${status}Title`)}
        </Text>
        <Text color="foreground-muted" className="text-center">
          {t(`verification.${status}Message`)}
        </Text>
      </View>
    </View>
  );
}

export function VerificationPage(): ReactNode {
  const { t } = useTranslation('account');
  const query = useGetVerification();
  if (query.data?.status === 'none' || query.data?.status === 'rejected') {
    return <VerificationForm rejectedRequest={query.data.latestRequest} />;
  }

  return (
    <Screen
      isScrollable
      header={<Header title={t('verification.title')} />}
      onRefresh={query.refetch}
    >
      <OfflineBanner />
      <QueryState query={query} skeleton={skeleton}>
        {({ status, latestRequest }) => (
          <>
            <StatusSummary status={status === 'verified' ? 'verified' : 'pending'} />
            {status === 'verified' && <PublishableDrafts />}
            {latestRequest && <VerificationDetails request={latestRequest} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

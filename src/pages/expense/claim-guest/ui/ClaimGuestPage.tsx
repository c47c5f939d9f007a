import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  hasErrorCode,
  invalidateAllQueries,
  TRANSIENT_QUERY_OPTIONS,
  useAcceptClaim,
  usePreviewClaim,
} from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import type { PageProps } from '@/shared/navigation';
import {
  Banner,
  BottomBar,
  Button,
  EmptyState,
  Header,
  QueryState,
  Screen,
  Skeleton,
} from '@/shared/ui';

import { ClaimSummary } from './ClaimSummary';

function ClaimSkeleton(): ReactNode {
  return (
    <View className="gap-4">
      <Skeleton shape="card" height={176} />
      <Skeleton width={220} height={30} />
      <Skeleton shape="card" height={80} />
    </View>
  );
}

export function ClaimGuestPage({ route, navigation }: PageProps<'ClaimGuest'>): ReactNode {
  const { t } = useTranslation('expense');
  const { token } = route.params;
  const query = usePreviewClaim(token, { query: TRANSIENT_QUERY_OPTIONS });
  const { mutate, isPending, error } = useAcceptClaim({
    mutation: {
      onSuccess({ eventId, status }) {
        void invalidateAllQueries();
        navigation.replace(status === 'active' ? 'Expenses' : 'SettleUp', { eventId });
      },
    },
  });
  const closeAction = {
    label: t('claim.openEvents'),
    onPress: () => navigation.popTo('Home', { screen: 'EventsTab' }),
  };

  return (
    <Screen
      isScrollable
      header={<Header variant="close" title={t('claim.title')} />}
      footer={
        query.data && (
          <BottomBar>
            {error && <Banner tone="danger" message={getErrorMessage(error)} />}
            <Button
              label={t('claim.accept')}
              isLoading={isPending}
              onPress={() => mutate({ token })}
            />
          </BottomBar>
        )
      }
    >
      {!query.data && hasErrorCode(query.error, 'claim_used') ? (
        <EmptyState
          illustration="expiredInvite"
          title={t('claim.usedTitle')}
          message={t('claim.usedMessage')}
          action={closeAction}
        />
      ) : (
        <QueryState
          query={query}
          skeleton={<ClaimSkeleton />}
          notFound={
            <EmptyState
              illustration="expiredInvite"
              title={t('claim.unknownTitle')}
              message={t('claim.unknownMessage')}
              action={closeAction}
            />
          }
        >
          {(preview) => <ClaimSummary preview={preview} />}
        </QueryState>
      )}
    </Screen>
  );
}

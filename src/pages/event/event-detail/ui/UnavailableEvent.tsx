import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EventScreenFallback } from '@/entities/event';
import { FeeRow } from '@/entities/participant';
import { hasErrorStatus, useListFormerPayments } from '@/shared/api';
import { Card, EmptyState, Header, Screen } from '@/shared/ui';

interface UnavailableEventProps {
  eventId: string;
  query: UseQueryResult;
}

/** Shown while the event cannot be read. A removed participant still sees their own fee. */
export function UnavailableEvent({ eventId, query }: UnavailableEventProps): ReactNode {
  const { t } = useTranslation('event');
  const payment = useListFormerPayments().data?.items.find((item) => item.eventId === eventId);
  if (!payment || !hasErrorStatus(query.error, 404)) return <EventScreenFallback query={query} />;

  return (
    <Screen
      isScrollable
      contentClassName="justify-center px-4"
      header={<Header title={payment.eventTitle} />}
    >
      <View>
        <EmptyState
          illustration="people"
          title={t('detail.formerTitle')}
          message={t('detail.formerMessage')}
        />
        <Card padding="rows">
          <FeeRow title={t('payments.ownFee')} fee={payment} />
        </Card>
      </View>
    </Screen>
  );
}

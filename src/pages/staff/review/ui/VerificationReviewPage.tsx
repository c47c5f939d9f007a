import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VerificationDetails } from '@/entities/verification';
import type { PageProps } from '@/shared/navigation';
import { useCurrentUserId } from '@/shared/session';
import { Banner, EmptyState, Field, Header, QueryState, Screen, Skeleton } from '@/shared/ui';

import { useVerificationQueue } from '../model/queues';
import { DecisionBar } from './DecisionBar';
import { PrivateImage } from './PrivateImage';

export function VerificationReviewPage({ route }: PageProps<'VerificationReview'>): ReactNode {
  const { t } = useTranslation('staff');
  const query = useVerificationQueue();
  const request = query.data?.find(({ id }) => id === route.params.requestId);
  const isOwnRequest = useCurrentUserId() === request?.userId;

  return (
    <Screen
      isScrollable
      header={<Header title={t('review.title')} subtitle={request?.displayName} />}
      footer={request && !isOwnRequest && <DecisionBar request={request} />}
    >
      <QueryState query={query} skeleton={<Skeleton shape="card" height={224} />}>
        {() =>
          request ? (
            <>
              {isOwnRequest && (
                <Banner tone="warning" message={t('errors.own_verification_request')} />
              )}
              <Field hint={t('review.documentNote')}>
                <PrivateImage mediaKey={request.documentKey} label={t('review.document')} />
              </Field>
              <VerificationDetails request={request} />
            </>
          ) : (
            <EmptyState
              illustration="verification"
              title={t('review.goneTitle')}
              message={t('review.goneMessage')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

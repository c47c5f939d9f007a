import { useRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useParticipants } from '@/entities/participant';
import {
  hasErrorStatus,
  useGetEvent,
  useGetTripSummary,
  type Event,
  type Participant,
  type TripSummary,
} from '@/shared/api';
import { combineQueries } from '@/shared/lib/combine-queries';
import type { PageProps } from '@/shared/navigation';
import {
  Header,
  ListSkeleton,
  OfflineBanner,
  QueryState,
  Screen,
  SectionHeader,
  Skeleton,
  Text,
} from '@/shared/ui';

import { listTrackedMembers } from '../model/summary-figures';
import { MemberSummaryRow } from './MemberSummaryRow';
import { SummaryActions } from './SummaryActions';
import { SummaryCard } from './SummaryCard';

/** Limits the height of the picture. The other members are listed below the card. */
const MAX_CARD_MEMBER_COUNT = 6;

interface SummaryContentProps {
  event: Event;
  participants: Participant[];
  summary: TripSummary;
  cardRef: Ref<View>;
}

function SummaryContent({ event, participants, summary, cardRef }: SummaryContentProps): ReactNode {
  const { t } = useTranslation('history');
  const members = listTrackedMembers(summary, participants);
  const otherMembers = members.slice(MAX_CARD_MEMBER_COUNT);

  return (
    <>
      <View ref={cardRef} collapsable={false} className="bg-background p-4">
        <SummaryCard
          event={event}
          summary={summary}
          members={members.slice(0, MAX_CARD_MEMBER_COUNT)}
        />
      </View>
      {otherMembers.length > 0 && (
        <View className="gap-2.5 px-8 pb-4">
          <SectionHeader title={t('summary.otherMembers')} />
          {otherMembers.map((member) => (
            <MemberSummaryRow key={member.userId} member={member} />
          ))}
        </View>
      )}
      <Text variant="caption" color="foreground-muted" className="px-8 text-center">
        {t(members.length > 0 ? 'summary.method' : 'summary.noTracks')}
      </Text>
    </>
  );
}

function SummarySkeleton(): ReactNode {
  return (
    <View className="gap-3 p-4">
      <Skeleton shape="card" height={390} />
      <ListSkeleton rowCount={3} leadingShape="circle" leadingSize={32} />
    </View>
  );
}

export function TripSummaryPage({ route }: PageProps<'TripSummary'>): ReactNode {
  const { t } = useTranslation('history');
  const { eventId } = route.params;
  const cardRef = useRef<View>(null);
  const eventQuery = useGetEvent(eventId);
  const summaryQuery = useGetTripSummary(eventId, { query: { staleTime: 0 } });
  const query = combineQueries({
    event: eventQuery,
    participants: useParticipants(eventId),
    summary: summaryQuery,
  });
  const event = hasErrorStatus(query.error, 404) ? undefined : query.data?.event;

  return (
    <Screen
      isScrollable
      contentClassName=""
      header={<Header title={t('summary.title')} />}
      footer={event && <SummaryActions event={event} cardRef={cardRef} />}
      onRefresh={query.refetch}
    >
      {event && <OfflineBanner message={t('offline')} className="mx-4" />}
      <QueryState query={query} skeleton={<SummarySkeleton />}>
        {(data) => <SummaryContent {...data} cardRef={cardRef} />}
      </QueryState>
    </Screen>
  );
}

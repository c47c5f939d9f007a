import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useParticipants } from '@/entities/participant';
import { hasErrorStatus, useGetEvent, useGetTripReplay } from '@/shared/api';
import { combineQueries } from '@/shared/lib/combine-queries';
import type { PageProps } from '@/shared/navigation';
import { EmptyState, Header, QueryState, Screen, Skeleton } from '@/shared/ui';

import { ReplayPlayer } from './ReplayPlayer';

function ReplaySkeleton(): ReactNode {
  return (
    <View className="gap-4">
      <Skeleton shape="card" height={460} />
      <Skeleton width="35%" height={32} />
      <Skeleton height={8} />
      <Skeleton height={44} />
    </View>
  );
}

export function ReplayPage({ route, navigation }: PageProps<'Replay'>): ReactNode {
  const { t } = useTranslation('history');
  const { eventId } = route.params;
  const eventQuery = useGetEvent(eventId);
  const replayQuery = useGetTripReplay(eventId, { query: { staleTime: 0 } });
  const query = combineQueries({
    event: eventQuery,
    participants: useParticipants(eventId),
    replay: replayQuery,
  });
  if (query.data && query.data.replay.frameTimesS.length > 1 && !hasErrorStatus(query.error, 404)) {
    return <ReplayPlayer key={eventId} {...query.data} />;
  }

  return (
    <Screen isScrollable header={<Header title={t('replay.title')} />}>
      <QueryState query={query} skeleton={<ReplaySkeleton />}>
        {() => (
          <EmptyState
            illustration="map"
            title={t('replay.emptyTitle')}
            message={t('replay.emptyMessage')}
            action={{
              label: t('replay.openSummary'),
              onPress: () => navigation.replace('TripSummary', { eventId }),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hasErrorStatus, useGetEvent } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { Header, ListSkeleton, QueryState, Screen, Skeleton } from '@/shared/ui';

import { LiveMap } from './LiveMap';

function LiveMapSkeleton(): ReactNode {
  return (
    <>
      <Skeleton shape="square" height={500} />
      <View className="-mt-6 gap-3 rounded-t-sheet bg-background px-4 pt-6">
        <Skeleton width="60%" height={20} />
        <ListSkeleton rowCount={3} />
      </View>
    </>
  );
}

export function LiveMapPage({ route: { params } }: PageProps<'LiveMap'>): ReactNode {
  const query = useGetEvent(params.eventId);
  if (query.data && !hasErrorStatus(query.error, 404))
    return <LiveMap key={params.eventId} event={query.data} params={params} />;

  return (
    <Screen isFullBleed isScrollable contentClassName="" header={<Header variant="floating" />}>
      <QueryState query={query} skeleton={<LiveMapSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

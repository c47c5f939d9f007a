import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, ListSkeleton, QueryState, Screen, Skeleton } from '@/shared/ui';

import { COVER_HEIGHT } from './EventScreen';

function EventScreenSkeleton(): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <>
      <Skeleton shape="square" height={insets.top + COVER_HEIGHT} />
      <View className="-mt-6 gap-3 rounded-t-sheet bg-background px-4 pt-6">
        <Skeleton width="70%" height={22} />
        <Skeleton width="50%" />
        <Skeleton shape="card" height={68} className="mt-1" />
        <ListSkeleton rowCount={4} />
      </View>
    </>
  );
}

/** The loading, offline, error and not-found states of an EventScreen. */
export function EventScreenFallback({ query }: { query: UseQueryResult }): ReactNode {
  return (
    <Screen isFullBleed isScrollable contentClassName="" header={<Header variant="floating" />}>
      <QueryState query={query} skeleton={<EventScreenSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

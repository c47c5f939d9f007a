import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SCREEN_MARGIN } from '@/shared/config';
import {
  EmptyState,
  ListSkeleton,
  QueryState,
  Spinner,
  useBottomClearance,
  useRefreshControl,
} from '@/shared/ui';

import type { QueueQuery } from '../model/queues';

export type QueueName = 'verifications' | 'reports';

interface QueueListProps<Item> {
  name: QueueName;
  query: QueueQuery<Item>;
  renderItem(item: Item): ReactElement;
}

export function QueueList<Item extends { id: string }>({
  name,
  query,
  renderItem,
}: QueueListProps<Item>): ReactNode {
  const { t } = useTranslation('staff');
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <QueryState
      query={query}
      skeleton={<ListSkeleton leadingShape="circle" rowCount={4} className="px-4" />}
    >
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => renderItem(item)}
          refreshControl={refreshControl}
          onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
          ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
          ListEmptyComponent={
            <View className="pt-16">
              <EmptyState
                illustration="verification"
                title={t(`${name}.emptyTitle`)}
                message={t(`${name}.emptyMessage`)}
              />
            </View>
          }
        />
      )}
    </QueryState>
  );
}

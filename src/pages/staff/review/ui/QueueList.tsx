import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SCREEN_MARGIN } from '@/shared/config';
import {
  EmptyState,
  QueryState,
  Skeleton,
  Spinner,
  Text,
  useBottomClearance,
  useRefreshControl,
  VirtualList,
} from '@/shared/ui';

import type { QueueName, QueueQuery } from '../model/queues';

interface QueueListProps<Item> {
  name: QueueName;
  query: QueueQuery<Item>;
  renderItem(item: Item, index: number): ReactElement;
}

function QueueHeading({ name }: { name: QueueName }): ReactNode {
  const { t } = useTranslation('staff');
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 py-3">
      <Text role="heading" variant="section" className="shrink">
        {t(`${name}.heading`)}
      </Text>
      <Text variant="label" color="foreground-muted">
        {t('order')}
      </Text>
    </View>
  );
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
      skeleton={
        <View className="gap-3 px-4 pt-4">
          <Skeleton width={160} height={18} />
          <Skeleton shape="card" height={200} />
          <Skeleton shape="card" height={200} />
        </View>
      }
    >
      {(items) => (
        <VirtualList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => renderItem(item, index)}
          refreshControl={refreshControl}
          onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={items.length > 0 ? <QueueHeading name={name} /> : null}
          ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
          ListEmptyComponent={
            <View className="pt-10">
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

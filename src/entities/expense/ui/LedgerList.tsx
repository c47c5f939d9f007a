import type { FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { SCREEN_MARGIN } from '@/shared/config';
import { ListSkeleton, useBottomClearance, useRefreshControl, VirtualList } from '@/shared/ui';

interface LedgerListProps<Item> extends FlashListProps<Item> {
  /** Its next page is loaded at the end of the list. */
  pagedQuery: UseInfiniteQueryResult;
  onRefresh(): unknown;
}

/** The paged, refreshable list of the expense screens. */
export function LedgerList<Item>({
  pagedQuery,
  onRefresh,
  ...listProps
}: LedgerListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomClearance();

  return (
    <VirtualList
      {...listProps}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={() => {
        if (pagedQuery.hasNextPage) void pagedQuery.fetchNextPage({ cancelRefetch: false });
      }}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      ListFooterComponent={pagedQuery.isFetchingNextPage ? <ListSkeleton rowCount={2} /> : null}
    />
  );
}

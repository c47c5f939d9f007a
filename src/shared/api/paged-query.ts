import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ApiError } from './api-error';
import { TRANSIENT_QUERY_OPTIONS } from './query-client';

const MAX_STORED_PAGE_COUNT = 4;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<Page<Item>>;
  isEnabled?: boolean;
  isTransient?: boolean;
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

function trimPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return {
    pages: pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

/** Reads a `{ items, nextCursor }` list. `data` holds the items of every loaded page. */
export function usePagedQuery<Item>(
  options: PagedQueryOptions<Item>,
): UseInfiniteQueryResult<Item[], ApiError> {
  return useInfiniteQuery({
    queryKey: [...options.queryKey, 'pages'],
    queryFn: ({ pageParam, signal }) => options.fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage: Page<Item>) => lastPage.nextCursor,
    select: flattenPages,
    enabled: options.isEnabled,
    ...(options.isTransient ? TRANSIENT_QUERY_OPTIONS : { meta: { trimForStorage: trimPages } }),
  });
}

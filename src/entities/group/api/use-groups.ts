import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import {
  getListGroupsQueryKey,
  listGroups,
  usePagedQuery,
  type ApiError,
  type GroupListItem,
} from '@/shared/api';

export function useGroups(): UseInfiniteQueryResult<GroupListItem[], ApiError> {
  return usePagedQuery({
    queryKey: getListGroupsQueryKey(),
    fetchPage: (cursor, signal) => listGroups({ cursor }, undefined, signal),
  });
}

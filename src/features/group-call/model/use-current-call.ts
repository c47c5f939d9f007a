import type { UseQueryResult } from '@tanstack/react-query';

import {
  TRANSIENT_QUERY_OPTIONS,
  useGetCurrentCall,
  type ApiError,
  type CurrentCall,
} from '@/shared/api';

/** The query is not stored, because a stored call would show as in progress after its end. */
export function useCurrentCall(eventId: string): UseQueryResult<CurrentCall, ApiError> {
  return useGetCurrentCall<CurrentCall>(eventId, { query: TRANSIENT_QUERY_OPTIONS });
}

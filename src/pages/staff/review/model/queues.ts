import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import {
  getListOpenReportsQueryKey,
  getListPendingVerificationsQueryKey,
  listOpenReports,
  listPendingVerifications,
  usePagedQuery,
  type ApiError,
  type MessageReport,
  type PendingVerification,
} from '@/shared/api';

// Both queues hold other people's private data, so neither is stored on the phone.

export type QueueName = 'verifications' | 'reports';
export type QueueQuery<Item> = UseInfiniteQueryResult<Item[], ApiError>;

export function useVerificationQueue(): QueueQuery<PendingVerification> {
  return usePagedQuery({
    queryKey: getListPendingVerificationsQueryKey(),
    fetchPage: (cursor, signal) => listPendingVerifications({ cursor }, { signal }),
    isTransient: true,
  });
}

export function useReportQueue(): QueueQuery<MessageReport> {
  return usePagedQuery({
    queryKey: getListOpenReportsQueryKey(),
    fetchPage: (cursor, signal) => listOpenReports({ cursor }, { signal }),
    isTransient: true,
  });
}

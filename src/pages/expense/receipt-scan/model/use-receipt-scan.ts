import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { TRANSIENT_QUERY_OPTIONS, type ReceiptScan } from '@/shared/api';
import { sendLocalFile, type LocalImage } from '@/shared/media-files';

export function useReceiptScan(image: LocalImage, currency: string): UseQueryResult<ReceiptScan> {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['receiptScan', image.fileName, currency],
    queryFn: ({ signal }) =>
      sendLocalFile<ReceiptScan>(image, {
        method: 'POST',
        path: `/receipts/scan?currency=${currency}`,
        signal,
      }),
    // A reconnect invalidates every query, and the same photo would give the same result.
    staleTime: 'static',
    retry: false,
  });
}

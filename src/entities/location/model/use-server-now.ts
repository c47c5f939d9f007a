import { useNow } from '@/shared/lib/use-now';

import { getServerTimeMs } from './server-clock';

const REFRESH_INTERVAL_MS = 15_000;

/** The time against which the ages of positions are shown. */
export function useServerNow(): number {
  return getServerTimeMs(useNow(REFRESH_INTERVAL_MS));
}

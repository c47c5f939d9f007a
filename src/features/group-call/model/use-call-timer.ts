import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';

import type { Call } from '@/shared/api';
import { useNow } from '@/shared/lib/use-now';

dayjs.extend(duration);

/** Returns the call's length, such as "4:05" or "1:04:05", and renders again each second. */
export function useCallTimer(call: Call | undefined): string | undefined {
  const nowMs = useNow(1000);
  if (!call) return undefined;
  // The phone's clock can be behind the server's.
  const elapsed = dayjs.duration(Math.max(0, nowMs - Date.parse(call.startedAt)));
  const hours = Math.floor(elapsed.asHours());
  return hours > 0 ? `${hours}:${elapsed.format('mm:ss')}` : elapsed.format('m:ss');
}

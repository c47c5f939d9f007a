import { useMemo } from 'react';

import { isAccurateFix } from '@/entities/location';
import type { PingInput } from '@/shared/api';
import { useOutboxEntries } from '@/shared/outbox';

import { pingOperation } from './operations';

/** The user's own pings that are still in the outbox, in time order, without the inaccurate ones. */
export function useUnsentPath(eventId: string): PingInput[] {
  const entries = useOutboxEntries(pingOperation);
  return useMemo(
    () =>
      entries
        .filter(({ payload }) => payload.eventId === eventId && isAccurateFix(payload.ping))
        .map(({ payload }) => payload.ping),
    [entries, eventId],
  );
}

import type { ReactNode } from 'react';

import { getEventPhase, useEvents } from '@/entities/event';
import { useEventLocations } from '@/entities/location';
import { useParticipants } from '@/entities/participant';
import { useNow } from '@/shared/lib/use-now';

const MAX_SYNCED_EVENT_COUNT = 3;
const PHASE_CHECK_INTERVAL_MS = 60_000;

function EventPositionSync({ eventId }: { eventId: string }): ReactNode {
  useEventLocations(eventId);
  useParticipants(eventId);
  return null;
}

/**
 * Observes the members and positions of the events in progress, so that the last positions are on
 * the phone when the connection is lost, whether or not the map was opened.
 */
export function LiveTripSync(): ReactNode {
  const nowMs = useNow(PHASE_CHECK_INTERVAL_MS);
  const { data: events = [] } = useEvents();

  return events
    .filter((event) => getEventPhase(event, nowMs) === 'live')
    .slice(-MAX_SYNCED_EVENT_COUNT)
    .map(({ id }) => <EventPositionSync key={id} eventId={id} />);
}

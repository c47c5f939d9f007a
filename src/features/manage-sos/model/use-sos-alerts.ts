import { useListOpenSos, type Sos, type SosPosition } from '@/shared/api';
import { useOutboxEntries, type OutboxEntry } from '@/shared/outbox';
import { useCurrentUserId } from '@/shared/session';

import {
  positionOperation,
  raiseOperation,
  resolveOperation,
  respondOperation,
} from './operations';

export interface SosAlert extends Pick<
  Sos,
  'id' | 'eventId' | 'eventTitle' | 'userId' | 'displayName' | 'at' | 'responders'
> {
  position: SosPosition | null;
  isOwn: boolean;
  /** Set until the server has acknowledged the SOS. */
  unsentEntry?: OutboxEntry;
  ownResponse?: 'pending' | 'sent';
}

function getPosition({ lat, lng, accuracyM, positionAt }: Sos): SosPosition | null {
  return lat === null || lng === null || positionAt === null
    ? null
    : { lat, lng, accuracyM, positionAt };
}

/** The unresolved alerts of all events: the server's list combined with the outbox. */
export function useSosAlerts(): SosAlert[] {
  const userId = useCurrentUserId();
  const sentItems = useListOpenSos().data?.items ?? [];
  const raiseEntries = useOutboxEntries(raiseOperation);
  const positionEntries = useOutboxEntries(positionOperation);
  const respondedIds = useOutboxEntries(respondOperation).map(({ payload }) => payload.sosId);
  const resolvedIds = useOutboxEntries(resolveOperation).map(({ payload }) => payload.sosId);

  function getOwnResponse({ id, responders }: Sos): SosAlert['ownResponse'] {
    if (responders.some((responder) => responder.userId === userId)) return 'sent';
    return respondedIds.includes(id) ? 'pending' : undefined;
  }

  const unsentAlerts = raiseEntries
    .filter(({ payload }) => !sentItems.some(({ id }) => id === payload.sosId))
    .map((entry): SosAlert => ({
      ...entry.payload,
      id: entry.payload.sosId,
      userId,
      displayName: '',
      responders: [],
      isOwn: true,
      unsentEntry: entry,
    }));
  const sentAlerts = sentItems.map((sos): SosAlert => ({
    ...sos,
    position: getPosition(sos),
    isOwn: sos.userId === userId,
    ownResponse: getOwnResponse(sos),
  }));

  return [...unsentAlerts, ...sentAlerts]
    .filter(({ id }) => !resolvedIds.includes(id))
    .map((alert) => {
      const positionEntry = positionEntries.find(({ payload }) => payload.sosId === alert.id);
      return { ...alert, position: positionEntry?.payload.position ?? alert.position };
    });
}

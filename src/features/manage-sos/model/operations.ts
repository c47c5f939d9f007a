import { SOS_OPERATION_KIND } from '@/entities/location';
import {
  hasErrorCode,
  raiseSos,
  resolveSos,
  respondToSos,
  updateSosPosition,
  type Sos,
  type SosPosition,
} from '@/shared/api';
import { showErrorToast } from '@/shared/lib/run-request';
import type { OutboxOperation } from '@/shared/outbox';

import { receiveSos } from './sos-cache';

interface SosReference {
  sosId: string;
}

export interface OutgoingSos extends SosReference {
  eventId: string;
  eventTitle: string;
  at: string;
  position: SosPosition | null;
}

/** Each SOS has its own queue, so that nothing can be ahead of a new one. */
const getQueue = ({ sosId }: SosReference): string => `sos:${sosId}`;

/** A 404 is expected if the SOS was withdrawn before it reached the server. */
async function sendSosChange(request: Promise<Sos>): Promise<void> {
  try {
    receiveSos(await request);
  } catch (error) {
    if (hasErrorCode(error, 'permission_denied')) showErrorToast(error);
    else if (!hasErrorCode(error, 'sos_not_found')) throw error;
  }
}

export async function sendSos(
  { eventId, sosId, at, position }: OutgoingSos,
  signal?: AbortSignal,
): Promise<void> {
  receiveSos(await raiseSos(eventId, { id: sosId, at, ...position }, { signal }));
}

export const raiseOperation: OutboxOperation<OutgoingSos> = {
  kind: SOS_OPERATION_KIND,
  isUrgent: true,
  getQueue,
  send: sendSos,
};

export const positionOperation: OutboxOperation<SosReference & { position: SosPosition }> = {
  kind: 'sos.position',
  isUrgent: true,
  isSilent: true,
  getQueue,
  send: ({ sosId, position }, signal) =>
    sendSosChange(updateSosPosition(sosId, position, { signal })),
};

export const respondOperation: OutboxOperation<SosReference> = {
  kind: 'sos.respond',
  getQueue,
  send: ({ sosId }, signal) => sendSosChange(respondToSos(sosId, { signal })),
};

export const resolveOperation: OutboxOperation<SosReference> = {
  kind: 'sos.resolve',
  getQueue,
  send: ({ sosId }, signal) => sendSosChange(resolveSos(sosId, { signal })),
};

export const sosOperations: OutboxOperation[] = [
  raiseOperation,
  positionOperation,
  respondOperation,
  resolveOperation,
];

import { updateCachedMember } from '@/entities/location';
import {
  hasErrorCode,
  recordPings,
  setLocationSharing,
  type PingInput,
  type SharingInput,
} from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { outbox, type OutboxOperation } from '@/shared/outbox';
import { getCurrentUserId } from '@/shared/session';
import { showToast } from '@/shared/ui';

import { findSharing, updateSharing } from './sharing-store';

/** About 40 kB, which a weak signal can upload within the request timeout. */
const MAX_BATCH_SIZE = 200;
const MAX_SMALL_BATCH_SIZE = 10;

interface SharingChange {
  eventId: string;
  input: SharingInput;
}

/** Turns this phone's switch off, because the server has ended the sharing. */
export function applyServerStop(eventId: string): void {
  const sharing = findSharing(eventId);
  if (!sharing?.startedAt) return;
  updateSharing(eventId, { startedAt: null });
  showToast(i18n.t('location:sharing.ended', { title: sharing.title }));
}

async function stopSharingIfRefused(eventId: string, request: Promise<unknown>): Promise<void> {
  try {
    await request;
  } catch (error) {
    const isRefusal = ['event_not_found', 'sharing_unavailable'].some((code) =>
      hasErrorCode(error, code),
    );
    if (!isRefusal) throw error;
    applyServerStop(eventId);
  }
}

async function sendSharingChange(
  { eventId, input }: SharingChange,
  signal: AbortSignal,
): Promise<void> {
  await stopSharingIfRefused(eventId, setLocationSharing(eventId, input, { signal }));
  if (input.isSharing) return;
  updateCachedMember(eventId, getCurrentUserId(), (member) => ({
    ...member,
    isSharing: false,
    position: null,
  }));
}

/** It has its own queue, so that a switch-off never waits for a backlog of pings. */
export const sharingOperation: OutboxOperation<SharingChange> = {
  kind: 'location.sharing',
  isSilent: true,
  getQueue: ({ eventId }) => `location-sharing:${eventId}`,
  send: sendSharingChange,
};

export const pingOperation: OutboxOperation<{ eventId: string; ping: PingInput }> = {
  kind: 'location.ping',
  getQueue: ({ eventId }) => `location-pings:${eventId}`,
  selectBatch: (entries) => entries.slice(-MAX_BATCH_SIZE),
  async sendBatch(payloads, signal) {
    const eventId = payloads[0]?.eventId;
    if (!eventId) return;
    // The server ignores a ping unless it already knows that the switch was on.
    for (const { payload, status } of outbox.listEntries(sharingOperation)) {
      if (payload.eventId === eventId && status !== 'rejected')
        await sendSharingChange(payload, signal);
    }

    // The newest ping goes alone first, so that the pin moves even if a large batch times out.
    const allPings = payloads.map(({ ping }) => ping);
    const batches =
      allPings.length > MAX_SMALL_BATCH_SIZE
        ? [allPings.slice(-1), allPings.slice(0, -1)]
        : [allPings];
    for (const pings of batches)
      await stopSharingIfRefused(eventId, recordPings(eventId, { pings }, { signal }));
  },
};

import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { getServerTimeMs } from '@/entities/location';
import type { Event } from '@/shared/api';
import { getDevice, type DevicePosition } from '@/shared/device';
import { i18n } from '@/shared/i18n';
import { outbox } from '@/shared/outbox';
import { confirmAction, showToast } from '@/shared/ui';

import { openSosSheet } from './alert-store';
import { convertDevicePosition } from './newest-position';
import {
  positionOperation,
  raiseOperation,
  resolveOperation,
  respondOperation,
  sendSos,
} from './operations';

const CACHED_POSITION_TIMEOUT_MS = 500;

function readCachedPosition(): Promise<DevicePosition | null> {
  const timeout = new Promise<null>((resolve) =>
    setTimeout(() => resolve(null), CACHED_POSITION_TIMEOUT_MS),
  );
  return Promise.race([getDevice().location.getLastKnownPosition(), timeout]);
}

async function queueFreshPosition(sosId: string): Promise<void> {
  const { location } = getDevice();
  await location.requestForegroundAccess();
  const position = await location.getCurrentPosition();
  if (position)
    await outbox.enqueue(positionOperation, { sosId, position: convertDevicePosition(position) });
}

/** The SOS waits neither for a permission prompt nor for the GPS. A fresh position follows it. */
export async function queueSos(event: Event): Promise<void> {
  const sosId = randomUUID();
  const at = new Date(getServerTimeMs()).toISOString();
  const position = await readCachedPosition();
  const sos = {
    sosId,
    at,
    eventId: event.id,
    eventTitle: event.title,
    position: position && convertDevicePosition(position),
  };
  // If the phone's storage is full, the SOS is sent without being stored.
  await outbox.enqueue(raiseOperation, sos).catch(() => sendSos(sos));
  openSosSheet(sosId);
  void Promise.allSettled([queueFreshPosition(sosId)]);
}

export function queueResponse(sosId: string): Promise<void> {
  return outbox.enqueue(respondOperation, { sosId });
}

export async function confirmResolution(sosId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('sos:resolveTitle'),
    message: i18n.t('sos:resolveMessage'),
    confirmLabel: i18n.t('sos:resolveConfirm'),
  });
  if (!isConfirmed) return;

  // An unsent SOS is withdrawn. It is resolved too, in case only its response was lost.
  const unsentEntries = outbox
    .listEntries(raiseOperation)
    .filter(({ payload }) => payload.sosId === sosId);
  await outbox.enqueue(resolveOperation, { sosId });
  await outbox.discardEntries(unsentEntries.map((entry) => entry.id));
  const isDelayed = unsentEntries.length === 0 && !onlineManager.isOnline();
  showToast(i18n.t(isDelayed ? 'sos:resolvedOffline' : 'sos:resolved'));
}

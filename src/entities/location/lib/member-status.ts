import type { MemberLocation } from '@/shared/api';
import type { MapPoint } from '@/shared/device';
import { i18n } from '@/shared/i18n';
import { formatAge } from '@/shared/lib/dates';

import { formatOffset, formatPastAge } from './location-text';

/** Three times the longest ping interval. */
const SIGNAL_TIMEOUT_MS = 3 * 60_000;

export type MemberStatus = 'moving' | 'resting' | 'noSignal' | 'locating' | 'notSharing';

export function getMemberStatus(location: MemberLocation | undefined, nowMs: number): MemberStatus {
  if (!location?.isSharing) return 'notSharing';
  if (!location.position) return 'locating';
  if (location.position.isStationary) return 'resting';
  return nowMs - Date.parse(location.position.at) > SIGNAL_TIMEOUT_MS ? 'noSignal' : 'moving';
}

/** "Moving · 31 km east · now" or "Not sharing · last seen 2 h ago". */
export function describeMemberStatus(
  location: MemberLocation | undefined,
  ownPosition: MapPoint | null,
  nowMs: number,
): string {
  const status = getMemberStatus(location, nowMs);
  const { position, lastPingAt } = location ?? {};
  const parts: string[] = [i18n.t(`location:status.${status}`)];
  if (position && status !== 'noSignal') {
    if (ownPosition) parts.push(formatOffset(ownPosition, position));
    parts.push(formatAge(position.at, nowMs));
  } else if (lastPingAt) {
    parts.push(i18n.t('location:status.lastSeen', { age: formatPastAge(lastPingAt, nowMs) }));
  }
  return parts.join(' · ');
}

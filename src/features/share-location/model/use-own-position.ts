import { useQuery } from '@tanstack/react-query';

import { TRANSIENT_QUERY_OPTIONS } from '@/shared/api';
import { getDevice, type DevicePosition } from '@/shared/device';

import { useActiveSharing } from './sharing-store';
import { isAccessGranted, useTrackerStatus } from './tracker-status';

const POLLING_INTERVAL_MS = 30_000;

/**
 * The phone's position, for display only. It works offline and without sharing, and never prompts.
 * While `isVisible` is false, it keeps the last position and does not read the GPS.
 */
export function useOwnPosition(isEnabled: boolean, isVisible = true): DevicePosition | null {
  const isTracking = useActiveSharing().length > 0;
  const { access, lastPosition } = useTrackerStatus();
  const { data: polledPosition } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['ownPosition'],
    queryFn: () => getDevice().location.getCurrentPosition(),
    enabled: isEnabled && isVisible && isAccessGranted(access),
    networkMode: 'always',
    refetchInterval: isTracking ? false : POLLING_INTERVAL_MS,
  });
  if (!isEnabled) return null;
  return (isTracking ? lastPosition : undefined) ?? polledPosition ?? null;
}

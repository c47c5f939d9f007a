import { create } from 'zustand';

import type { DevicePosition, LocationAccess } from '@/shared/device';
import { registerUserDataCleanup } from '@/shared/user-data';

interface TrackerStatus {
  access?: LocationAccess;
  /** `access` is also `denied` before the first request, which is not a refusal. */
  wasAccessRequested?: boolean;
  /** True if the system refused to start location updates. */
  isRefused?: boolean;
  lastPosition?: DevicePosition;
  /** The event whose sharing switch is on the screen. */
  visibleSwitchEventId?: string;
}

export const useTrackerStatus = create<TrackerStatus>(() => ({}));

registerUserDataCleanup(() => useTrackerStatus.setState({}, true));

export function isAccessGranted(access: LocationAccess | undefined): boolean {
  return access === 'foreground' || access === 'background';
}

/** Whether the phone is known to deliver no positions. */
export function useIsLocationBlocked(): boolean {
  return useTrackerStatus(
    ({ access, isRefused = false }) =>
      isRefused || (access !== undefined && !isAccessGranted(access)),
  );
}

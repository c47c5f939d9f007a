export {
  fetchEventLocations,
  receivePing,
  updateCachedMember,
  useEventLocations,
} from './api/location-queries';
export { calculateOffset, isAccurateFix } from './lib/geometry';
export {
  formatAccuracy,
  formatCoordinates,
  formatOffset,
  formatPastAge,
  formatRecentTime,
} from './lib/location-text';
export { openInMapsApp } from './lib/maps-app';
export { describeMemberStatus, getMemberStatus, type MemberStatus } from './lib/member-status';
export { isSharingOpen } from './lib/sharing-window';
export { correctPositionTime, getServerTimeMs, loadClockOffset } from './model/server-clock';
export { hasUnsentSos, SOS_OPERATION_KIND } from './model/unsent-sos';
export { useServerNow } from './model/use-server-now';

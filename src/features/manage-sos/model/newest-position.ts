import { correctPositionTime, isAccurateFix } from '@/entities/location';
import type { LocationPing, SosPosition } from '@/shared/api';
import type { DevicePosition } from '@/shared/device';

export function convertDevicePosition({
  lat,
  lng,
  accuracyM,
  timestampMs,
}: DevicePosition): SosPosition {
  return {
    lat,
    lng,
    accuracyM,
    positionAt: new Date(correctPositionTime(timestampMs)).toISOString(),
  };
}

/** The sender can move on after raising an SOS, so a later, accurate fix replaces its position. */
export function selectNewestPosition(
  sosPosition: SosPosition | null,
  latestFix: LocationPing | DevicePosition | null,
): SosPosition | null {
  if (!latestFix) return sosPosition;
  const position =
    'at' in latestFix
      ? { ...latestFix, positionAt: latestFix.at }
      : convertDevicePosition(latestFix);
  if (!sosPosition) return position;
  return position.positionAt > sosPosition.positionAt && isAccurateFix(latestFix)
    ? position
    : sosPosition;
}

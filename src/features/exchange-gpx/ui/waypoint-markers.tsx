import { View } from 'react-native';

import type { Place } from '@/shared/api';
import { SHADOWS } from '@/shared/config';
import type { MapMarker } from '@/shared/map';
import { showToast } from '@/shared/ui';

const waypointPin = (
  <View className="h-11 w-11 items-center justify-center">
    <View
      className="h-4 w-4 rounded-full border-4 border-primary bg-background"
      style={SHADOWS.control}
    />
  </View>
);

/** A press shows the waypoint's name. */
export function buildWaypointMarkers(waypoints: Place[]): MapMarker[] {
  return waypoints.map((waypoint, index) => ({
    id: `waypoint-${index}`,
    position: waypoint,
    label: waypoint.label,
    view: waypointPin,
    onPress: () => showToast(waypoint.label),
  }));
}

import { useMemo } from 'react';

import { useGetImportedRoute, type Place } from '@/shared/api';
import type { MapPoint } from '@/shared/device';
import { decodePolyline } from '@/shared/map';

/** Both lists are empty if the event has no imported route. */
export function useImportedRoute(eventId: string): { lines: MapPoint[][]; waypoints: Place[] } {
  const route = useGetImportedRoute(eventId).data?.route;
  return useMemo(
    () => ({
      lines: route?.polylines.map(decodePolyline) ?? [],
      waypoints: route?.waypoints ?? [],
    }),
    [route],
  );
}

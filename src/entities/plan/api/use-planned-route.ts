import { useMemo } from 'react';

import { useGetPlan } from '@/shared/api';
import type { MapPoint } from '@/shared/device';
import { decodePolyline } from '@/shared/map';

/** Returns one segment for each leg of the event's plan. */
export function usePlannedRoute(eventId: string): MapPoint[][] {
  const days = useGetPlan(eventId).data?.days;
  return useMemo(
    () => (days ?? []).flatMap((day) => day.legs.map((leg) => decodePolyline(leg.polyline))),
    [days],
  );
}

import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanStop } from '@/shared/api';
import { SHADOWS } from '@/shared/config';
import { MapView, type MapLine, type MapMarker } from '@/shared/map';
import { useThemeColors } from '@/shared/ui';

import { createStopNumbering, type ItineraryDay } from '../lib/itinerary';
import { splitRouteSegments } from '../lib/route-segments';
import { StopNumber } from './StopNumber';

const MAX_FIT_ZOOM = 10;

/** `user` leaves the camera where the user has moved it. */
export type PlanMapFocus = 'plan' | 'day' | 'user';

interface PlanMapProps {
  days: ItineraryDay[];
  dayIndex: number;
  focus: PlanMapFocus;
  onUserGesture(): void;
}

/** Shows the whole route, every stop of the selected day, and the last stop of the other days. */
export function PlanMap({ days, dayIndex, focus, onUserGesture }: PlanMapProps): ReactNode {
  const { t } = useTranslation('plan');
  const color = useThemeColors().primary;
  const routes = useMemo(
    () => days.map(({ stops, legs }) => ({ stops, ...splitRouteSegments(legs) })),
    [days],
  );
  const getStopNumber = createStopNumbering(days);
  const selectedStops = days[dayIndex]?.stops ?? [];

  function createMarker(stop: PlanStop, isSelected: boolean): MapMarker {
    const number = getStopNumber(stop);
    return {
      id: `${number}-${isSelected}`,
      position: stop,
      label: t('stopLabel', { number, label: stop.label }),
      zIndex: isSelected ? 1 : 0,
      view: (
        <View
          className={`rounded-full p-0.5 ${isSelected ? 'bg-card' : 'bg-primary'}`}
          style={SHADOWS.control}
        >
          <StopNumber number={number} isMuted={!isSelected} />
        </View>
      ),
    };
  }

  const markers = [
    ...days.flatMap(({ stops }) => stops.slice(-1)).map((stop) => createMarker(stop, false)),
    ...selectedStops.map((stop) => createMarker(stop, true)),
  ];
  const uniqueMarkers = [...new Map(markers.map((marker) => [marker.label, marker])).values()];
  const lines = routes.flatMap(({ onRoad, approximate }, index): MapLine[] => {
    const width = index === dayIndex ? 4.5 : 2.5;
    return [
      { id: `road-${index}`, segments: onRoad, color, width },
      {
        id: `approximate-${index}`,
        segments: approximate,
        color,
        width: width * 0.8,
        isDashed: true,
      },
    ];
  });
  const isDayFocused = focus === 'day' && selectedStops.length > 0;
  const points = routes
    .filter((_route, index) => !isDayFocused || index === dayIndex)
    .flatMap(({ stops, onRoad }) => [...stops, ...onRoad.flat()]);

  return (
    <MapView
      camera={focus === 'user' ? null : { kind: 'fit', points, maxZoom: MAX_FIT_ZOOM }}
      lines={lines}
      markers={uniqueMarkers}
      onUserGesture={onUserGesture}
    />
  );
}

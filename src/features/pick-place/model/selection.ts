import type { NearestPlace, Place } from '@/shared/api';
import type { MapPoint } from '@/shared/device';
import { i18n } from '@/shared/i18n';
import { formatDistance } from '@/shared/lib/measurements';

import { formatResultArea } from './search-result-text';

const TOWN_RADIUS_M = 3000;

export interface PlaceSelection {
  place: Place;
  /** The town, or the label that the place had before this edit. */
  title: string;
  area?: string;
  timezone?: string;
}

/** Names `point` after the nearest `town`, which is undefined without a connection. */
export function selectPoint(point: MapPoint, town: NearestPlace | undefined): PlaceSelection {
  const position = { lat: Number(point.lat.toFixed(5)), lng: Number(point.lng.toFixed(5)) };
  if (!town) {
    const label = i18n.t('place:pin.defaultLabel');
    return { place: { label, ...position }, title: label };
  }
  const label =
    town.distanceM <= TOWN_RADIUS_M
      ? town.label
      : i18n.t('place:pin.distanceFrom', {
          distance: formatDistance(town.distanceM),
          town: town.label,
        });
  return {
    place: { label, ...position },
    title: label,
    area: formatResultArea(town, []),
    timezone: town.timezone,
  };
}

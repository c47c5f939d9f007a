import { memo, useMemo, type ReactNode } from 'react';

import type { MapLineProps, MapPoint, MapRenderer } from '../../device';
import { wrapLng } from '../geometry/camera';
import { TOWN_DOT_LAYER_ID, TOWN_LABEL_LAYER_ID } from '../style/map-style';

const LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;
/** In line widths. */
const DASH_PATTERN = [0.8, 1.9];

export interface MapLine {
  id: string;
  /** Each segment is drawn as one stroke. The line is redrawn only when this is a new array. */
  segments: readonly (readonly MapPoint[])[];
  color: string;
  width?: number;
  opacity?: number;
  /** Dashed lines are drawn below solid ones. */
  isDashed?: boolean;
}

/** Longitudes continue past 180, so that a line across the antimeridian takes the short way. */
function convertToPositions(points: readonly MapPoint[]): number[][] {
  const firstLng = points[0]!.lng;
  return points.map(({ lat, lng }) => [firstLng + wrapLng(lng - firstLng), lat]);
}

export const LineLayer = memo(function LineLayer({
  Line,
  id,
  segments,
  color,
  width = 4,
  opacity = 1,
  isDashed = false,
}: MapLine & Pick<MapRenderer, 'Line'>): ReactNode {
  const geometry = useMemo(
    (): MapLineProps['geometry'] => ({
      type: 'MultiLineString',
      // MapLibre Native rejects the whole geometry if a segment has fewer than two points.
      coordinates: segments.filter((points) => points.length > 1).map(convertToPositions),
    }),
    [segments],
  );
  if (geometry.coordinates.length === 0) return null;

  // A native layer keeps a paint property that is no longer set, so a dashed line has its own id.
  const layerId = `${isDashed ? 'dashed' : 'solid'}-${id}`;
  return (
    <Line
      key={layerId}
      id={layerId}
      geometry={geometry}
      beforeId={isDashed ? TOWN_DOT_LAYER_ID : TOWN_LABEL_LAYER_ID}
      layout={LAYOUT}
      paint={{
        'line-color': color,
        'line-width': width,
        'line-opacity': opacity,
        ...(isDashed && { 'line-dasharray': DASH_PATTERN }),
      }}
    />
  );
});

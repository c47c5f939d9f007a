import { Marker as BrowserMarker, type GeoJSONSource } from 'maplibre-gl';
import { use, useEffect, useRef, type ReactNode } from 'react';

import type { MapLineProps, MapMarkerProps } from '@/shared/device';

import { applyPaint, MapContext } from './Canvas';

export function Line({ id, geometry, paint, layout, beforeId }: MapLineProps): ReactNode {
  const map = use(MapContext);

  useEffect(() => {
    map?.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    map?.addLayer({ id, type: 'line', source: id, layout });
    return () => void map?.removeLayer(id).removeSource(id);
  }, [map, id, layout]);
  useEffect(() => void map?.moveLayer(id, beforeId), [map, id, beforeId]);
  useEffect(() => void map?.getSource<GeoJSONSource>(id)?.setData(geometry), [map, id, geometry]);
  useEffect(() => {
    if (map) applyPaint(map, id, paint);
  }, [map, id, paint]);

  return null;
}

export function Marker({
  position: { lat, lng },
  zIndex,
  onPress,
  children,
}: MapMarkerProps): ReactNode {
  const map = use(MapContext);
  const elementRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (!map) return undefined;
    const marker = new BrowserMarker({ element: elementRef.current! })
      .setLngLat([lng, lat])
      .addTo(map);
    return () => void marker.remove();
  }, [map, lat, lng]);

  // MapLibre moves the inner element. React only ever inserts and removes the outer one.
  return (
    <div hidden>
      <div ref={elementRef} role="group" style={{ zIndex }} onClick={() => onPress?.()}>
        {children}
      </div>
    </div>
  );
}

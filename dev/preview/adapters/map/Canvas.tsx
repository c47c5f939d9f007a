import { Map as BrowserMap } from 'maplibre-gl';
import { createContext, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import type { MapCanvasProps } from '@/shared/device';

/** Null until the style has loaded. */
export const MapContext = createContext<BrowserMap | null>(null);

export function Canvas(props: MapCanvasProps): ReactNode {
  const { mapStyle, targetViewport, transitionMs, children } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<BrowserMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current!;
    const { mapStyle: style, initialViewport, minZoom, maxZoom } = getProps();
    const newMap = new BrowserMap({
      ...initialViewport,
      container,
      style,
      minZoom,
      maxZoom,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      // Headless Chromium renders in software, where each frame and pixel is expensive.
      fadeDuration: 0,
      pixelRatio: Math.min(devicePixelRatio, 1.5),
    });
    newMap.touchZoomRotate.disableRotation();
    newMap.on('style.load', () => setMap(newMap));
    newMap.on('movestart', (event) => event.originalEvent && getProps().onUserGesture?.());
    newMap.on('moveend', () =>
      getProps().onViewportChange({ center: newMap.getCenter(), zoom: newMap.getZoom() }),
    );
    // Screenshots wait until no element has this attribute.
    newMap.on('render', () => container.toggleAttribute('data-map-rendering', true));
    newMap.on('idle', () => container.toggleAttribute('data-map-rendering', false));
    // Deferred, so that the children remove their layers first.
    return () => queueMicrotask(() => newMap.remove());
  }, []);

  useEffect(() => {
    if (targetViewport) map?.easeTo({ ...targetViewport, duration: transitionMs });
  }, [map, targetViewport, transitionMs]);

  // The light and dark styles differ only in paint. `setStyle` would remove the lines.
  useEffect(() => {
    if (map) for (const layer of mapStyle.layers) applyPaint(map, layer.id, layer.paint);
  }, [map, mapStyle]);

  return (
    <div
      ref={containerRef}
      data-map-rendering
      style={{ position: 'absolute', inset: 0, zIndex: 0 }}
    >
      <MapContext value={map}>{children}</MapContext>
    </div>
  );
}

export function applyPaint(map: BrowserMap, layerId: string, paint: object = {}): void {
  for (const [name, value] of Object.entries(paint)) {
    map.setPaintProperty(layerId, name as Parameters<BrowserMap['setPaintProperty']>[1], value);
  }
}

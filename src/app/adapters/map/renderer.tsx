import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as NativeMap,
  Marker as NativeMarker,
  type CameraRef,
  type LngLat,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import type {
  MapCanvasProps,
  MapLineProps,
  MapMarkerProps,
  MapRenderer,
  MapViewport,
} from '@/shared/device';

import { loadAssetUrls } from './asset-urls';

function toViewState({ center, zoom }: MapViewport): { center: LngLat; zoom: number } {
  return { center: [center.lng, center.lat], zoom };
}

function Canvas({
  mapStyle,
  initialViewport,
  targetViewport,
  transitionMs,
  minZoom,
  maxZoom,
  onUserGesture,
  onViewportChange,
  children,
}: MapCanvasProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  // The native camera drops commands until it is attached, which happens when the style loads.
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  useEffect(() => {
    if (!isStyleLoaded || !targetViewport) return;
    cameraRef.current?.easeTo({ ...toViewState(targetViewport), duration: transitionMs });
  }, [isStyleLoaded, targetViewport, transitionMs]);

  return (
    <NativeMap
      mapStyle={mapStyle}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) onUserGesture?.();
      }}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        onViewportChange({ center: { lng: center[0], lat: center[1] }, zoom })
      }
    >
      <Camera
        ref={cameraRef}
        initialViewState={toViewState(initialViewport)}
        minZoom={minZoom}
        maxZoom={maxZoom}
      />
      {children}
    </NativeMap>
  );
}

function Line({ geometry, ...layer }: MapLineProps): ReactNode {
  return (
    <GeoJSONSource id={layer.id} data={geometry}>
      <Layer type="line" {...layer} />
    </GeoJSONSource>
  );
}

function Marker({ position, zIndex, onPress, children }: MapMarkerProps): ReactNode {
  return (
    <NativeMarker
      lngLat={[position.lng, position.lat]}
      style={{ zIndex }}
      onPress={() => onPress?.()}
    >
      {children}
    </NativeMarker>
  );
}

export async function loadRenderer(): Promise<MapRenderer> {
  return { Canvas, Line, Marker, assetUrls: await loadAssetUrls() };
}

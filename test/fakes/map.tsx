import { useEffect } from 'react';
import { Pressable, View } from 'react-native';

import type {
  MapCanvasProps,
  MapLineProps,
  MapMarkerProps,
  MapRenderer,
  MapViewport,
} from '@/shared/device';

export function createFakeMapAdapters() {
  let canvasProps: MapCanvasProps | undefined;
  const lines = new Map<string, MapLineProps>();

  function Canvas(props: MapCanvasProps) {
    useEffect(() => {
      canvasProps = props;
    });
    return <View testID="map-canvas">{props.children}</View>;
  }

  function Line(props: MapLineProps) {
    useEffect(() => {
      lines.set(props.id, props);
      return () => void lines.delete(props.id);
    });
    return null;
  }

  function Marker({ onPress, children }: MapMarkerProps) {
    return (
      <Pressable accessible={false} onPress={onPress}>
        {children}
      </Pressable>
    );
  }

  const assetUrls = { basemap: 'basemap', relief: 'relief', grid: 'grid', glyphs: 'glyphs' };
  const renderer: MapRenderer = { Canvas, Line, Marker, assetUrls };

  return {
    loadMapRenderer: async () => renderer,
    map: {
      listLines: () => [...lines.values()],
      getTargetViewport: () => canvasProps?.targetViewport,
      /** Simulates a gesture that ends at `viewport`. Call it inside `act`. */
      panTo(viewport: MapViewport) {
        canvasProps?.onUserGesture?.();
        canvasProps?.onViewportChange(viewport);
      },
    },
  };
}

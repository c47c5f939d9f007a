import { useQuery } from '@tanstack/react-query';
import { use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { TRANSIENT_QUERY_OPTIONS } from '../../api';
import { getDevice, type MapRenderer, type MapViewport } from '../../device';
import { ColorSchemeContext, ErrorState } from '../../ui';
import { MAX_ZOOM, MIN_ZOOM, resolveCamera, wrapLng, type MapCamera } from '../geometry/camera';
import { separateMarkers, type MarkerPlacement } from '../geometry/separate-markers';
import { MAP_COLORS } from '../style/map-colors';
import { buildMapStyle } from '../style/map-style';
import { MapInsetsContext } from './insets-context';
import { LineLayer, type MapLine } from './LineLayer';
import { MapLegend } from './MapLegend';

const TRANSITION_MS = 450;
const WORLD_VIEWPORT: MapViewport = { center: { lat: 30, lng: 15 }, zoom: MIN_ZOOM };

export interface MapMarker extends MarkerPlacement {
  id: string;
  /** Read by screen readers. */
  label: string;
  /** Centred on `position`. It needs a fixed size and holds no touchables. */
  view: ReactElement;
  onPress?(): void;
}

interface MapViewProps {
  /** The map moves when the camera's values change. Null leaves the map where it is. */
  camera: MapCamera | null;
  lines?: readonly MapLine[];
  markers?: readonly MapMarker[];
  /** Called when the user starts to pan or zoom. */
  onUserGesture?(): void;
  /** Called when the map has stopped moving. */
  onViewportChange?(viewport: MapViewport): void;
}

interface LoadedMapProps extends MapViewProps {
  renderer: MapRenderer;
  width: number;
  height: number;
}

/** Returns the same object for as long as the values of `viewport` are equal. */
function useStableViewport(viewport: MapViewport | null): MapViewport | null {
  const { lat = 0, lng = 0 } = viewport?.center ?? {};
  const zoom = viewport?.zoom;
  return useMemo(
    () => (zoom === undefined ? null : { center: { lat, lng }, zoom }),
    [lat, lng, zoom],
  );
}

function LoadedMap({
  renderer: { Canvas, Line, Marker, assetUrls },
  width,
  height,
  camera,
  lines = [],
  markers = [],
  onUserGesture,
  onViewportChange,
}: LoadedMapProps): ReactNode {
  const colorScheme = use(ColorSchemeContext);
  const insets = use(MapInsetsContext);
  const isMotionReduced = useReducedMotion();
  const mapStyle = useMemo(() => buildMapStyle(colorScheme, assetUrls), [colorScheme, assetUrls]);
  const [viewport, setViewport] = useState<MapViewport>();
  const frame = { width, height, ...insets };
  const targetViewport = useStableViewport(camera && resolveCamera(camera, frame, viewport?.zoom));
  const [initialViewport] = useState(targetViewport ?? WORLD_VIEWPORT);
  const currentViewport = viewport ?? initialViewport;
  const separatedMarkers = separateMarkers(markers, currentViewport, frame);

  function handleViewportChange({ center, zoom }: MapViewport): void {
    // Without rounding, floating-point noise in `zoom` would move a following camera again.
    const nextViewport = {
      center: { lat: center.lat, lng: wrapLng(center.lng) },
      zoom: Number(zoom.toFixed(2)),
    };
    setViewport(nextViewport);
    onViewportChange?.(nextViewport);
  }

  return (
    <>
      <Canvas
        mapStyle={mapStyle}
        initialViewport={initialViewport}
        targetViewport={targetViewport}
        transitionMs={isMotionReduced ? 0 : TRANSITION_MS}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        onUserGesture={onUserGesture}
        onViewportChange={handleViewportChange}
      >
        {lines.map((line) => (
          <LineLayer key={line.id} Line={Line} {...line} />
        ))}
        {separatedMarkers.map(({ id, position, label, view, zIndex = 0, onPress }) => (
          <Marker key={id} position={position} zIndex={zIndex} onPress={onPress}>
            <View
              accessible
              role={onPress ? 'button' : 'img'}
              aria-label={label}
              onAccessibilityTap={onPress}
            >
              {view}
            </View>
          </Marker>
        ))}
      </Canvas>
      <MapLegend viewport={currentViewport} bottom={insets.sheetHeight} />
    </>
  );
}

/** The bundled map. It fills its parent, and inside a MapSheetLayout it keeps clear of the sheet. */
export function MapView(props: MapViewProps): ReactNode {
  const colorScheme = use(ColorSchemeContext);
  const windowSize = useWindowDimensions();
  const [layout, setLayout] = useState<LayoutRectangle>();
  const { width, height } = layout ?? windowSize;
  const {
    data: renderer,
    error,
    refetch,
  } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['mapRenderer'],
    queryFn: () => getDevice().loadMapRenderer(),
    networkMode: 'always',
    staleTime: 'static',
  });

  return (
    <View
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: MAP_COLORS[colorScheme].land }}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setLayout(nativeEvent.layout)}
    >
      {renderer && <LoadedMap {...props} renderer={renderer} width={width} height={height} />}
      {error && <ErrorState isCompact error={error} onRetry={refetch} />}
    </View>
  );
}

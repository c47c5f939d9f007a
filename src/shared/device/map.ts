import type { LineLayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { MultiLineString } from 'geojson';
import type { ComponentType, ReactElement, ReactNode } from 'react';

export interface MapPoint {
  lat: number;
  lng: number;
}

export interface MapViewport {
  center: MapPoint;
  zoom: number;
}

export interface MapCanvasProps {
  mapStyle: StyleSpecification;
  initialViewport: MapViewport;
  /** The camera moves whenever this is a new object. */
  targetViewport: MapViewport | null;
  transitionMs: number;
  minZoom: number;
  maxZoom: number;
  /** Called when a pan or zoom gesture starts. */
  onUserGesture?(): void;
  /** Called when the camera has stopped. */
  onViewportChange(viewport: MapViewport): void;
  /** Lines and markers. */
  children: ReactNode;
}

export interface MapLineProps extends Pick<LineLayerSpecification, 'id' | 'paint' | 'layout'> {
  geometry: MultiLineString;
  /** The style layer that is drawn above the line. */
  beforeId: string;
}

export interface MapMarkerProps {
  position: MapPoint;
  zIndex: number;
  onPress?(): void;
  /** Centred on `position`. */
  children: ReactElement;
}

/** The URLs of the files in assets/map, in the form that the renderer's style takes. */
export type MapAssetUrls = Record<'basemap' | 'relief' | 'grid' | 'glyphs', string>;

export interface MapRenderer {
  Canvas: ComponentType<MapCanvasProps>;
  Line: ComponentType<MapLineProps>;
  Marker: ComponentType<MapMarkerProps>;
  assetUrls: MapAssetUrls;
}

export interface MapAdapters {
  /** Loads the map library and the bundled map files, which are not needed at start-up. */
  loadMapRenderer(): Promise<MapRenderer>;
}

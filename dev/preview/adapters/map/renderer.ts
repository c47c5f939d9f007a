import 'maplibre-gl/dist/maplibre-gl.css';

import { addProtocol, setWorkerUrl } from 'maplibre-gl';
import { Protocol } from 'pmtiles';

import type { MapRenderer } from '@/shared/device';

import { Canvas } from './Canvas';
import { Line, Marker } from './overlays';

// Both directories are symbolic links in dev/preview/public, which is served with range support.
const ASSETS_URL = `${location.origin}/map-assets`;
setWorkerUrl('/maplibre-gl/maplibre-gl-worker.mjs');
addProtocol('pmtiles', new Protocol().tile);

export const renderer: MapRenderer = {
  Canvas,
  Line,
  Marker,
  assetUrls: {
    basemap: `pmtiles://${ASSETS_URL}/basemap.pmtiles`,
    relief: `pmtiles://${ASSETS_URL}/relief.pmtiles`,
    grid: `${ASSETS_URL}/grid.pbf`,
    // MapLibre GL JS requires both tokens. One file holds the glyphs of every range.
    glyphs: `${ASSETS_URL}/glyphs.pbf#{fontstack}/{range}`,
  },
};

import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';

import type { ColorScheme } from '../../config';
import type { MapAssetUrls } from '../../device';
import { MAP_COLORS } from './map-colors';

export const TOWN_DOT_LAYER_ID = 'town-dots';
export const TOWN_LABEL_LAYER_ID = 'town-labels';

// The basemap is accurate to about 1 km, so a grid replaces it between these zoom levels.
const FADE_START_ZOOM = 10;
const FADE_END_ZOOM = 11.5;

/** The relief has about 4 km to a pixel, and blurs beyond this zoom. */
const RELIEF_FADE_START_ZOOM = 7;
const RELIEF_MAX_BRIGHTNESS = { light: 1, dark: 0.3 };

type ZoomInterpolation = ['interpolate', ['linear'], ['zoom'], number, number, number, number];

function interpolateByZoom(
  start: [zoom: number, value: number],
  end: [zoom: number, value: number],
): ZoomInterpolation {
  return ['interpolate', ['linear'], ['zoom'], ...start, ...end];
}

function fadeOut(opacity: number): ZoomInterpolation {
  return interpolateByZoom([FADE_START_ZOOM, opacity], [FADE_END_ZOOM, 0]);
}

function buildLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const colors = MAP_COLORS[colorScheme];
  const source = 'basemap';
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;

  return [
    { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
    {
      id: 'relief',
      type: 'raster',
      source: 'relief',
      maxzoom: FADE_START_ZOOM,
      paint: {
        'raster-opacity': interpolateByZoom([RELIEF_FADE_START_ZOOM, 0.6], [FADE_START_ZOOM, 0]),
        'raster-brightness-max': RELIEF_MAX_BRIGHTNESS[colorScheme],
        'raster-fade-duration': 0,
      },
    },
    {
      id: 'urban',
      type: 'fill',
      source,
      'source-layer': 'urban',
      paint: { 'fill-color': colors.urban, 'fill-opacity': fadeOut(0.6), 'fill-antialias': false },
    },
    {
      id: 'rivers',
      type: 'line',
      source,
      'source-layer': 'rivers',
      layout,
      paint: {
        'line-color': colors.river,
        'line-width': interpolateByZoom([3, 0.4], [10, 1.8]),
        'line-opacity': fadeOut(1),
      },
    },
    {
      id: 'water',
      type: 'fill',
      source,
      'source-layer': 'water',
      paint: { 'fill-color': colors.water, 'fill-opacity': fadeOut(1) },
    },
    {
      id: 'minor-roads',
      type: 'line',
      source,
      'source-layer': 'minor_roads',
      layout,
      paint: {
        'line-color': colors.minorRoad,
        'line-width': interpolateByZoom([5, 0.4], [10, 2]),
        'line-opacity': fadeOut(0.8),
      },
    },
    {
      id: 'major-roads',
      type: 'line',
      source,
      'source-layer': 'major_roads',
      layout,
      paint: {
        'line-color': colors.majorRoad,
        'line-width': interpolateByZoom([4, 0.6], [10, 2.4]),
        'line-opacity': fadeOut(0.9),
      },
    },
    {
      id: 'grid',
      type: 'line',
      source: 'grid',
      'source-layer': 'grid',
      minzoom: FADE_START_ZOOM,
      paint: {
        'line-color': colors.grid,
        'line-opacity': interpolateByZoom([FADE_START_ZOOM, 0], [FADE_END_ZOOM, 1]),
      },
    },
    {
      id: TOWN_DOT_LAYER_ID,
      type: 'circle',
      source,
      'source-layer': 'towns',
      minzoom: 9,
      paint: { 'circle-color': colors.label, 'circle-radius': 2, 'circle-opacity': 0.6 },
    },
    {
      id: TOWN_LABEL_LAYER_ID,
      type: 'symbol',
      source,
      'source-layer': 'towns',
      filter: ['<=', ['get', 'minZoom'], ['zoom']],
      layout: {
        'text-field': ['get', 'name'],
        'text-font': ['Inter Medium'],
        'text-size': ['case', ['get', 'isCity'], 12, 10.5],
        'text-anchor': 'bottom',
        'text-offset': [0, -0.3],
        'text-max-width': 8,
        'text-padding': 10,
        'symbol-sort-key': ['get', 'minZoom'],
      },
      paint: {
        'text-color': ['case', ['get', 'isCity'], colors.majorLabel, colors.label],
        'text-halo-color': colors.labelHalo,
        'text-halo-width': 1.1,
        'text-halo-blur': 0.4,
      },
    },
  ];
}

/** Every URL in the style is one of `assetUrls`, so the map makes no network request. */
export function buildMapStyle(
  colorScheme: ColorScheme,
  assetUrls: MapAssetUrls,
): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    glyphs: assetUrls.glyphs,
    sources: {
      basemap: { type: 'vector', url: assetUrls.basemap },
      relief: { type: 'raster', url: assetUrls.relief, tileSize: 256 },
      // The URL has no tile coordinates, so one tile repeats at every position and zoom.
      grid: { type: 'vector', tiles: [assetUrls.grid] },
    },
    layers: buildLayers(colorScheme),
  };
}

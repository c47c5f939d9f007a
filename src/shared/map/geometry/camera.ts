import type { MapPoint, MapViewport } from '../../device';
import { projectLat, RADIANS_PER_DEGREE, unprojectLat, WORLD_SIZE } from './mercator';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 17;

const DEFAULT_FIT_MAX_ZOOM = 14;
/** A single point is shown with the towns around it. */
const SINGLE_POINT_ZOOM = 9;
/** Keeps a marker at the edge of the fitted area fully visible. */
const FIT_MARGIN = 40;
const EQUATOR_LENGTH_M = 40_075_017;

export type MapCamera =
  | { kind: 'fit'; points: readonly MapPoint[]; maxZoom?: number }
  /** Without `zoom`, the current zoom is kept. */
  | { kind: 'center'; center: MapPoint; zoom?: number };

/** The heights that other elements cover at the map's edges. */
interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapFrame extends MapInsets {
  width: number;
  height: number;
}

export function wrapLng(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

function calculateExtent(values: number[]): { middle: number; span: number } {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { middle: (min + max) / 2, span: max - min };
}

/** Returns the viewport that shows `point` in the middle of the area between the insets. */
function centerOnPoint(point: MapPoint, zoom: number, { top, bottom }: MapInsets): MapViewport {
  const offsetY = (bottom - top) / 2 / (WORLD_SIZE * 2 ** zoom);
  return { center: { lat: unprojectLat(projectLat(point.lat) + offsetY), lng: point.lng }, zoom };
}

function fitPoints(
  points: readonly MapPoint[],
  maxZoom: number,
  frame: MapFrame,
): MapViewport | null {
  const [firstPoint] = points;
  if (!firstPoint) return null;

  // Longitudes count from the first point, so that a route can cross the antimeridian.
  const x = calculateExtent(points.map(({ lng }) => wrapLng(lng - firstPoint.lng) / 360));
  const y = calculateExtent(points.map(({ lat }) => projectLat(lat)));
  const width = Math.max(frame.width - 2 * FIT_MARGIN, FIT_MARGIN);
  const height = Math.max(frame.height - frame.top - frame.bottom - 2 * FIT_MARGIN, FIT_MARGIN);
  const worldSize = Math.min(width / x.span, height / y.span);
  const zoom = Number.isFinite(worldSize) ? Math.log2(worldSize / WORLD_SIZE) : SINGLE_POINT_ZOOM;
  const middle = { lat: unprojectLat(y.middle), lng: wrapLng(firstPoint.lng + x.middle * 360) };
  return centerOnPoint(middle, Math.max(MIN_ZOOM, Math.min(maxZoom, zoom)), frame);
}

/** Returns null for a `fit` camera without points. */
export function resolveCamera(
  camera: MapCamera,
  frame: MapFrame,
  currentZoom = SINGLE_POINT_ZOOM,
): MapViewport | null {
  return camera.kind === 'fit'
    ? fitPoints(camera.points, camera.maxZoom ?? DEFAULT_FIT_MAX_ZOOM, frame)
    : centerOnPoint(camera.center, camera.zoom ?? currentZoom, frame);
}

/** Returns the longest distance of the form 1, 2 or 5 × 10ⁿ m that fits `maxWidth` points. */
export function calculateScale(
  { center, zoom }: MapViewport,
  maxWidth: number,
): { distanceM: number; width: number } {
  const metresPerPoint =
    (EQUATOR_LENGTH_M * Math.cos(center.lat * RADIANS_PER_DEGREE)) / (WORLD_SIZE * 2 ** zoom);
  const maxDistanceM = metresPerPoint * maxWidth;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const factor = [5, 2].find((candidate) => candidate * magnitude <= maxDistanceM) ?? 1;
  return { distanceM: factor * magnitude, width: (factor * magnitude) / metresPerPoint };
}

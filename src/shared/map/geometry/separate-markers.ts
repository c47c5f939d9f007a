import type { MapPoint, MapViewport } from '../../device';
import { wrapLng, type MapFrame } from './camera';
import { projectLat, unprojectLat, WORLD_SIZE } from './mercator';

/** In points, between the centres of two markers. */
const MIN_DISTANCE = 34;
/** In points, between the centre of a moved marker and the frame's sides and insets. */
const EDGE_MARGIN = 32;
const OFFSET_LENGTHS = [18, 36, 64, 100];
const DIRECTION_COUNT = 12;

export interface MarkerPlacement {
  position: MapPoint;
  zIndex?: number;
  /** Moves the marker off the others that have this option. */
  avoidsOverlap?: boolean;
}

interface ScreenPoint {
  x: number;
  y: number;
}

/** Shortest first. */
const OFFSETS: ScreenPoint[] = OFFSET_LENGTHS.flatMap((length) =>
  Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
    return { x: length * Math.cos(angle), y: length * Math.sin(angle) };
  }),
);

function projectToScreen(
  { lat, lng }: MapPoint,
  { center, zoom }: MapViewport,
  frame: MapFrame,
): ScreenPoint {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  return {
    x: frame.width / 2 + (wrapLng(lng - center.lng) / 360) * worldSize,
    y: frame.height / 2 + (projectLat(lat) - projectLat(center.lat)) * worldSize,
  };
}

function shiftPosition({ lat, lng }: MapPoint, offset: ScreenPoint, zoom: number): MapPoint {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  return {
    lat: unprojectLat(projectLat(lat) + offset.y / worldSize),
    lng: lng + (offset.x / worldSize) * 360,
  };
}

function shiftPoint({ x, y }: ScreenPoint, offset: ScreenPoint): ScreenPoint {
  return { x: x + offset.x, y: y + offset.y };
}

/** Returns how far `point` lies outside the part of `frame` that nothing covers, or 0. */
function calculateOverflow({ x, y }: ScreenPoint, frame: MapFrame): number {
  const overflowX = EDGE_MARGIN - Math.min(x, frame.width - x);
  const overflowY = EDGE_MARGIN - Math.min(y - frame.top, frame.height - frame.bottom - y);
  return Math.max(0, overflowX) + Math.max(0, overflowY);
}

/**
 * Moves each overlapping marker to the nearest free offset, in descending `zIndex`, and never
 * further off the screen or under an inset. A marker without such an offset keeps its position.
 */
export function separateMarkers<Marker extends MarkerPlacement>(
  markers: readonly Marker[],
  viewport: MapViewport,
  frame: MapFrame,
): Marker[] {
  const movableMarkers = markers
    .filter(({ avoidsOverlap }) => avoidsOverlap)
    .sort((first, second) => (second.zIndex ?? 0) - (first.zIndex ?? 0));
  const occupiedPoints: ScreenPoint[] = [];
  const isFree = ({ x, y }: ScreenPoint): boolean =>
    occupiedPoints.every((point) => Math.hypot(point.x - x, point.y - y) >= MIN_DISTANCE);
  const movedMarkers = new Map<Marker, Marker>();

  for (const marker of movableMarkers) {
    const point = projectToScreen(marker.position, viewport, frame);
    if (isFree(point)) {
      occupiedPoints.push(point);
      continue;
    }
    const maxOverflow = calculateOverflow(point, frame);
    const offset = OFFSETS.find((candidate) => {
      const shiftedPoint = shiftPoint(point, candidate);
      return calculateOverflow(shiftedPoint, frame) <= maxOverflow && isFree(shiftedPoint);
    });
    if (!offset) continue;
    occupiedPoints.push(shiftPoint(point, offset));
    const position = shiftPosition(marker.position, offset, viewport.zoom);
    movedMarkers.set(marker, { ...marker, position });
  }
  return markers.map((marker) => movedMarkers.get(marker) ?? marker);
}

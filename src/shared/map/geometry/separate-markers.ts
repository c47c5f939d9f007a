import type { MapPoint } from '../../device';
import { projectLat, unprojectLat, WORLD_SIZE } from './mercator';

/** In points, between the centres of two markers. */
const MIN_DISTANCE = 34;
const OFFSET_LENGTHS = [18, 36, 64];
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

/**
 * Moves each overlapping marker to the nearest free offset at `zoom`, in descending `zIndex`.
 * A marker without a free offset keeps its position.
 */
export function separateMarkers<Marker extends MarkerPlacement>(
  markers: readonly Marker[],
  zoom: number,
): Marker[] {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  const movableMarkers = markers
    .filter(({ avoidsOverlap }) => avoidsOverlap)
    .sort((first, second) => (second.zIndex ?? 0) - (first.zIndex ?? 0));
  const occupiedPoints: ScreenPoint[] = [];
  const isFree = ({ x, y }: ScreenPoint): boolean =>
    occupiedPoints.every((point) => Math.hypot(point.x - x, point.y - y) >= MIN_DISTANCE);
  const movedMarkers = new Map<Marker, Marker>();

  for (const marker of movableMarkers) {
    const x = (marker.position.lng / 360) * worldSize;
    const y = projectLat(marker.position.lat) * worldSize;
    if (isFree({ x, y })) {
      occupiedPoints.push({ x, y });
      continue;
    }
    const point = OFFSETS.map((offset) => ({ x: x + offset.x, y: y + offset.y })).find(isFree);
    if (!point) continue;
    occupiedPoints.push(point);
    const position = { lat: unprojectLat(point.y / worldSize), lng: (point.x / worldSize) * 360 };
    movedMarkers.set(marker, { ...marker, position });
  }
  return markers.map((marker) => movedMarkers.get(marker) ?? marker);
}

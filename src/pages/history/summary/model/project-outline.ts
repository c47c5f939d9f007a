import type { MapPoint } from '@/shared/device';
import { wrapLng } from '@/shared/map';

interface PlanePoint {
  x: number;
  y: number;
}

/** Centres `lines` on the origin, north up, and scales their longer side to `size`. */
export function projectOutline(lines: MapPoint[][], size: number): PlanePoint[][] {
  const start = lines[0]?.[0] ?? { lat: 0, lng: 0 };
  const lngScale = Math.cos((start.lat * Math.PI) / 180);
  const planeLines = lines.map((line) =>
    line.map(({ lat, lng }) => ({ x: wrapLng(lng - start.lng) * lngScale, y: -lat })),
  );
  const xValues = planeLines.flat().map(({ x }) => x);
  const yValues = planeLines.flat().map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = size / (Math.max(right - left, bottom - top) || 1);
  return planeLines.map((line) =>
    line.map(({ x, y }) => ({
      x: (x - (left + right) / 2) * scale,
      y: (y - (top + bottom) / 2) * scale,
    })),
  );
}
